import type { NoiseEvent } from '@/domain/event';
import { shiftDate, type DateKey } from '@/domain/localTime';
import { eventsSince, mergeInto, type EventLog } from '@/domain/log';
import { recordSchema } from '@/domain/record';
import type { RecentWindow } from '../repository';
import type { DisputeStore } from './disputeStore';
import { decodePage, type DisputeManifest, type PageRef } from './format';

type ReadPage = (page: PageRef) => Promise<readonly NoiseEvent[]>;

const identified = recordSchema.pick({ id: true });

const newestOf = (pages: readonly PageRef[]): PageRef =>
  pages.reduce((newest, page) => (page.to >= newest.to ? page : newest));

/** A damaged entry stops counting once a restore has brought back a sound copy. */
function countMissing(damaged: readonly unknown[], events: readonly NoiseEvent[]): number {
  if (damaged.length === 0) return 0;
  const ids = new Set<unknown>(events.map(({ id }) => id));
  return damaged.filter((entry) => !ids.has(identified.safeParse(entry).data?.id)).length;
}

async function readSince(
  manifest: DisputeManifest,
  read: ReadPage,
  since: DateKey | null,
): Promise<EventLog> {
  const events: NoiseEvent[] = [];
  let unreadable = 0;
  for (const page of manifest.pages.filter(({ to }) => to >= (since ?? ''))) {
    const found = await read(page);
    unreadable += Math.max(0, page.count - found.length);
    mergeInto(events, found);
  }
  mergeInto(events, manifest.events);
  unreadable += countMissing(manifest.damaged, events);
  return { events: eventsSince(events, since), since, unreadable };
}

/** Goes back a page at a time, to the earliest date that the pages read so far cover whole. */
async function readRecent(
  manifest: DisputeManifest,
  read: ReadPage,
  window: RecentWindow,
): Promise<EventLog> {
  const older = manifest.pages.filter(({ to }) => to < window.since);
  if (older.length === 0) return readSince(manifest, read, null);
  const { to } = newestOf(older);
  const log = await readSince(manifest, read, shiftDate(to, 1));
  return log.events.length >= window.atLeast
    ? log
    : readRecent(manifest, read, { ...window, since: to });
}

/** Takes no lock, so that saving a noise never waits for a long log to load. */
export async function readLog(
  disputeStore: DisputeStore,
  window?: RecentWindow,
): Promise<EventLog> {
  // A page never changes under its serial, so a second pass reads only the new ones.
  const seen = new Map<number, readonly NoiseEvent[]>();
  const read: ReadPage = async (page) => {
    const events =
      seen.get(page.serial) ??
      decodePage(await disputeStore.readPage(page).catch(() => null)).valid;
    seen.set(page.serial, events);
    return events;
  };

  for (let { manifest } = disputeStore; manifest; { manifest } = disputeStore) {
    const log = await (window
      ? readRecent(manifest, read, window)
      : readSince(manifest, read, null));
    if (disputeStore.manifest === manifest) return log;
  }
  return { events: [], since: null, unreadable: 0 };
}
