import { useQueryClient } from '@tanstack/react-query';

/** Reads the store afresh: after a failed read, or after a restore has changed much of it. */
export function useReread(): () => Promise<void> {
  const client = useQueryClient();
  return () => {
    client.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    void client.resetQueries({ type: 'inactive' });
    return client.invalidateQueries();
  };
}
