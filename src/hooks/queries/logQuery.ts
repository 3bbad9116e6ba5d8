import type { UseQueryOptions } from '@tanstack/react-query';
import { shiftDate, toDateKey } from '@/domain/localTime';
import type { EventLog } from '@/domain/log';
import type { Repository } from '@/storage/repository';
import { keys } from './queryClient';

/** Today and yesterday, which is all that Record shows. */
export const RECORD_DAYS = 2;
/** A quiet log is read further back, until it fills a screen. */
const SCREENFUL = 20;

/** A dispute's events of the last `days` dates, or without `days`, all of them. */
export const logQuery = (
  repository: Repository,
  id: string,
  days?: number,
): UseQueryOptions<EventLog> => ({
  queryKey: [...keys.logs(id), days ?? 'whole'],
  queryFn: () =>
    repository.listEvents(
      id,
      days ? { since: shiftDate(toDateKey(Date.now()), 1 - days), atLeast: SCREENFUL } : undefined,
    ),
});
