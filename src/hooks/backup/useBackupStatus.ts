import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { takeSnapshot, type Gaps } from '@/backup/snapshot';
import {
  confirmBackup,
  loadLastBackup,
  missingFrom,
  recordsOf,
  type LastBackup,
} from '@/backup/status';
import type { BackupReceipt } from '@/domain/backupReceipt';
import { useServices } from '@/services/services';
import type { Repository } from '@/storage/repository';
import { useWrite, type Write } from '../mutations/useWrite';
import { keys } from '../queries/queryClient';

interface BackupStatus extends Pick<LastBackup, 'exportedAt' | 'isConfirmed'> {
  /** Disputes, events and steps that the backup does not hold as they are now. */
  newer: number;
  gaps: Gaps;
}

async function readStatus(repository: Repository): Promise<BackupStatus | null> {
  const last = await loadLastBackup(repository);
  if (!last) return null;
  const snapshot = await takeSnapshot(repository);
  const newer = (await missingFrom(last, recordsOf(snapshot))).length;
  return { exportedAt: last.exportedAt, isConfirmed: last.isConfirmed, newer, gaps: snapshot.gaps };
}

/** Null with no backup, and undefined until known. It reads every log, so only while in view. */
export function useBackupStatus(): { status?: BackupStatus | null; error: Error | null } {
  const { repository } = useServices();
  const { data, error, isFetching } = useQuery({
    queryKey: [...keys.backup, 'status'],
    queryFn: () => readStatus(repository),
    enabled: useIsFocused(),
  });
  return { status: data && (isFetching || error) ? undefined : data, error };
}

function useReceiptWrite<T>(write: (repository: Repository, input: T) => Promise<void>): Write<T> {
  const { repository } = useServices();
  const client = useQueryClient();
  return useWrite(async (input) => {
    await write(repository, input);
    void client.resetQueries({ queryKey: keys.backup });
  });
}

export const useSaveReceipt = (): Write<BackupReceipt> =>
  useReceiptWrite((repository, receipt) => repository.saveReceipt('unconfirmed', receipt));

export const useConfirmBackup = (): Write<boolean> => useReceiptWrite(confirmBackup);
