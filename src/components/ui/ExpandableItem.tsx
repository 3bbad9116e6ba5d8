import { useState, type ReactNode } from 'react';
import type { IconName } from './Icon';
import { ListItem, type TitleAndDetailProps } from './ListItem';

interface ExpandableItemProps extends TitleAndDetailProps {
  icon: IconName;
  children: ReactNode;
}

export function ExpandableItem({ children, ...item }: ExpandableItemProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListItem {...item} expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && children}
    </>
  );
}
