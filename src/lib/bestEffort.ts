import { logError } from './logError';

/** For work whose failure the person can do nothing about, and which costs no record. */
export function bestEffort(work: Promise<unknown>, during: string = 'Background work'): void {
  work.catch((error: unknown) => logError(during, error));
}
