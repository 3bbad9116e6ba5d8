import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Dispute } from '@/domain/dispute';
import { instantOf, shiftDate, toDateKey, type Timestamp } from '@/domain/localTime';
import { eventsIn, type EventLog } from '@/domain/log';
import type { StoredRecord } from '@/domain/record';
import type { Step } from '@/domain/step';
import { useServices } from '@/services/services';
import type { RecentWindow, Repository } from '@/storage/repository';
import { useToday } from '../useToday';
import { keys, type LogSpan } from './queryClient';
import { useDisputes } from './useDisputes';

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
    since: shiftDate(toDateKey(Date.now()), span === 'month' ? -29 : 0),
    atLeast: SCREENFUL,
  };
}

const logQuery = (
  repository: Repository,
  id: string,
  span: LogSpan,
): UseQueryOptions<EventLog> => ({
  queryKey: keys.log(id, span),
  queryFn: () => repository.listEvents(id, windowOf(span)),
});

const stepsQuery = (repository: Repository, id: string): UseQueryOptions<readonly Step[]> => ({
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

/** Undefined until it is known. */
export function useTodayCount(disputeId: string): number | undefined {
  const today = useToday();
  const { data } = useQuery(logQuery(useServices().repository, disputeId, 'today'));
  return data && eventsIn(data.events, { from: today, to: today }).length;
}

/** Events and steps, in all disputes, added or changed after that time. Undefined until known. */
export function useCountNewerThan(time: Timestamp | null): number | undefined {
  const { repository } = useServices();
  const { disputes } = useDisputes();
  const queries = useMemo(() => {
    if (!time) return { logs: [], steps: [] };
    const instant = instantOf(time);
    const count = (records: readonly StoredRecord[]): number =>
      records.filter(({ updatedAt }) => instantOf(updatedAt) > instant).length;
    return {
      logs: disputes.map(({ id }) => ({
        ...logQuery(repository, id, 'whole'),
        select: ({ events }: EventLog) => count(events),
      })),
      steps: disputes.map(({ id }) => ({ ...stepsQuery(repository, id), select: count })),
    };
  }, [disputes, repository, time]);
  const counts = [
    ...useQueries({ queries: queries.logs }),
    ...useQueries({ queries: queries.steps }),
  ];
  return counts.every(({ isSuccess }) => isSuccess)
    ? counts.reduce((sum, { data = 0 }) => sum + data, 0)
    : undefined;
}
