import type { NoiseEvent } from '@/domain/event';
import { shiftDate, type DateKey } from '@/domain/localTime';
import { eventsSince, mergeInto, type EventLog } from '@/domain/log';
import type { RecentWindow } from '../repository';
import type { DisputeStore } from './disputeStore';
import { hasStalePages, type DisputeManifest, type PageRef } from './format';
import { resolveLog } from './stalePages';

type ReadPage = (page: PageRef) => Promise<readonly NoiseEvent[]>;

const LAST_WRITTEN_PAGES = 3;

const newestOf = (pages: readonly PageRef[]): PageRef =>
  pages.reduce((newest, page) => (page.to >= newest.to ? page : newest));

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
export async function readLog(store: DisputeStore, window?: RecentWindow): Promise<EventLog> {
  // A second pass reads only the pages that have changed.
  const seen = new Map<PageRef, readonly NoiseEvent[]>();
  const read: ReadPage = async (page) => {
    const events = seen.get(page) ?? (await store.readPage(page))?.valid ?? [];
    seen.set(page, events);
    return events;
  };
  async function readAs(manifest: DisputeManifest): Promise<EventLog> {
    if (hasStalePages(manifest) || manifest.damaged.length > 0) {
      return (await resolveLog(store, manifest)).log;
    }
    return window ? readRecent(manifest, read, window) : readSince(manifest, read, null);
  }

  for (let { manifest } = store; manifest; { manifest } = store) {
    const log = await readAs(manifest);
    if (store.manifest === manifest) return log;
  }
  return { events: [], since: null, unreadable: 0 };
}

export async function countEvents(store: DisputeStore): Promise<number> {
  const { manifest } = store;
  return manifest && !hasStalePages(manifest)
    ? manifest.pages.reduce((sum, { count }) => sum + count, manifest.events.length)
    : (await readLog(store)).events.length;
}

/** A manifest lists its pages in the order that they were written. */
export async function readLastWritten(store: DisputeStore): Promise<readonly NoiseEvent[]> {
  const { pages = [], events = [] } = store.manifest ?? {};
  const found = [...events];
  for (const page of pages.filter(({ stale }) => !stale).slice(-LAST_WRITTEN_PAGES)) {
    found.push(...((await store.readPage(page))?.valid ?? []));
  }
  return found;
}
