import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { useServices } from '@/services/services';
import { keys } from './queryClient';

export function useSettingsQuery(): UseQueryResult<Settings> {
  const { repository } = useServices();
  return useQuery({ queryKey: keys.settings, queryFn: () => repository.loadSettings() });
}

/** Screens open only once settings have loaded; the start-up screen sees the defaults. */
export const useSettings = (): Settings => useSettingsQuery().data ?? DEFAULT_SETTINGS;
