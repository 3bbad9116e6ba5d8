import { useState } from 'react';
import type { LocalFile } from '@/device/files';
import { withErrorCode } from '@/domain/appError';
import { throwIfCancelled, type Job } from '@/lib/job';
import { useServices } from '@/services/services';
import { useJob, type JobRunner } from './useJob';

export type MakeFiles = (job: Job) => Promise<LocalFile[]>;

interface ShareFlow extends Pick<JobRunner, 'progress' | 'error'> {
  /** The files of a report in parts. The share sheet takes one at a time. */
  parts: readonly LocalFile[];
  opened: readonly LocalFile[];
  /** Set while the share sheet needs the screen. Call it once the dialog has gone. */
  onHidden?: () => void;
  begin: () => void;
  sharePart: (file: LocalFile) => void;
}

/** Makes files and hands them to the share sheet. Unmounting cancels it. */
export function useShareFlow(make: MakeFiles, onDone: () => void): ShareFlow {
  const { sharing } = useServices();
  const { progress, error, run } = useJob();
  const [parts, setParts] = useState<readonly LocalFile[]>([]);
  const [opened, setOpened] = useState<readonly LocalFile[]>([]);
  const [onHidden, setOnHidden] = useState<() => void>();

  async function share(file: LocalFile): Promise<void> {
    await new Promise<void>((resolve) => setOnHidden(() => resolve));
    await withErrorCode('shareFailed', () => sharing.share(file)).finally(() =>
      setOnHidden(undefined),
    );
  }

  return {
    progress,
    error,
    parts,
    opened,
    onHidden,
    begin: () =>
      run(async (job) => {
        const files = await make(job);
        throwIfCancelled(job);
        if (files.length > 1) return setParts(files);
        job.onProgress?.(1);
        await share(files[0]);
        onDone();
      }),
    sharePart: (file) =>
      run(async () => {
        await share(file);
        setOpened((earlier) => [...earlier, file]);
      }),
  };
}
