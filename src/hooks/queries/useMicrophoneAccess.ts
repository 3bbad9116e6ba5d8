import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { MicrophoneAccess } from '@/device/meter';
import { useServices } from '@/services/services';
import { useOnAppState } from '../useOnAppState';
import { keys } from './queryClient';

export function useMicrophoneAccess(): MicrophoneAccess | undefined {
  const { meter } = useServices();
  const { data, refetch } = useQuery({ queryKey: keys.microphone, queryFn: () => meter.access() });
  // The person may be coming back from system settings.
  useOnAppState('active', () => void refetch());
  return data;
}

export function useSetMicrophoneAccess(): (access: MicrophoneAccess) => void {
  const client = useQueryClient();
  return (access) => client.setQueryData(keys.microphone, access);
}
