import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Dispute } from '@/domain/dispute';
import { shiftDate, toDateKey } from '@/domain/localTime';
import type { EventLog } from '@/domain/log';
import type { Step } from '@/domain/step';
import { useServices } from '@/services/services';
import type { RecentWindow, Repository } from '@/storage/repository';
import { keys, type LogSpan } from './queryClient';

/** Enough rows to fill the timeline's first screen. */
const SCREENFUL = 20;

export interface DisputeRecords {
  dispute: Dispute;
  log: EventLog;
  steps: readonly Step[];
}

function windowOf(span: LogSpan): RecentWindow | undefined {
  if (span === 'whole') return undefined;
  return {
    since: shiftDate(toDateKey(Date.now()), span === 'month' ? -29 : -1),
    atLeast: SCREENFUL,
  };
}

export const logQuery = (
  repository: Repository,
  id: string,
  span: LogSpan,
): UseQueryOptions<EventLog> => ({
  queryKey: keys.log(id, span),
  queryFn: () => repository.listEvents(id, windowOf(span)),
});

export const stepsQuery = (
  repository: Repository,
  id: string,
): UseQueryOptions<readonly Step[]> => ({
  queryKey: keys.steps(id),
  queryFn: () => repository.listSteps(id),
});

/** Gives the newest events first, and the whole log once it is wanted and has been read. */
export function useDisputeRecords(
  dispute: Dispute,
  firstSpan: LogSpan,
  wantsWhole: boolean,
): { records?: DisputeRecords; error: Error | null } {
  const { repository } = useServices();
  const first = useQuery(logQuery(repository, dispute.id, firstSpan));
  const whole = useQuery({
    ...logQuery(repository, dispute.id, 'whole'),
    enabled: wantsWhole && Boolean(first.data?.since),
  });
  const { data: steps, error } = useQuery(stepsQuery(repository, dispute.id));
  const log = whole.data ?? first.data;
  const records = useMemo(() => log && steps && { dispute, log, steps }, [dispute, log, steps]);
  return { records, error: whole.error ?? first.error ?? error };
}
