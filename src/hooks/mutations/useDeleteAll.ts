import { useQueryClient } from '@tanstack/react-query';
import { withErrorCode } from '@/domain/appError';
import { useServices } from '@/services/services';
import { resetStores } from '@/stores/resetStores';
import { useWrite, type Write } from './useWrite';

export function useDeleteAll(): Write<void> {
  const { repository, files } = useServices();
  const client = useQueryClient();
  return useWrite(async () => {
    try {
      // Exported files hold records too. The next launch clears any that are left.
      await repository
        .deleteAll()
        .finally(() => withErrorCode('wipeUnfinished', () => files.clearTemporary()));
    } finally {
      resetStores();
      // clear() would leave mounted screens showing the deleted records.
      await client.resetQueries();
    }
  });
}
