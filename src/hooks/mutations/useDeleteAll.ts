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
      await repository.deleteAll();
      await withErrorCode('fileWrite', () => files.clearTemporary());
    } finally {
      resetStores();
      // clear() would leave mounted screens showing the deleted records.
      await client.resetQueries();
    }
  });
}
