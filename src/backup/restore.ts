import { AppError } from '@/domain/appError';
import type { Dispute } from '@/domain/dispute';
import type { NoiseEvent } from '@/domain/event';
import { instantOf, type Timestamp } from '@/domain/localTime';
import type { StoredRecord } from '@/domain/record';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { MAX_STEPS, type Step } from '@/domain/step';
import { inBatches, pacer, stageOf, type Job, type Pace } from '@/lib/job';
import type { Repository } from '@/storage/repository';
import type { Backup } from './format';
import type { RecordKind } from './invalidBackup';

export interface Tally {
  added: number;
  updated: number;
}

interface Winners<T> extends Tally {
  records: T[];
}

interface DisputeMerge {
  disputeId: string;
  disputes: Winners<Dispute>;
  events: Winners<NoiseEvent>;
  steps: Winners<Step>;
}

/** What a restore would write. It never deletes. */
export interface RestorePlan {
  exportedAt: Timestamp;
  merges: DisputeMerge[];
  settings: Partial<Settings>;
}

/** The incoming records that are new, or later than the one with their id. A tie keeps ours. */
async function winnersOf<T extends StoredRecord>(
  stored: readonly T[],
  incoming: readonly T[],
  pace: Pace,
): Promise<Winners<T>> {
  const ours = new Map<string, T>();
  const winners = new Map<string, T>();
  let added = 0;
  await inBatches(stored, pace, (batch) => batch.forEach((record) => ours.set(record.id, record)));
  await inBatches(incoming, pace, (batch) => {
    for (const record of batch) {
      const rival = winners.get(record.id) ?? ours.get(record.id);
      if (!rival) added++;
      if (!rival || instantOf(record.updatedAt) > instantOf(rival.updatedAt)) {
        winners.set(record.id, record);
      }
    }
  });
  return { records: [...winners.values()], added, updated: winners.size - added };
}

/** The backup's settings fill in only what the person has not set on this phone. */
function settingsFrom(
  backup: Backup,
  current: Settings,
  stored: readonly Dispute[],
): Partial<Settings> {
  const { activeDisputeId, ...preferences } = backup.settings;
  const isNewHere = backup.disputes.some(({ id }) => !stored.some((ours) => ours.id === id));
  const changes: Partial<Settings> = Object.fromEntries(
    (Object.keys(preferences) as (keyof typeof preferences)[])
      // Memos that are off on a phone in use may be off by choice.
      .filter((key) => (key === 'includeMemosDefault' ? stored.length === 0 : isNewHere))
      .filter((key) => current[key] === DEFAULT_SETTINGS[key] && current[key] !== preferences[key])
      .map((key) => [key, preferences[key]]),
  );
  const selected =
    backup.disputes.find(({ id }) => id === activeDisputeId) ??
    backup.disputes.find(({ status }) => status === 'active') ??
    backup.disputes.at(0);
  const hasSelection = stored.some(({ id }) => id === current.activeDisputeId);
  return selected && !hasSelection ? { ...changes, activeDisputeId: selected.id } : changes;
}

function byDispute<T extends { disputeId: string }>(records: readonly T[]): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const group = groups.get(record.disputeId);
    if (group) group.push(record);
    else groups.set(record.disputeId, [record]);
  }
  return groups;
}

export async function planRestore(
  backup: Backup,
  repository: Repository,
  { signal }: Job = {},
): Promise<RestorePlan> {
  const pace = pacer({ signal });
  const { disputes } = await repository.listDisputes();
  const events = byDispute(backup.events);
  const steps = byDispute(backup.steps);
  const merges: DisputeMerge[] = [];

  for (const disputeId of new Set(backup.disputes.map(({ id }) => id))) {
    const isThis = ({ id }: Dispute): boolean => id === disputeId;
    const log = await repository.listEvents(disputeId);
    const storedSteps = await repository.listSteps(disputeId);
    const merge: DisputeMerge = {
      disputeId,
      disputes: await winnersOf(disputes.filter(isThis), backup.disputes.filter(isThis), pace),
      events: await winnersOf(log.events, events.get(disputeId) ?? [], pace),
      steps: await winnersOf(storedSteps, steps.get(disputeId) ?? [], pace),
    };
    if (storedSteps.length + merge.steps.added > MAX_STEPS) throw new AppError('tooManySteps');
    merges.push(merge);
  }
  const settings = settingsFrom(backup, await repository.loadSettings(), disputes);
  return { exportedAt: backup.exportedAt, merges, settings };
}

export function tallyOf({ merges }: RestorePlan, kind: RecordKind): Tally {
  const total = (key: keyof Tally): number =>
    merges.reduce((sum, merge) => sum + merge[kind][key], 0);
  return { added: total('added'), updated: total('updated') };
}

/** Each write stands alone, so a restore that was cut off is finished by running it again. */
export async function applyRestore(
  plan: RestorePlan,
  repository: Repository,
  job: Job = {},
): Promise<void> {
  const { merges, settings } = plan;
  if (Object.keys(settings).length > 0) await repository.saveSettings(settings);
  for (const [index, { disputeId, disputes, events, steps }] of merges.entries()) {
    const stage = stageOf(job, index / merges.length, (index + 1) / merges.length);
    for (const dispute of disputes.records) await repository.saveDispute(dispute);
    if (steps.records.length > 0) await repository.saveSteps(disputeId, steps.records);
    if (events.records.length > 0) await repository.saveEvents(disputeId, events.records, stage);
  }
}
