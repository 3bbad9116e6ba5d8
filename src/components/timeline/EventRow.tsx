import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import { clockOf } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import { approx } from '@/i18n/wording';
import { useTheme } from '@/theme/theme';
import { size, space } from '@/theme/tokens';
import { readingText } from '../events/readingText';
import { NOISE_ICONS } from '../events/TypeChoice';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { cardSlices, type CardSlice } from './cardSlices';

interface EventRowProps {
  event: NoiseEvent;
  /** A whole card, unless the event is in an episode's. */
  slice?: CardSlice;
  onPress: (event: NoiseEvent) => void;
  onLongPress?: (event: NoiseEvent) => void;
  /** Set when the row is a checkbox. */
  checked?: boolean;
  isHighlighted?: boolean;
  hideMemo?: boolean;
}

/** One view with a few texts in it, since scrolling draws a row every other frame. */
export const EventRow = memo(function EventRow(props: EventRowProps): ReactNode {
  const { event, slice = 'whole', onPress, onLongPress, checked, isHighlighted, hideMemo } = props;
  const words = useWording();
  const { terms } = words;
  const { colors } = useTheme();
  const { type, room } = event;
  const isAlone = slice === 'whole';
  const clock = clockOf(event.startedAt);
  // An episode's heading names its rooms, and heads the column of levels.
  const facts = [
    words.length(event),
    type && words.type(type),
    isAlone && room && words.room(room),
    event.wokeMe && terms.wokeMe,
    event.edited && terms.mark.edited,
  ].reduce((text: string, fact) => (fact ? `${text} · ${fact}` : text), '');
  const reading = readingText(event, words);
  const memo = hideMemo ? null : event.memo;
  const typeIcon = type ? NOISE_ICONS[type] : 'volume-medium';

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={[clock + facts, reading, memo].filter(Boolean).join(', ')}
      onPress={() => onPress(event)}
      onLongPress={onLongPress && (() => onLongPress(event))}
      style={[
        cardSlices[slice],
        {
          backgroundColor: isHighlighted ? colors.accentTint : colors.card,
          borderColor: colors.divider,
        },
      ]}
    >
      <Icon
        name={checked === undefined ? typeIcon : checked ? 'checkbox' : 'square-outline'}
        color={(checked ?? type) ? 'accent' : 'tertiary'}
        size={size.smallIcon}
      />
      <Text variant="caption" color="secondary" style={styles.facts}>
        <Text variant="label" tabular>
          {clock}
        </Text>
        {facts}
      </Text>
      {isAlone || event.source !== 'measured' ? (
        <Text variant="caption" color="secondary" style={styles.line}>
          {reading}
        </Text>
      ) : (
        <Text variant="caption" color="secondary" tabular style={styles.levels}>
          {`${approx(event.peakDb)} / ${approx(event.avgDb)}`}
        </Text>
      )}
      {memo !== null && (
        <Text variant="caption" numberOfLines={1} style={styles.line}>
          {memo}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // Under large text the levels drop to a line of their own.
  facts: { flexGrow: 1, flexBasis: '45%' },
  levels: { marginLeft: 'auto' },
  line: { width: '100%', paddingLeft: size.smallIcon + space.sm },
});
