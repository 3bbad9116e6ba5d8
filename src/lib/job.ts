import { AppError } from '@/domain/appError';

const SLICE_MS = 12;
const BATCH = 200;

/** How a screen follows and cancels long work. */
export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export type Pace = (fraction: number) => Promise<void>;

export function throwIfCancelled({ signal }: Job): void {
  if (signal?.aborted) throw new AppError('cancelled');
}

/**
 * Returns a function to await between batches of work. Once a slice of time is used up, it
 * reports progress and lets the screen draw. It throws when the job is cancelled.
 */
export function pacer(job: Job): Pace {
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

/** Runs through a long list in batches, pacing after each. */
export async function inBatches<T>(
  items: readonly T[],
  pace: Pace,
  work: (batch: T[], start: number) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH) {
    await work(items.slice(start, start + BATCH), start);
    await pace(Math.min(1, (start + BATCH) / items.length));
  }
}

/** One stage of a job, whose progress fills the span from `from` to `to`. */
export function stageOf(job: Job, from: number, to: number): Job {
  return { ...job, onProgress: (fraction) => job.onProgress?.(from + fraction * (to - from)) };
}
