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
    await client.resetQueries();
  });
}
