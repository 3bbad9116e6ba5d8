import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { logError } from '@/lib/logError';

export const keys = {
  settings: ['settings'],
  disputes: ['disputes'],
  backup: ['backup'],
  microphone: ['microphone'],
  inDispute: (id: string): QueryKey => ['dispute', id],
  steps: (id: string): QueryKey => ['dispute', id, 'steps'],
  count: (id: string): QueryKey => ['dispute', id, 'count'],
  logs: (id: string): QueryKey => ['dispute', id, 'log'],
};

/** Only this app writes the store, so what was read stays true until a write patches it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError('reading', error) }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        retryOnMount: false,
        staleTime: Infinity,
        gcTime: Infinity,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Applies a finished write to cached data. The change must be safe to apply twice. */
export function patchCache<T>(
  client: QueryClient,
  queryKey: QueryKey,
  change: (data: T) => T,
): void {
  // Any change to a record changes what the last backup lacks.
  const backup = { queryKey: keys.backup };
  void client.cancelQueries(backup).then(() => client.invalidateQueries(backup));
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    const apply = (): void =>
      void client.setQueryData<T>(query.queryKey, (data) => data && change(data));
    apply();
    // A read that is under way may have passed this write by.
    if (query.state.fetchStatus === 'fetching') query.promise?.then(apply, () => undefined);
  }
}
