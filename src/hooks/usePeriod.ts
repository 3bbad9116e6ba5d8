import { useMemo } from 'react';
import { resolvePeriod, type Period, type PeriodChoice } from '@/domain/period';
import type { DisputeRecords } from './queries/useLog';
import { useToday } from './useToday';

/** The chosen dates, and whether all of their events have been read yet. */
export function usePeriod(
  choice: PeriodChoice,
  { dispute, log, steps }: DisputeRecords,
): { period: Period; isLoaded: boolean } {
  const context = { today: useToday(), startDate: dispute.startDate, events: log.events, steps };
  const { from, to } = resolvePeriod(choice, context);
  return {
    period: useMemo(() => ({ from, to }), [from, to]),
    isLoaded: log.since === null || (choice.kind !== 'all' && from >= log.since),
  };
}
