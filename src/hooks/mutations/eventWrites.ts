import type { QueryClient } from '@tanstack/react-query';
import type { NoiseEvent } from '@/domain/event';
import { logWith, logWithout, type EventLog } from '@/domain/log';
import { revised } from '@/domain/record';
import type { Repository } from '@/storage/repository';
import { keys, patchCache } from '../queries/queryClient';

// Each takes events of one dispute, writes all or none of them, and then patches the cache.

function patchLog(client: QueryClient, id: string, change: (log: EventLog) => EventLog): void {
  patchCache(client, keys.logs(id), change);
  void client.invalidateQueries({ queryKey: keys.count(id) });
}

function takeOut(client: QueryClient, events: readonly NoiseEvent[]): void {
  const ids = new Set(events.map(({ id }) => id));
  patchLog(client, events[0].disputeId, (log) => logWithout(log, ids));
}

export async function saveEvents(
  client: QueryClient,
  repository: Repository,
  events: readonly NoiseEvent[],
): Promise<void> {
  const { disputeId } = events[0];
  if (events.length === 1) await repository.saveEvent(events[0]);
  else await repository.saveEvents(disputeId, events);
  patchLog(client, disputeId, (log) => logWith(log, events));
}

export async function deleteEvents(
  client: QueryClient,
  repository: Repository,
  events: readonly NoiseEvent[],
): Promise<void> {
  await repository.deleteEvents(events[0].disputeId, events);
  takeOut(client, events);
}

export async function moveEvents(
  client: QueryClient,
  repository: Repository,
  events: readonly NoiseEvent[],
  toDisputeId: string,
): Promise<NoiseEvent[]> {
  const moved = events.map((event) => revised(event, { disputeId: toDisputeId }));
  await repository.moveEvents(events[0].disputeId, moved);
  takeOut(client, events);
  patchLog(client, toDisputeId, (log) => logWith(log, moved));
  return moved;
}
