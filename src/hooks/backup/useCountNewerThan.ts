import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { instantOf, type Timestamp } from '@/domain/localTime';
import type { EventLog } from '@/domain/log';
import type { StoredRecord } from '@/domain/record';
import { useServices } from '@/services/services';
import { useDisputes } from '../queries/useDisputes';
import { logQuery, stepsQuery } from '../queries/useLog';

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
