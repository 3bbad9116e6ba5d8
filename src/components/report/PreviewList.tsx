import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { emptyDay, groupByDay } from '@/domain/days';
import type { NoiseEvent } from '@/domain/event';
import { isDay, isEvent, logRows, type LogRow } from '@/domain/timeline';
import { EVENTS_AT_A_TIME, keyOfRow } from '@/domain/timelineRows';
import type { Report } from '@/report/model';
import { space } from '@/theme/tokens';
import { RecyclingList } from '../common/RecyclingList';
import { DayHeading } from '../timeline/DayHeading';
import { FormScrollView } from '../ui/FormScrollView';
import { PreviewRow } from './PreviewRow';

const kindOf = (row: LogRow): string => (isEvent(row) ? row.source : 'day');

interface PreviewListProps {
  ref: Ref<FlashListRef<LogRow>>;
  /** All of the period's events, ticked or not. */
  events: readonly NoiseEvent[];
  report?: Report;
  header: ReactElement;
}

export function PreviewList({ ref, events, report, header }: PreviewListProps): ReactNode {
  // A list lays out every row that it is given, so later events wait until the person nears them.
  const [listed, setListed] = useState(EVENTS_AT_A_TIME);
  const { rows } = useMemo(
    () => logRows(groupByDay(events.slice(0, listed)), [], 'oldestFirst'),
    [events, listed],
  );
  const renderRow = useCallback(
    ({ item }: { item: LogRow }): ReactElement | null => {
      if (isEvent(item))
        return <PreviewRow event={item} showsMemo={Boolean(report?.includeMemos)} />;
      if (!isDay(item)) return null;
      // A date's totals are those of its ticked events.
      const ticked = report?.days.find(({ date }) => date === item.date);
      return <DayHeading day={ticked ?? emptyDay(item.date)} />;
    },
    [report],
  );
  return (
    <RecyclingList
      keyExtractor={keyOfRow}
      getItemType={kindOf}
      onEndReached={() => setListed((count) => (count < events.length ? count * 2 : count))}
      onEndReachedThreshold={3}
      data={report && rows}
      renderItem={renderRow}
      ref={ref}
      ListHeaderComponent={header}
      overrideProps={{ scrollView: FormScrollView }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
