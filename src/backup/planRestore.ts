import { AppError, hasErrorCode } from '@/domain/appError';
import type { Dispute } from '@/domain/dispute';
import type { NoiseEvent } from '@/domain/event';
import { idsOf, isLater, withRecords, type StoredRecord } from '@/domain/record';
import type { Settings } from '@/domain/settings';
import { MAX_STEPS, type Step } from '@/domain/step';
import { groupBy } from '@/lib/groupBy';
import { inBatches, pacer, type Job, type Pace } from '@/lib/job';
import type { Deleted, Repository } from '@/storage/repository';
import { RECORD_KINDS, type Backup } from './format';
import { restoredSettings } from './restoredSettings';
import { takeSnapshot, type Snapshot } from './snapshot';

export interface Merge<T> {
  /** The records to write. */
  records: T[];
  added: number;
  updated: number;
  /** Left out because they were deleted on this phone. */
  deleted: number;
  /** The phone's own records, by id. */
  ours: ReadonlyMap<string, T>;
}

/** What a restore would write. It never deletes. */
export interface RestorePlan {
  backup: Backup;
  disputes: Merge<Dispute>;
  events: Merge<NoiseEvent>;
  steps: Merge<Step>;
  settings: Partial<Settings>;
  /** The backup's disputes whose keys can't be read here, and will be replaced. */
  rebuilt: readonly Dispute[];
  bringsBack: boolean;
  /** The same restore with the deleted records, if the backup has any. */
  withDeleted?: RestorePlan;
}

interface Phone extends Snapshot {
  current: Settings;
  deleted: Deleted;
  rebuilt: readonly Dispute[];
}

export const totalOf = (plan: RestorePlan, key: 'added' | 'updated' | 'deleted'): number =>
  RECORD_KINDS.reduce((sum, kind) => sum + plan[kind][key], 0);

/** Takes the incoming records that are new, or later than the one with their id. A tie keeps ours. */
async function merge<T extends StoredRecord>(
  stored: readonly T[],
  incoming: readonly T[],
  isDeleted: (record: T, isHere: boolean) => boolean,
  pace: Pace,
): Promise<Merge<T>> {
  const ours = new Map<string, T>();
  const winners = new Map<string, T>();
  const deleted = new Set<string>();
  let added = 0;
  await inBatches(stored, pace, (batch) => batch.forEach((record) => ours.set(record.id, record)));
  await inBatches(incoming, pace, (batch) => {
    for (const record of batch) {
      const rival = winners.get(record.id) ?? ours.get(record.id);
      if (isDeleted(record, Boolean(rival))) {
        if (!rival) deleted.add(record.id);
      } else if (!rival || isLater(record, rival)) {
        if (!rival) added++;
        winners.set(record.id, record);
      }
    }
  });
  const records = [...winners.values()];
  return { records, added, updated: records.length - added, deleted: deleted.size, ours };
}

async function planFor(
  backup: Backup,
  phone: Phone,
  bringsBack: boolean,
  pace: Pace,
): Promise<RestorePlan> {
  const { current, deleted, rebuilt } = phone;
  const isDisputeGone = (id: string): boolean => !bringsBack && deleted.disputeIds.has(id);
  // If the list of deletes can't be read whole, any record that a dispute here lacks may be on it.
  const unsure = new Set(deleted.isPartial ? idsOf(phone.disputes) : []);
  const isGone = ({ id, disputeId }: NoiseEvent | Step, isHere: boolean): boolean =>
    isDisputeGone(disputeId) ||
    (!bringsBack && !isHere && (deleted.recordIds.has(id) || unsure.has(disputeId)));

  const theirs = backup.disputes.filter(({ id }) => !isDisputeGone(id));
  return {
    backup,
    disputes: await merge(phone.disputes, backup.disputes, ({ id }) => isDisputeGone(id), pace),
    events: await merge(phone.events, backup.events, isGone, pace),
    steps: await merge(phone.steps, backup.steps, isGone, pace),
    settings: restoredSettings(backup.settings, {
      current,
      ours: phone.disputes,
      theirs,
      bringsBack,
    }),
    rebuilt,
    bringsBack,
  };
}

export function checkStepLimit({ steps }: RestorePlan): void {
  const all = withRecords([...steps.ours.values()], steps.records);
  for (const group of groupBy(all, ({ disputeId }) => disputeId).values()) {
    if (group.length > MAX_STEPS) throw new AppError('tooManySteps');
  }
}

async function unreadableAmong(
  disputes: readonly Dispute[],
  repository: Repository,
): Promise<Dispute[]> {
  const reads = await Promise.allSettled(disputes.map(({ id }) => repository.listSteps(id)));
  return disputes.filter((_, index) => {
    const read = reads[index];
    return read.status === 'rejected' && hasErrorCode(read.reason, 'storeUnreadable');
  });
}

export async function planRestore(
  backup: Backup,
  repository: Repository,
  { signal }: Job = {},
): Promise<RestorePlan> {
  const snapshot = await takeSnapshot(repository);
  const phone: Phone = {
    ...snapshot,
    current: await repository.loadSettings(),
    deleted: await repository.listDeleted(),
    rebuilt:
      snapshot.gaps.unreadableDisputes > 0
        ? await unreadableAmong(backup.disputes, repository)
        : [],
  };
  // A dispute that has opened only just now is not in the snapshot, and would be overwritten.
  if ((await repository.listDisputes()).unreadable < snapshot.gaps.unreadableDisputes) {
    return planRestore(backup, repository, { signal });
  }
  const pace = pacer({ signal });
  const plan = await planFor(backup, phone, false, pace);
  checkStepLimit(plan);
  if (totalOf(plan, 'deleted') > 0) plan.withDeleted = await planFor(backup, phone, true, pace);
  return plan;
}
