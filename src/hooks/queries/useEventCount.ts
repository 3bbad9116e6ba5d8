import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/services/services';
import { keys } from './queryClient';

/** How many events a dispute has, without reading them. Undefined until it is known. */
export function useEventCount(disputeId: string): number | undefined {
  const { repository } = useServices();
  const queryFn = (): Promise<number> => repository.countEvents(disputeId);
  return useQuery({ queryKey: keys.count(disputeId), queryFn }).data;
}
