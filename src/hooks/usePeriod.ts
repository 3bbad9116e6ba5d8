import { useMemo } from 'react';
import { resolvePeriod, type Period, type PeriodChoice } from '@/domain/period';
import type { DisputeRecords } from './queries/useDisputeRecords';
import { useToday } from './useToday';

/** The chosen dates, and whether all of their events have been read yet. */
export function usePeriod(
  choice: PeriodChoice,
  records: DisputeRecords,
): { period: Period; isLoaded: boolean } {
  const { since } = records.log;
  const { from, to } = resolvePeriod(choice, { ...records, today: useToday() });
  return {
    period: useMemo(() => ({ from, to }), [from, to]),
    isLoaded: since === null || (choice.kind !== 'all' && from >= since),
  };
}
