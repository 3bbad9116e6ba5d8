import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import { clockOf } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import { marksOf, markText } from '@/i18n/marks';
import { toggleTicked, useIsTicked } from '@/stores/report.store';
import { space } from '@/theme/tokens';
import { readingText } from '../events/readingText';
import { useCardSurface } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PreviewRowProps {
  event: NoiseEvent;
  showsMemo: boolean;
}

/** An event with all that the report says of it. Nothing is cut short. */
export const PreviewRow = memo(function PreviewRow({
  event,
  showsMemo,
}: PreviewRowProps): ReactNode {
  const words = useWording();
  const isTicked = useIsTicked(event);
  const { type, room, memo } = event;
  const facts = [
    words.length(event),
    type && words.type(type),
    room && words.room(room),
    event.wokeMe && words.terms.wokeMe,
  ].filter(Boolean);
  const notes = [
    ...(event.source === 'measured' ? [readingText(event, words)] : []),
    ...marksOf(event, words).map(markText),
  ];

  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => toggleTicked(event)}
      style={[useCardSurface(), styles.row]}
    >
      <Icon
        name={isTicked ? 'checkbox' : 'square-outline'}
        color={isTicked ? 'accent' : 'tertiary'}
      />
      <Column fill>
        <Text variant="note" color="secondary">
          <Text variant="strong" tabular>
            {clockOf(event.startedAt)}
          </Text>
          {` · ${facts.join(' · ')}`}
        </Text>
        <Text variant="caption" color="tertiary">
          {notes.join(' · ')}
        </Text>
        {showsMemo && memo !== null && <Text variant="note">{memo}</Text>}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, marginVertical: space.xs, padding: space.md },
});
