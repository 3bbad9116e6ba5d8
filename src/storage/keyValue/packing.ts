import type { NoiseEvent } from '@/domain/event';

/** Far below the 2 MB that Android can read back. */
const PAGE_LIMIT = 128 * 1024;
/** The dispute's key is rewritten on every save and read at every launch, so it holds less. */
const MANIFEST_LIMIT = 40 * 1024;
/** What stays in a full one: a busy day or two, so that the first screen seldom needs a page. */
const MANIFEST_KEEP = 30 * 1024;
const BYTES_WITHOUT_MEMO = 450;

/** An estimate, which saves encoding each event twice. */
const bytesOf = ({ memo }: NoiseEvent): number => BYTES_WITHOUT_MEMO + 3 * (memo?.length ?? 0);
const totalBytes = (events: readonly NoiseEvent[]): number =>
  events.reduce((sum, event) => sum + bytesOf(event), 0);

export const fillsHalfPage = (events: readonly NoiseEvent[]): boolean =>
  totalBytes(events) >= PAGE_LIMIT / 2;
export const mayHaveRoom = (count: number): boolean =>
  count * BYTES_WITHOUT_MEMO < PAGE_LIMIT * 0.7;

/** How many of a manifest's oldest events must go to a page. */
export function overflowOf(events: readonly NoiseEvent[]): number {
  let bytes = totalBytes(events);
  if (bytes <= MANIFEST_LIMIT) return 0;
  let count = 0;
  while (bytes > MANIFEST_KEEP) bytes -= bytesOf(events[count++]);
  return count;
}

/** Cuts ordered events into the fewest pages, of about equal size. */
export function splitIntoPages(events: readonly NoiseEvent[]): NoiseEvent[][] {
  const total = totalBytes(events);
  const share = total / Math.ceil(total / PAGE_LIMIT);
  const pages: NoiseEvent[][] = [];
  let before = 0;
  for (const event of events) {
    (pages[Math.floor(before / share)] ??= []).push(event);
    before += bytesOf(event);
  }
  return pages;
}
