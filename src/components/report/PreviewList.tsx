import { useCallback, useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { emptyDay, groupByDay } from '@/domain/days';
import type { NoiseEvent } from '@/domain/event';
import { isDay, isEvent, logRows, type LogRow } from '@/domain/timeline';
import type { Report } from '@/report/model';
import { space } from '@/theme/tokens';
import { DayHeading } from '../timeline/DayHeading';
import { LogList, type LogListRef } from '../timeline/LogList';
import { FormScrollView } from '../ui/FormScrollView';
import { PreviewRow } from './PreviewRow';

interface PreviewListProps {
  ref: Ref<LogListRef>;
  /** All of the period's events, ticked or not. */
  events: readonly NoiseEvent[];
  report?: Report;
  header: ReactElement;
}

export function PreviewList({ ref, events, report, header }: PreviewListProps): ReactNode {
  const { rows } = useMemo(() => logRows(groupByDay(events), [], 'oldestFirst'), [events]);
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
    <LogList
      data={report && rows}
      renderItem={renderRow}
      ref={ref}
      ListHeaderComponent={header}
      renderScrollComponent={FormScrollView}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.md } });
