import { AppError } from '@/domain/appError';
import { timestampNow } from '@/domain/localTime';
import type { Deleted } from '../repository';
import type { DisputeStore } from './disputeStore';
import { decode, type Deletion, type DisputeManifest } from './format';

const IDS_IN_MANIFEST = 100;
const IDS_IN_LIST = 3000;

const idsIn = (deleted: readonly Deletion[]): string[] => deleted.flatMap(({ ids }) => ids);

const readList = (store: DisputeStore, serial: number): Promise<Deletion[] | undefined> =>
  store.readPart('deleted', serial, (stored) => decode('deleted', stored)?.deleted ?? []);

/** The ids of the events and steps that were deleted from a dispute, or moved out of it. */
export async function readDeletedIds(
  store: DisputeStore,
  { deleted, deletedLists }: DisputeManifest,
): Promise<{ ids: Set<string>; isWhole: boolean }> {
  const lists = await Promise.all(deletedLists.map((serial) => readList(store, serial)));
  return {
    ids: new Set([deleted, ...lists].flatMap((list = []) => idsIn(list))),
    isWhole: !lists.includes(undefined),
  };
}

export async function listDeleted(stores: readonly DisputeStore[]): Promise<Deleted> {
  const lists = await Promise.all(
    stores.flatMap((store) => (store.manifest ? readDeletedIds(store, store.manifest) : [])),
  );
  return {
    disputeIds: new Set(stores.flatMap(({ deletedAt, disputeId }) => (deletedAt ? disputeId : []))),
    recordIds: new Set(lists.flatMap(({ ids }) => [...ids])),
    isPartial: lists.some(({ isWhole }) => !isWhole),
  };
}

/** Records a delete. The latest stays in the manifest, unless it is a large one. */
export async function withDeleted(
  store: DisputeStore,
  manifest: DisputeManifest,
  ids: string[],
): Promise<DisputeManifest> {
  const at = timestampNow();
  let { deleted, deletedLists } = manifest;
  const addList = async (list: readonly Deletion[]): Promise<void> => {
    deletedLists = [...deletedLists, await store.addPart('deleted', { deleted: list })];
  };
  if (idsIn(deleted).length >= IDS_IN_MANIFEST) {
    await addList(deleted);
    deleted = [];
  }
  if (ids.length > IDS_IN_MANIFEST) {
    for (let start = 0; start < ids.length; start += IDS_IN_LIST) {
      await addList([{ at, ids: ids.slice(start, start + IDS_IN_LIST) }]);
    }
  } else if (ids.length > 0) deleted = [...deleted, { at, ids }];
  return { ...manifest, deleted, deletedLists };
}

/** Forgets the deletes of records that are saved again, in the manifest and in those lists. */
export async function withoutDeleted(
  store: DisputeStore,
  manifest: DisputeManifest,
  saved: ReadonlySet<string>,
  serials: readonly number[] = manifest.deletedLists,
): Promise<DisputeManifest> {
  if (saved.size === 0) return manifest;
  const others = (list: readonly Deletion[]): Deletion[] =>
    list
      .map(({ at, ids }) => ({ at, ids: ids.filter((id) => !saved.has(id)) }))
      .filter(({ ids }) => ids.length > 0);

  let { deletedLists } = manifest;
  for (const serial of serials) {
    const list = await readList(store, serial);
    // Kept, it could later hide a saved event. Dropped, it could let deleted ones back.
    if (!list) throw new AppError('storeUnreadable');
    if (!idsIn(list).some((id) => saved.has(id))) continue;
    const deleted = others(list);
    deletedLists = deletedLists.filter((each) => each !== serial);
    if (deleted.length > 0) {
      deletedLists = [...deletedLists, await store.addPart('deleted', { deleted })];
    }
  }
  return { ...manifest, deleted: others(manifest.deleted), deletedLists };
}
