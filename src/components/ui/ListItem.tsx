import type { ReactNode } from 'react';
import { size } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TitleAndDetailProps {
  title: string;
  detail?: string | null;
}

/** A title over a quieter line, filling its row. */
export function TitleAndDetail({ title, detail }: TitleAndDetailProps): ReactNode {
  return (
    <Column fill>
      <Text variant="strong">{title}</Text>
      {Boolean(detail) && (
        <Text variant="note" color="secondary">
          {detail}
        </Text>
      )}
    </Column>
  );
}

interface ListItemProps extends TitleAndDetailProps {
  icon: IconName;
  onPress: () => void;
  /** Set when it unfolds in place rather than leading somewhere. */
  expanded?: boolean;
  disabled?: boolean;
}

export function ListItem({ icon, title, detail, expanded, ...props }: ListItemProps): ReactNode {
  const arrow = expanded === undefined ? 'forward' : expanded ? 'up' : 'down';
  return (
    <Touchable
      {...props}
      aria-label={title}
      accessibilityHint={detail ?? undefined}
      aria-expanded={expanded}
    >
      <Icon name={icon} color="accent" />
      <TitleAndDetail title={title} detail={detail} />
      <Icon name={`chevron-${arrow}`} color="tertiary" size={size.smallIcon} />
    </Touchable>
  );
}
