import { AppError } from '@/domain/appError';
import type { NoiseEvent } from '@/domain/event';
import { idsOf } from '@/domain/record';
import type { Job } from '@/lib/job';
import { logError } from '@/lib/logError';
import type { DisputeStore } from './disputeStore';
import type { DisputeManifest } from './format';
import { LogChange } from './logChange';
import { readLog } from './readLog';
import { cleanStalePages } from './stalePages';
import type { StoreIndex } from './storeIndex';

export function manifestOf({ manifest }: DisputeStore): DisputeManifest {
  if (!manifest) throw new AppError('disputeGone');
  return manifest;
}

const setMovingTo = (store: DisputeStore, movingTo: string | undefined): Promise<void> =>
  store.commit(() => ({ ...manifestOf(store), movingTo }));

export const saveEvents = (
  store: DisputeStore,
  events: readonly NoiseEvent[],
  job?: Job,
): Promise<void> => store.commit(() => new LogChange(store, manifestOf(store), job).save(events));

/** The same write ends a move out of the dispute. */
export async function deleteEvents(
  { reserve }: StoreIndex,
  store: DisputeStore,
  events: readonly NoiseEvent[],
  job?: Job,
): Promise<void> {
  await reserve.spendOn((isFull) =>
    store.commit(() => {
      const manifest = { ...manifestOf(store), movingTo: undefined };
      // With no room for new pages, only the delete is recorded, and they are cleaned afterwards.
      if (isFull) manifest.pages = manifest.pages.map((page) => ({ ...page, stale: true }));
      return new LogChange(store, manifest, job).delete(events);
    }),
  );
  await cleanStalePages(store).catch((error: unknown) => logError('cleaning pages', error));
}

/** Takes back the copies that a move had made before it was cut off. */
async function undoMove(index: StoreIndex, source: DisputeStore, targetId: string): Promise<void> {
  // The write that ends the move may have failed and still landed.
  await setMovingTo(source, targetId);
  const target = await index.disputeStore(targetId);
  if (target.manifest) {
    const { events } = await readLog(source);
    const inTarget = await readLog(target);
    const ids = new Set(idsOf(inTarget.events));
    const copies = inTarget.unreadable > 0 ? events : events.filter(({ id }) => ids.has(id));
    await deleteEvents(index, target, copies);
  }
  await setMovingTo(source, undefined);
}

/** Undoes each unfinished move, or only those into or out of one dispute. */
export async function undoMoves(index: StoreIndex, disputeId?: string): Promise<void> {
  for (const source of index.disputeStores.values()) {
    const targetId = source.manifest?.movingTo;
    if (targetId && [undefined, source.disputeId, targetId].includes(disputeId)) {
      await undoMove(index, source, targetId);
    }
  }
}

export const tryUndoMoves = (index: StoreIndex): Promise<void> =>
  undoMoves(index).catch((error: unknown) => logError('undoing a move', error));

/** The source names the target, the target gets its copies, and the source's delete commits it. */
export async function moveEvents(
  index: StoreIndex,
  source: DisputeStore,
  target: DisputeStore,
  moved: readonly NoiseEvent[],
): Promise<void> {
  await setMovingTo(source, manifestOf(target).dispute.id);
  try {
    await saveEvents(target, moved, {});
    await deleteEvents(index, source, moved, {});
  } catch (error) {
    await tryUndoMoves(index);
    throw error;
  }
}
