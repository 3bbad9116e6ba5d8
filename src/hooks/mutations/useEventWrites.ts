import { useQueryClient } from '@tanstack/react-query';
import type { NoiseEvent } from '@/domain/event';
import { logWith, logWithout, type EventLog } from '@/domain/log';
import { useServices } from '@/services/services';
import { followDeleted, followSaved } from '@/stores/drafts.store';
import { keys, patchCache } from '../queries/queryClient';
import { useWrite, type Write } from './useWrite';

/** Saves one or more events of one dispute. */
export function useSaveEvents(): Write<readonly NoiseEvent[]> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (events) => {
    const { disputeId } = events[0];
    if (events.length === 1) await repository.saveEvent(events[0]);
    else await repository.saveEvents(disputeId, events);
    patchCache<EventLog>(client, keys.logs(disputeId), (log) => logWith(log, events));
    followSaved(events);
  });
}

export function useDeleteEvent(): Write<NoiseEvent> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (event) => {
    await repository.deleteEvent(event);
    patchCache<EventLog>(client, keys.logs(event.disputeId), (log) => logWithout(log, event.id));
    followDeleted(({ id }) => id === event.id);
  });
}
