import { useState } from 'react';
import { readBackup } from '@/backup/readBackup';
import { applyRestore, planRestore, type RestorePlan } from '@/backup/restore';
import { withErrorCode } from '@/domain/appError';
import { stageOf, throwIfCancelled } from '@/lib/job';
import { useServices } from '@/services/services';
import { useReread } from '../queries/useReread';
import { useJob, type JobRunner } from '../useJob';
import { useToast } from '../useToast';
import { useWording } from '../useWording';

interface RestoreFlow extends Pick<JobRunner, 'progress' | 'error'> {
  plan: RestorePlan | null;
  /** Picks a file, checks all of it, and works out what it would change. */
  choose: () => void;
  restore: (plan: RestorePlan) => void;
  close: () => void;
}

export function useRestoreFlow(onRestored?: () => void): RestoreFlow {
  const { files, repository } = useServices();
  const { t } = useWording();
  const toast = useToast();
  const reread = useReread();
  const { progress, error, run, reset } = useJob();
  const [plan, setPlan] = useState<RestorePlan | null>(null);

  async function choose(): Promise<void> {
    const file = await withErrorCode('fileRead', () => files.pick());
    if (!file) return;
    run(async (job) => {
      const backup = await readBackup(file, stageOf(job, 0, 0.8)).finally(() => file.release());
      const planned = await planRestore(backup, repository, job);
      throwIfCancelled(job);
      setPlan(planned);
    });
  }

  return {
    progress,
    error,
    plan,
    choose: () => void choose().catch(toast.failure),
    restore: (accepted) =>
      run(async (job) => {
        await applyRestore(accepted, repository, job).finally(reread);
        setPlan(null);
        toast.success(t('restore.done'));
        onRestored?.();
      }),
    close: () => {
      reset();
      setPlan(null);
    },
  };
}
