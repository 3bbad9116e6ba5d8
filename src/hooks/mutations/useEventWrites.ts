import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { NoiseEvent } from '@/domain/event';
import { logWith, logWithout, type EventLog } from '@/domain/log';
import { revised } from '@/domain/record';
import { useServices } from '@/services/services';
import { followDeleted, followSaved } from '@/stores/drafts.store';
import { keys, patchCache } from '../queries/queryClient';
import { useWrite, type Write } from './useWrite';

function patchLog(client: QueryClient, id: string, change: (log: EventLog) => EventLog): void {
  patchCache(client, keys.logs(id), change);
  void client.invalidateQueries({ queryKey: keys.count(id) });
}

function forget(client: QueryClient, events: readonly NoiseEvent[]): void {
  const ids = new Set(events.map(({ id }) => id));
  patchLog(client, events[0].disputeId, (log) => logWithout(log, ids));
  followDeleted(({ id }) => ids.has(id));
}

/** Saves one or more events of one dispute, all or none. */
export function useSaveEvents(): Write<readonly NoiseEvent[]> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (events) => {
    const { disputeId } = events[0];
    if (events.length === 1) await repository.saveEvent(events[0]);
    else await repository.saveEvents(disputeId, events);
    patchLog(client, disputeId, (log) => logWith(log, events));
    followSaved(events);
  });
}

/** Deletes one or more events of one dispute, all or none. */
export function useDeleteEvents(): Write<readonly NoiseEvent[]> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (events) => {
    await repository.deleteEvents(events[0].disputeId, events);
    forget(client, events);
  });
}

export function useMoveEvents(): Write<{ events: readonly NoiseEvent[]; toDisputeId: string }> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async ({ events, toDisputeId }) => {
    const moved = events.map((event) => revised(event, { disputeId: toDisputeId }));
    await repository.moveEvents(events[0].disputeId, moved);
    forget(client, events);
    patchLog(client, toDisputeId, (log) => logWith(log, moved));
  });
}
