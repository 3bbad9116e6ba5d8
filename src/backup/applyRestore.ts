import type { Dispute } from '@/domain/dispute';
import { idsOf, withRecords } from '@/domain/record';
import { groupBy } from '@/lib/groupBy';
import { stageOf, throwIfCancelled, type Job } from '@/lib/job';
import type { Repository } from '@/storage/repository';
import { checkStepLimit, planRestore, totalOf, type RestorePlan } from './planRestore';

async function writeRecords(plan: RestorePlan, repository: Repository, job: Job): Promise<void> {
  const { disputes, events, steps, backup } = plan;
  // Saving a salvaged dispute ends its notice, even if the dispute itself is unchanged.
  const { salvagedIds = [] } = await repository.listDisputes();
  const salvaged = idsOf(backup.disputes)
    .filter((id) => salvagedIds.includes(id))
    .flatMap((id) => disputes.ours.get(id) ?? []);
  for (const dispute of withRecords(salvaged, disputes.records)) {
    throwIfCancelled(job);
    await repository.saveDispute(dispute);
  }
  for (const [disputeId, saved] of groupBy(steps.records, (step) => step.disputeId)) {
    await repository.saveSteps(disputeId, saved);
  }

  let done = 0;
  for (const [disputeId, group] of groupBy(events.records, (event) => event.disputeId)) {
    // An event that another phone has moved is in a different dispute here.
    const bySource = groupBy(group, ({ id }) => events.ours.get(id)?.disputeId ?? disputeId);
    for (const [sourceId, saved] of bySource) {
      const stage = stageOf(
        job,
        done / events.records.length,
        (done + saved.length) / events.records.length,
      );
      if (sourceId === disputeId) await repository.saveEvents(disputeId, saved, stage);
      else await repository.moveEvents(sourceId, saved);
      done += saved.length;
    }
  }
}

/**
 * Each write stands alone, so a restore that was cut off is finished by running it again. Until
 * then, settings list it as unfinished.
 */
export async function applyRestore(
  plan: RestorePlan,
  repository: Repository,
  job: Job = {},
): Promise<void> {
  const { backup, rebuilt, settings } = plan;
  checkStepLimit(plan);
  const { unfinishedRestores } = await repository.loadSettings();
  const others = unfinishedRestores.filter((at) => at !== backup.exportedAt);
  const changes = totalOf(plan, 'added') + totalOf(plan, 'updated') + Object.keys(settings).length;
  const { salvagedIds = [] } = await repository.listDisputes();
  if (changes + salvagedIds.length + unfinishedRestores.length === 0) return;

  await repository.saveSettings({
    ...settings,
    unfinishedRestores: [...others, backup.exportedAt],
  });
  let accepted = plan;
  if (rebuilt.length > 0) {
    // Their pages open only now, and may hold later changes than the backup.
    for (const dispute of rebuilt) await repository.saveDispute(dispute);
    const again = await planRestore(backup, repository, job);
    accepted = (plan.bringsBack && again.withDeleted) || again;
  }
  await writeRecords(accepted, repository, job);
  await repository.saveSettings({ unfinishedRestores: others });
}

/** The dispute to offer after a restore whose result the selected one would not show. */
export function disputeToOffer(
  plan: RestorePlan,
  activeDisputeId: string | null,
): Dispute | undefined {
  const { disputes, events, steps, backup } = plan;
  if (plan.settings.activeDisputeId) return undefined;
  const added = disputes.records.filter(({ id }) => !disputes.ours.has(id));
  const changedIds = new Set(
    [...events.records, ...steps.records].map(({ disputeId }) => disputeId),
  );
  const changed = changedIds.has(activeDisputeId ?? '')
    ? []
    : withRecords([...disputes.ours.values()], disputes.records).filter(({ id }) =>
        changedIds.has(id),
      );
  const candidates = [...added, ...changed];
  return candidates.find(({ id }) => id === backup.settings.activeDisputeId) ?? candidates.at(0);
}
