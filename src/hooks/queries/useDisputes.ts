import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Dispute } from '@/domain/dispute';
import { useServices } from '@/services/services';
import type { DisputeList } from '@/storage/repository';
import { keys } from './queryClient';
import { useSettings } from './useSettings';

const NONE: DisputeList = { disputes: [], unreadable: 0 };

export function useDisputesQuery(): UseQueryResult<DisputeList> {
  const { repository } = useServices();
  return useQuery({ queryKey: keys.disputes, queryFn: () => repository.listDisputes() });
}

/** Screens open only once the list has loaded. */
export const useDisputes = (): DisputeList => useDisputesQuery().data ?? NONE;

export function useActiveDispute(): Dispute | undefined {
  const { activeDisputeId } = useSettings();
  return useDisputes().disputes.find(({ id }) => id === activeDisputeId);
}
