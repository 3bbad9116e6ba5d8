import { useState, type ReactNode } from 'react';
import type { IconName } from './Icon';
import { ListItem, type CaptionProps } from './ListItem';

interface FoldProps extends CaptionProps {
  icon: IconName;
  children: ReactNode;
}

export function Fold({ children, ...item }: FoldProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListItem {...item} expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && children}
    </>
  );
}
