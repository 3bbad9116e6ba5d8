import { useState } from 'react';
import { applyRestore, disputeToOffer } from '@/backup/applyRestore';
import { planRestore, type RestorePlan } from '@/backup/planRestore';
import { readBackup } from '@/backup/readBackup';
import { withErrorCode } from '@/domain/appError';
import type { Dispute } from '@/domain/dispute';
import { stageOf, throwIfCancelled } from '@/lib/job';
import { useServices } from '@/services/services';
import { useSaveSettings } from '../mutations/useSettingsWrites';
import { useReread } from '../queries/useReread';
import { useSettings } from '../queries/useSettings';
import { useJob, type JobRunner } from '../useJob';
import { useToast } from '../useToast';
import { useWording } from '../useWording';

interface RestoreFlow extends Pick<JobRunner, 'progress' | 'error'> {
  plan: RestorePlan | null;
  /** The plan, or the one that also brings deleted records back. */
  chosen: RestorePlan | null;
  /** After a restore, the dispute that it filled, if that is not the selected one. */
  offered?: Dispute;
  /** Picks a file, checks all of it, and works out what it would change. */
  pickFile: () => void;
  choose: (plan: RestorePlan) => void;
  restore: (plan: RestorePlan) => void;
  switchTo: (dispute: Dispute) => void;
  close: () => void;
}

export function useRestoreFlow(onRestored?: () => void): RestoreFlow {
  const { files, repository } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const { activeDisputeId } = useSettings();
  const saveSettings = useSaveSettings();
  const reread = useReread();
  const { progress, error, run, reset } = useJob();
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const [chosen, choose] = useState<RestorePlan | null>(null);
  const [offered, setOffered] = useState<Dispute>();

  async function pickFile(): Promise<void> {
    const file = await withErrorCode('fileRead', () => files.pick());
    if (!file) return;
    run(async (job) => {
      const backup = await readBackup(file, stageOf(job, 0, 0.8)).finally(() => file.release());
      const planned = await planRestore(backup, repository, job);
      throwIfCancelled(job);
      setPlan(planned);
      choose(planned);
    });
  }

  function forgetPlan(): void {
    setPlan(null);
    choose(null);
  }

  function close(): void {
    reset();
    forgetPlan();
    setOffered(undefined);
    if (offered) onRestored?.();
  }

  return {
    progress,
    error,
    plan,
    chosen,
    offered,
    choose,
    close,
    pickFile: () => void pickFile().catch(toast.failure),
    restore: (accepted) =>
      run(async (job) => {
        await applyRestore(accepted, repository, job).finally(reread);
        forgetPlan();
        const filled = disputeToOffer(accepted, activeDisputeId);
        if (filled) return setOffered(filled);
        toast.success(t('restore.done'));
        onRestored?.();
      }),
    switchTo: ({ id }) => {
      saveSettings.mutate({ activeDisputeId: id });
      close();
    },
  };
}
