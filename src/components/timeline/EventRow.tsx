import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import { clockOf } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import { space } from '@/theme/tokens';
import { readingText } from '../events/readingText';
import { NOISE_ICONS } from '../events/TypeChoice';
import { useCardSurface } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface EventRowProps {
  event: NoiseEvent;
  onPress: (event: NoiseEvent) => void;
  onLongPress?: (event: NoiseEvent) => void;
  /** Set when the row is a checkbox. */
  checked?: boolean;
  hideMemo?: boolean;
}

export const EventRow = memo(function EventRow(props: EventRowProps): ReactNode {
  const { event, onPress, onLongPress, checked, hideMemo } = props;
  const words = useWording();
  const { t } = words;
  const { type, memo } = event;
  const facts = [
    words.duration(event.durationSec),
    type && words.type(type),
    event.wokeMe && t('terms.wokeMe'),
    event.edited && t('terms.mark.edited'),
  ].filter(Boolean);

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress(event)}
      onLongPress={onLongPress && (() => onLongPress(event))}
      style={[useCardSurface(), styles.row]}
    >
      {checked === undefined ? (
        <IconCircle
          icon={type ? NOISE_ICONS[type] : 'volume-medium'}
          tone={type ? 'accent' : undefined}
        />
      ) : (
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          color={checked ? 'accent' : 'tertiary'}
        />
      )}
      <Column fill>
        <Text variant="note" color="secondary">
          <Text variant="strong" tabular>
            {clockOf(event.startedAt)}
          </Text>
          {` · ${facts.join(' · ')}`}
        </Text>
        <Text variant="caption" color="tertiary">
          {readingText(event, words)}
        </Text>
        {memo !== null && !hideMemo && (
          <Text variant="note" numberOfLines={1}>
            {memo}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, marginVertical: space.xs, padding: space.md },
});
