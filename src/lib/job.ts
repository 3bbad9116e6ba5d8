import { Fault } from '@/domain/fault';

const SLICE_MS = 12;

/** How a screen follows and cancels long work. */
export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export function throwIfCancelled({ signal }: Job): void {
  if (signal?.aborted) throw new Fault('cancelled');
}

/**
 * Returns a function to await between batches of work. Once a slice of time is used up, it
 * reports progress and lets the screen draw. It throws when the job is cancelled.
 */
export function pacer(job: Job): (fraction: number) => Promise<void> {
  let sliceStart = performance.now();
  return async (fraction) => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      job.onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
    throwIfCancelled(job);
  };
}

/** One stage of a job, whose progress fills the span from `from` to `to`. */
export function stageOf(job: Job, from: number, to: number): Job {
  return { ...job, onProgress: (fraction) => job.onProgress?.(from + fraction * (to - from)) };
}
