import { useQuery } from '@tanstack/react-query';
import { eventsIn } from '@/domain/log';
import { useServices } from '@/services/services';
import { useToday } from '../useToday';
import { logQuery, RECORD_DAYS } from './logQuery';

/** Undefined until it is known. */
export function useTodayCount(disputeId: string): number | undefined {
  const today = useToday();
  const { data } = useQuery(logQuery(useServices().repository, disputeId, RECORD_DAYS));
  return data && eventsIn(data.events, { from: today, to: today }).length;
}
