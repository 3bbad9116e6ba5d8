import { disputeSchema, type Dispute } from '@/domain/dispute';
import { compareEvents, eventSchema } from '@/domain/event';
import { dateOf, timestampNow, toTimestamp } from '@/domain/localTime';
import { stepSchema } from '@/domain/step';
import { restore as en } from '@/i18n/en/backup';
import { restore as ko } from '@/i18n/ko/backup';
import { parseJson } from '@/lib/json';
import type { DisputeStore } from './disputeStore';
import { deletionSchema, emptyManifest, partitionValid, type DisputeManifest } from './format';
import { resolveLog } from './stalePages';

/** Where a record or a delete starts. Quotes in a memo are escaped, so none can look like this. */
const ENTRY_START = /(?=\{"(?:id|at)":)/;
/** One object, which may hold strings and flat objects. */
const ENTRY = /^\{(?:"(?:[^"\\]|\\.)*"|\{[^{}]*\}|[^{}"])*\}/;

/** Older than any real change, so that a backup's dispute takes its place. */
function unnamedDispute(id: string): Dispute {
  const now = timestampNow();
  return {
    id,
    name: `${ko.salvagedName} (${en.salvagedName})`,
    sourceDescription: null,
    startDate: dateOf(now),
    status: 'active',
    createdAt: now,
    updatedAt: toTimestamp(0),
  };
}

/** Rebuilds a manifest from the dispute's stored pages, and the entries still whole in its text. */
export async function salvage(store: DisputeStore, text: string = ''): Promise<DisputeManifest> {
  const { disputeId } = store;
  const entries = text.split(ENTRY_START).map((piece) => parseJson(ENTRY.exec(piece)?.[0] ?? ''));
  const own = <T>(records: T[]): T[] => records.map((record) => ({ ...record, disputeId }));
  const found = partitionValid(entries, disputeSchema).valid.at(0);
  const dispute = found ? { ...found, id: disputeId } : unnamedDispute(disputeId);
  // Nothing reads a stale page's dates, and its list of ids stands in for its count.
  const unknown = { from: dispute.startDate, to: dispute.startDate, count: 0, stale: true };
  const manifest: DisputeManifest = {
    ...emptyManifest(dispute),
    steps: own(partitionValid(entries, stepSchema).valid),
    pages: store.storedSerials('page').map((serial) => ({ serial, ...unknown })),
    events: own(partitionValid(entries, eventSchema).valid).sort(compareEvents),
    deleted: partitionValid(entries, deletionSchema).valid,
    deletedLists: store.storedSerials('deleted'),
    salvaged: true,
  };
  const first = found ? undefined : (await resolveLog(store, manifest)).log.events.at(0);
  return first
    ? { ...manifest, dispute: { ...dispute, startDate: dateOf(first.startedAt) } }
    : manifest;
}
