import { useQueryClient } from '@tanstack/react-query';
import type { Dispute } from '@/domain/dispute';
import { withoutRecord, withRecords } from '@/domain/record';
import { useServices } from '@/services/services';
import type { DisputeList } from '@/storage/repository';
import { capture } from '@/stores/capture.store';
import { keys, patchCache } from '../queries/queryClient';
import { useSettings } from '../queries/useSettings';
import { useSaveSettings } from './useSettingsWrites';
import { useWrite, type Write } from './useWrite';

/** Saving an open dispute also selects it. */
export function useSaveDispute(): Write<Dispute> {
  const { repository } = useServices();
  const client = useQueryClient();
  const saveSettings = useSaveSettings();
  return useWrite(async (dispute) => {
    await repository.saveDispute(dispute);
    patchCache<DisputeList>(client, keys.disputes, (list) => ({
      ...list,
      disputes: withRecords(list.disputes, [dispute]),
    }));
    if (dispute.status === 'active')
      await saveSettings.mutateAsync({ activeDisputeId: dispute.id });
  });
}

export function useDeleteDispute(): Write<string> {
  const { repository } = useServices();
  const client = useQueryClient();
  const { activeDisputeId } = useSettings();
  const saveSettings = useSaveSettings();
  return useWrite(async (id) => {
    await repository.deleteDispute(id);
    capture.noteDeleted([id]);
    patchCache<DisputeList>(client, keys.disputes, (list) => ({
      ...list,
      disputes: withoutRecord(list.disputes, id),
    }));
    client.removeQueries({ queryKey: keys.inDispute(id) });
    if (id === activeDisputeId) saveSettings.mutate({ activeDisputeId: null });
  });
}
