import { useEffect, useRef, useState } from 'react';
import { InvalidBackupError } from '@/backup/invalidBackup';
import type { Job } from '@/lib/job';
import { logError } from '@/lib/logError';

/** Drawing the screen for every report of progress would take longer than the work. */
const PROGRESS_STEPS = 20;

export interface JobRunner {
  /** Null while nothing runs. */
  progress: number | null;
  error: unknown;
  /** Does nothing while another job of this runner is going. */
  run: (work: (job: Job) => Promise<void>) => void;
  /** Cancels the job and forgets its error. */
  reset: () => void;
}

export function useJob(): JobRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<unknown>();
  const current = useRef<AbortController>(undefined);
  useEffect(() => () => current.current?.abort(), []);

  function reset(): void {
    current.current?.abort();
    current.current = undefined;
    setProgress(null);
    setError(undefined);
  }

  function run(work: (job: Job) => Promise<void>): void {
    if (current.current) return;
    const { signal } = (current.current = new AbortController());
    const finish = (failure?: unknown): void => {
      if (signal.aborted) return;
      if (failure && !(failure instanceof InvalidBackupError)) logError('A long job', failure);
      reset();
      setError(failure);
    };
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setProgress(Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS);
    };
    setError(undefined);
    setProgress(0);
    work({ signal, onProgress }).then(() => finish(), finish);
  }

  return { progress, error, run, reset };
}
