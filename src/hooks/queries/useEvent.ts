import { useQuery, type QueryClient } from '@tanstack/react-query';
import type { NoiseEvent } from '@/domain/event';
import type { EventLog } from '@/domain/log';
import { useServices } from '@/services/services';
import type { Repository } from '@/storage/repository';
import { logQuery, RECORD_DAYS } from './logQuery';

// Both read the whole log only for an event that is not among the newest.

const eventIn = (log: EventLog | undefined, eventId: string): NoiseEvent | undefined =>
  log?.events.findLast(({ id }) => id === eventId);

export async function findEvent(
  client: QueryClient,
  repository: Repository,
  disputeId: string,
  eventId: string,
): Promise<NoiseEvent | undefined> {
  return (
    eventIn(await client.ensureQueryData(logQuery(repository, disputeId, RECORD_DAYS)), eventId) ??
    eventIn(await client.ensureQueryData(logQuery(repository, disputeId)), eventId)
  );
}

export function useEvent(disputeId: string, eventId: string): NoiseEvent | undefined {
  const { repository } = useServices();
  const recent = useQuery(logQuery(repository, disputeId, RECORD_DAYS));
  const found = eventIn(recent.data, eventId);
  const whole = useQuery({
    ...logQuery(repository, disputeId),
    enabled: recent.isSuccess && !found,
  });
  return found ?? eventIn(whole.data, eventId);
}
