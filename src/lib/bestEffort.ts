/** For a nicety whose failure the person can do nothing about, and which costs no record. */
export function bestEffort(work: Promise<unknown>): void {
  work.catch(() => undefined);
}
