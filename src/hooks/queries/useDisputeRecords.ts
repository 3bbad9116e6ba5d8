import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import type { Dispute } from '@/domain/dispute';
import type { EventLog } from '@/domain/log';
import type { Step } from '@/domain/step';
import { useServices } from '@/services/services';
import type { Repository } from '@/storage/repository';
import { useAfterPaint } from '../useAfterPaint';
import { logQuery } from './logQuery';
import { keys } from './queryClient';

/** The period that Patterns and Report open with. */
const FIRST_DAYS = 30;

export interface DisputeRecords {
  dispute: Dispute;
  log: EventLog;
  steps: readonly Step[];
}

const stepsQuery = (repository: Repository, id: string): UseQueryOptions<readonly Step[]> => ({
  queryKey: keys.steps(id),
  queryFn: () => repository.listSteps(id),
});

/** Gives the last 30 days, and then the whole log. Each comes a frame late, so a tap shows first. */
export function useDisputeRecords(dispute: Dispute): {
  records: DisputeRecords | null;
  error: Error | null;
} {
  const { repository } = useServices();
  const first = useQuery(logQuery(repository, dispute.id, FIRST_DAYS));
  const whole = useQuery({
    ...logQuery(repository, dispute.id),
    enabled: Boolean(first.data?.since),
  });
  const { data: steps, error } = useQuery(stepsQuery(repository, dispute.id));
  const log = whole.data ?? first.data;
  const records = useMemo(
    () => (log && steps ? { dispute, log, steps } : null),
    [dispute, log, steps],
  );
  // A hidden tab waits until it is shown, or logging a noise would make each count the log again.
  const shown = useAfterPaint(records, null, useIsFocused());
  return { records: shown, error: whole.error ?? first.error ?? error };
}

/** Reads those 30 days while the person is still on Record. */
export function usePrefetchRecords(disputeId: string | undefined): void {
  const { repository } = useServices();
  const client = useQueryClient();
  useEffect(() => {
    if (!disputeId) return;
    void client.prefetchQuery(logQuery(repository, disputeId, FIRST_DAYS));
    void client.prefetchQuery(stepsQuery(repository, disputeId));
  }, [client, repository, disputeId]);
}
