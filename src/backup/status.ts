import type { BackupReceipt } from '@/domain/backupReceipt';
import { dateOf, shiftDate, type DateKey } from '@/domain/localTime';
import { isLater, type StoredRecord } from '@/domain/record';
import { checksum } from '@/lib/checksum';
import { inBatches, pacer, type Job } from '@/lib/job';
import type { Repository } from '@/storage/repository';
import type { Backup } from './format';

const REMIND_AT_RECORDS = 50;
const REMIND_AFTER_DAYS = 14;

export interface LastBackup extends BackupReceipt {
  /** The share sheet doesn't say if it was cancelled, so only the person can confirm a backup. */
  isConfirmed: boolean;
}

const fingerprintOf = ({ id, updatedAt }: StoredRecord): string => checksum(id + updatedAt);

export const recordsOf = ({ disputes, events, steps }: Backup): StoredRecord[] => [
  ...disputes,
  ...events,
  ...steps,
];

export async function receiptFor(backup: Backup, job: Job = {}): Promise<BackupReceipt> {
  const batches: string[] = [];
  await inBatches(recordsOf(backup), pacer(job), (batch) => {
    batches.push(batch.map(fingerprintOf).join(' '));
  });
  return { exportedAt: backup.exportedAt, fingerprints: batches.join(' ') };
}

export async function loadLastBackup(repository: Repository): Promise<LastBackup | null> {
  const unconfirmed = await repository.loadReceipt('unconfirmed');
  if (unconfirmed) return { ...unconfirmed, isConfirmed: false };
  const { lastBackupAt } = await repository.loadSettings();
  const kept =
    (await repository.loadReceipt('kept')) ?? (lastBackupAt && { exportedAt: lastBackupAt });
  return kept ? { ...kept, isConfirmed: true } : null;
}

/** The person's answer. After a no, the last backup is the last one that they confirmed. */
export async function confirmBackup(repository: Repository, wasKept: boolean): Promise<void> {
  const receipt = wasKept && (await repository.loadReceipt('unconfirmed'));
  if (receipt) await repository.saveReceipt('kept', receipt);
  await repository.saveReceipt('unconfirmed', null);
}

/** The records that the backup does not hold as they are now. */
export async function missingFrom(
  receipt: BackupReceipt | null,
  records: StoredRecord[],
): Promise<StoredRecord[]> {
  if (!receipt) return records;
  const { exportedAt, fingerprints } = receipt;
  const pace = pacer({});
  const held = new Set<string>();
  await inBatches(fingerprints?.split(' ') ?? [], pace, (batch) =>
    batch.forEach((each) => held.add(each)),
  );
  const isMissing = (record: StoredRecord): boolean =>
    fingerprints === undefined
      ? isLater(record, { updatedAt: exportedAt })
      : !held.has(fingerprintOf(record));
  const missing: StoredRecord[] = [];
  await inBatches(records, pace, (batch) => void missing.push(...batch.filter(isMissing)));
  return missing;
}

/** Looks only at what was written last, so its cost does not grow with the log. */
export async function isBackupDue(repository: Repository, today: DateKey): Promise<boolean> {
  const records: StoredRecord[] = [];
  for (const { id } of (await repository.listDisputes()).disputes) {
    records.push(...(await repository.listLastWritten(id)), ...(await repository.listSteps(id)));
  }
  const missing = await missingFrom(await loadLastBackup(repository), records);
  const dueSince = shiftDate(today, -REMIND_AFTER_DAYS);
  return (
    missing.length >= REMIND_AT_RECORDS ||
    missing.some(({ updatedAt }) => dateOf(updatedAt) <= dueSince)
  );
}
