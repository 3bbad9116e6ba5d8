import { useQueryClient } from '@tanstack/react-query';
import { failingAs } from '@/domain/fault';
import type { Settings } from '@/domain/settings';
import { useServices } from '@/services/services';
import { followDeleted } from '@/stores/drafts.store';
import { changeReportDraft, useReportStore } from '@/stores/report.store';
import { keys } from '../queries/queryClient';
import { useWrite, type Write } from './useWrite';

export function useSaveSettings(): Write<Partial<Settings>> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (changes) => {
    client.setQueryData(keys.settings, await repository.saveSettings(changes));
  });
}

export function useResetSettings(): Write<void> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async () => {
    await repository.resetSettings();
    await client.resetQueries();
  });
}

export function useDeleteAll(): Write<void> {
  const { repository, files } = useServices();
  const client = useQueryClient();
  return useWrite(async () => {
    try {
      await repository.deleteAll();
      await failingAs('fileWrite', () => files.clearTemporary());
    } finally {
      followDeleted(() => true);
      changeReportDraft(useReportStore.getInitialState());
      // clear() would leave mounted screens showing the deleted records.
      await client.resetQueries();
    }
  });
}
