import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DateKey } from '@/domain/localTime';
import type { Reading, UnreadLine } from '@/notes/note';
import { reviewRows, type ReviewRow } from '@/notes/reviewRows';
import { space } from '@/theme/tokens';
import { RecyclingList } from '../common/RecyclingList';
import { LoggedRow, UnreadRow } from './LineRows';
import { NoteRow } from './NoteRow';
import { SectionTitle } from './SectionTitle';

const keyOf = ({ key }: ReviewRow): string => key;
const kindOf = ({ kind }: ReviewRow): string => kind;

interface ReviewListProps {
  reading: Reading;
  /** The first date that the dispute takes. */
  earliest: DateKey;
  header: ReactElement;
  /** None while the notes are being read again. */
  onRewrite?: (unread: UnreadLine) => void;
}

export function ReviewList({ reading, earliest, header, onRewrite }: ReviewListProps): ReactNode {
  const rows = useMemo(() => reviewRows(reading), [reading]);
  const renderRow = useCallback(
    ({ item }: { item: ReviewRow }): ReactElement => {
      if (item.kind === 'heading') return <SectionTitle section={item.section} rows={item.rows} />;
      if (item.kind === 'unread')
        return <UnreadRow unread={item.unread} earliest={earliest} onPress={onRewrite} />;
      return item.kind === 'note' ? <NoteRow note={item.note} /> : <LoggedRow note={item.note} />;
    },
    [earliest, onRewrite],
  );
  return (
    <RecyclingList
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.md },
});
