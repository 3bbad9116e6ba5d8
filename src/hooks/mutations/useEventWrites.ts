import { useQueryClient } from '@tanstack/react-query';
import type { NoiseEvent } from '@/domain/event';
import { useServices } from '@/services/services';
import { capture } from '@/stores/capture.store';
import { deleteEvents, moveEvents, saveEvents } from './eventWrites';
import { useWrite, type Write } from './useWrite';

export function useSaveEvents(): Write<readonly NoiseEvent[]> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (events) => {
    await saveEvents(client, repository, events);
    capture.noteSaved(events);
  });
}

export function useDeleteEvents(): Write<readonly NoiseEvent[]> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (events) => {
    await deleteEvents(client, repository, events);
    capture.noteDeleted(events.map(({ id }) => id));
  });
}

export function useMoveEvents(): Write<{ events: readonly NoiseEvent[]; toDisputeId: string }> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async ({ events, toDisputeId }) => {
    capture.noteSaved(await moveEvents(client, repository, events, toDisputeId));
  });
}
