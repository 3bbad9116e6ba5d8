import type { NoiseEvent } from '@/domain/event';
import { mergeInto, type EventLog } from '@/domain/log';
import { isLater, recordSchema } from '@/domain/record';
import { readDeletedIds } from './deletions';
import type { DisputeStore } from './disputeStore';
import {
  decode,
  hasStalePages,
  pageRefOf,
  type DisputeManifest,
  type PageRef,
  type Partition,
} from './format';

interface ReadPage extends Partition<NoiseEvent> {
  page: PageRef;
  /** It did not open, or events that it held are nowhere else. */
  hasUnread: boolean;
}

interface ResolvedLog {
  log: EventLog;
  pages: ReadPage[];
  isCurrent: (event: NoiseEvent) => boolean;
  knowsAllDeletes: boolean;
}

const identified = recordSchema.pick({ id: true });

/** The id of an entry that fails the schema, or the entry itself if even that is gone. */
const idOfDamaged = (entry: unknown): unknown => identified.safeParse(entry).data?.id ?? entry;

/**
 * Reads all of a log in which an event may be stored twice, or after its delete. The later copy
 * counts. A record is unreadable only if it has no sound copy and was not deleted.
 */
export async function resolveLog(
  store: DisputeStore,
  manifest: DisputeManifest,
): Promise<ResolvedLog> {
  const deleted: { ids: Set<unknown>; isWhole: boolean } = await readDeletedIds(store, manifest);
  const current = new Map<unknown, NoiseEvent>(manifest.events.map((event) => [event.id, event]));
  const pages: ReadPage[] = [];
  for (const page of manifest.pages) {
    const read = await store.readPage(page);
    pages.push({ page, valid: [], damaged: [], ...read, hasUnread: !read });
    for (const event of read?.valid ?? []) {
      if (page.stale && deleted.ids.has(event.id)) continue;
      const rival = current.get(event.id);
      const wins = !rival || (page.stale ? isLater(event, rival) : !isLater(rival, event));
      if (wins) current.set(event.id, event);
    }
  }

  const isCurrent = (event: NoiseEvent): boolean => current.get(event.id) === event;
  const isMissing = (id: unknown): boolean =>
    !current.has(id) && !deleted.ids.has(id) && !manifest.steps.some((step) => step.id === id);
  const missing = new Set(manifest.damaged.map(idOfDamaged).filter(isMissing));
  let unnamed = 0;
  const events: NoiseEvent[] = [];
  for (const read of pages) {
    const { page, valid, damaged } = read;
    mergeInto(events, valid.filter(isCurrent));
    if (!page.stale && valid.length >= page.count) continue;
    const ids = await store.readPart('ids', page.serial, (stored) => decode('ids', stored)?.ids);
    const named = (ids ?? damaged.map(idOfDamaged)).filter(isMissing);
    const others = ids ? 0 : Math.max(0, page.count - valid.length - damaged.length);
    for (const id of named) missing.add(id);
    unnamed += others;
    read.hasUnread ||= named.length + others > 0;
  }
  mergeInto(events, manifest.events.filter(isCurrent));
  const log = { events, since: null, unreadable: missing.size + unnamed };
  return { log, pages, isCurrent, knowsAllDeletes: deleted.isWhole };
}

/** Takes old copies and deleted events out of their pages, in place, so that it needs no room. */
export async function cleanStalePages(store: DisputeStore): Promise<void> {
  const { manifest } = store;
  if (!manifest || !hasStalePages(manifest)) return;
  const { pages: read, isCurrent, knowsAllDeletes } = await resolveLog(store, manifest);
  if (!knowsAllDeletes) return;

  const pages: PageRef[] = [];
  for (const { page, valid, damaged, hasUnread } of read) {
    const kept = valid.filter(isCurrent);
    // Also when nothing goes, since an earlier try may have reached only one copy.
    if (kept.length < valid.length || (page.stale && !hasUnread)) {
      await store.overwritePage(page, [...kept, ...damaged]);
    }
    if (hasUnread) pages.push({ ...page, stale: true });
    else if (kept.length > 0) pages.push(pageRefOf(page.serial, kept));
  }
  await store.commit(() => ({ ...manifest, pages, events: manifest.events.filter(isCurrent) }));
}
