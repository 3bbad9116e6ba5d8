import { useQueryClient } from '@tanstack/react-query';
import type { Settings } from '@/domain/settings';
import { useServices } from '@/services/services';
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
    // The first-launch screens would look as if the records had gone too.
    const [first, ...others] = (await repository.listDisputes()).disputes;
    if (first) {
      const activeDisputeId = others.length === 0 ? first.id : null;
      await repository.saveSettings({ disclaimerAcceptedAt: first.createdAt, activeDisputeId });
    }
    await client.resetQueries();
  });
}
