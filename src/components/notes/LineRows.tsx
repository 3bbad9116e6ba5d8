import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { DateKey } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import type { Note, UnreadLine } from '@/notes/note';
import { space } from '@/theme/tokens';
import { useCardSurface } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { causeText, passageText } from './noteText';

/** The card of each row under review. */
export const useRowCard = (): ViewStyle[] => [...useCardSurface(), styles.card];

interface UnreadRowProps {
  unread: UnreadLine;
  earliest: DateKey;
  onPress?: (unread: UnreadLine) => void;
}

export function UnreadRow({ unread, earliest, onPress }: UnreadRowProps): ReactNode {
  const words = useWording();
  return (
    <Touchable onPress={() => onPress?.(unread)} style={useRowCard()}>
      <Icon name="alert-circle" color="amber" />
      <Column fill>
        <Text variant="note" numberOfLines={3}>
          {passageText(unread, words)}
        </Text>
        <Text variant="caption" color="amber">
          {causeText(unread.cause, earliest, words)}
        </Text>
      </Column>
      <Icon name="create-outline" color="accent" />
    </Touchable>
  );
}

export function LoggedRow({ note }: { note: Note }): ReactNode {
  return (
    <Row gap="md" style={useRowCard()}>
      <Icon name="checkmark-done" color="green" />
      <Text fill variant="note" color="secondary" numberOfLines={2}>
        {passageText(note, useWording())}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginVertical: space.xs, padding: space.md },
});
