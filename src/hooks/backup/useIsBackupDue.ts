import { useQuery } from '@tanstack/react-query';
import { isBackupDue } from '@/backup/status';
import { hourOf } from '@/domain/localTime';
import { isNightHour } from '@/domain/pattern';
import { useServices } from '@/services/services';
import { keys } from '../queries/queryClient';
import { useThisHour, useToday } from '../useToday';

/** Lets a launch or a save draw first. */
const DELAY_MS = 1000;

/** Never at night, when the person has a noise to log. */
export function useIsBackupDue(): boolean {
  const { repository } = useServices();
  const today = useToday();
  const isDay = !isNightHour(hourOf(useThisHour()));
  const { data = false } = useQuery({
    queryKey: [...keys.backup, 'due', today],
    queryFn: async ({ signal }) => {
      await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
      return !signal.aborted && isBackupDue(repository, today);
    },
    enabled: isDay,
  });
  return isDay && data;
}
