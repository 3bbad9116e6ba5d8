import { Mutex } from 'async-mutex';
import { AppError } from '@/domain/appError';
import { disputeSchema } from '@/domain/dispute';
import { instantOf } from '@/domain/localTime';
import { idsOf, withoutRecord, withRecords } from '@/domain/record';
import { changedSettings, DEFAULT_SETTINGS } from '@/domain/settings';
import { compareSteps, MAX_STEPS, stepSchema } from '@/domain/step';
import type { Job } from '@/lib/job';
import type { Repository } from '../repository';
import { Checkpoints } from './checkpoints';
import { listDeleted, withDeleted, withoutDeleted } from './deletions';
import type { DisputeStore } from './disputeStore';
import {
  deleteEvents,
  manifestOf,
  moveEvents,
  saveEvents,
  tryUndoMoves,
  undoMoves,
} from './eventWrites';
import { decode, emptyManifest, encode } from './format';
import { receiptKey } from './keys';
import { maintain, type Depth, type WithIndex } from './maintenance';
import { MirroredStore } from './mirroredStore';
import { countEvents, readLastWritten, readLog } from './readLog';
import type { KeyValueStore } from './store';
import { skipUnreadable, StoreIndex } from './storeIndex';
import { wipe } from './wipe';

export interface KeyValueRepository extends Repository {
  maintain(depth: Depth, job?: Job): Promise<void>;
}

/** The repository over AsyncStorage or its like, and a spare copy. docs/formats.md gives the layout. */
export function createKeyValueRepository(
  main: KeyValueStore,
  spare: KeyValueStore,
): KeyValueRepository {
  const mirrored = new MirroredStore(main, spare);
  const checkpoints = new Checkpoints(mirrored);
  const storeLock = new Mutex();
  let opened: StoreIndex | undefined;

  const withIndex: WithIndex = (work) =>
    storeLock.runExclusive(async () => {
      if (!opened) {
        const index = await StoreIndex.open(mirrored);
        await tryUndoMoves(index);
        opened = index;
      }
      return work(opened);
    });

  /** Once a dispute has opened, reading it waits for no write. */
  const toRead = async (id: string): Promise<DisputeStore> =>
    opened?.disputeStores.get(id) ?? withIndex((index) => index.disputeStore(id));

  async function toChange(index: StoreIndex, id: string): Promise<DisputeStore> {
    const store = await index.disputeStore(id);
    await undoMoves(index, id);
    return store;
  }

  const change = (
    id: string,
    work: (store: DisputeStore, index: StoreIndex) => Promise<void>,
  ): Promise<void> => withIndex(async (index) => work(await toChange(index, id), index));

  return {
    loadSettings: () => withIndex((index) => index.loadSettings()),
    saveSettings: (changes) =>
      withIndex(async (index) =>
        index.saveSettings(changedSettings(await index.loadSettings(), changes)),
      ),
    resetSettings: () =>
      withIndex(async (index) => void (await index.saveSettings(DEFAULT_SETTINGS))),

    listDisputes: () =>
      withIndex(async (index) => {
        const unreadable = await index.openAll();
        const manifests = [...index.disputeStores.values()].flatMap(
          ({ manifest }) => manifest ?? [],
        );
        const disputes = manifests
          .map(({ dispute }) => dispute)
          .sort((a, b) => instantOf(a.createdAt) - instantOf(b.createdAt));
        const salvagedIds = manifests.flatMap(({ salvaged, dispute }) =>
          salvaged ? dispute.id : [],
        );
        return { disputes, unreadable, salvagedIds };
      }),
    saveDispute: (unchecked) =>
      withIndex(async (index) => {
        const dispute = disputeSchema.parse(unchecked);
        const store =
          (await index.disputeStore(dispute.id).catch(skipUnreadable)) ??
          (await index.rebuild(dispute.id));
        const manifest = store.manifest ?? emptyManifest(dispute);
        await store.commit(() => ({ ...manifest, dispute, salvaged: undefined }));
      }),
    deleteDispute: (disputeId) =>
      change(disputeId, (store, { reserve }) => reserve.spendOn(() => store.delete())),

    listEvents: async (disputeId, window) => readLog(await toRead(disputeId), window),
    listLastWritten: async (disputeId) => readLastWritten(await toRead(disputeId)),
    countEvents: async (disputeId) => countEvents(await toRead(disputeId)),
    // No pacing here: Android runs no timers in the background, where a measurement may end.
    saveEvent: (event) => change(event.disputeId, (store) => saveEvents(store, [event])),
    saveEvents: (disputeId, events, job = {}) =>
      change(disputeId, async (store, { reserve }) => {
        await saveEvents(store, events, job);
        await reserve.holdFor(store);
      }),
    deleteEvents: (disputeId, events) =>
      change(disputeId, (store, index) => deleteEvents(index, store, events, {})),
    moveEvents: (fromDisputeId, moved) =>
      change(fromDisputeId, async (source, index) => {
        const target = await toChange(index, moved.at(0)?.disputeId ?? fromDisputeId);
        if (target !== source) await moveEvents(index, source, target, moved);
      }),

    listSteps: async (disputeId) => (await toRead(disputeId)).manifest?.steps ?? [],
    saveSteps: (disputeId, saved) =>
      change(disputeId, (store) =>
        store.commit(() => {
          const manifest = manifestOf(store);
          const steps = withRecords(manifest.steps, stepSchema.array().parse(saved));
          if (steps.length > MAX_STEPS) throw new AppError('tooManySteps');
          steps.sort(compareSteps);
          return withoutDeleted(store, { ...manifest, steps }, new Set(idsOf(saved)), []);
        }),
      ),
    deleteStep: ({ id, disputeId }) =>
      change(disputeId, (store, { reserve }) => {
        const manifest = manifestOf(store);
        const without = { ...manifest, steps: withoutRecord(manifest.steps, id) };
        return reserve.spendOn(() => store.commit(() => withDeleted(store, without, [id])));
      }),

    listDeleted: () => withIndex((index) => listDeleted([...index.disputeStores.values()])),

    loadReceipt: async (kind) =>
      decode('receipt', await mirrored.read(receiptKey(kind)))?.receipt ?? null,
    saveReceipt: (kind, receipt) =>
      withIndex(() =>
        receipt
          ? mirrored.write(receiptKey(kind), encode({ receipt }))
          : mirrored.remove(receiptKey(kind)),
      ),

    loadCheckpoint: () => withIndex((index) => checkpoints.load(index)),
    saveCheckpoint: (checkpoint) => checkpoints.save(checkpoint),

    deleteAll: () =>
      storeLock.runExclusive(() => {
        opened = undefined;
        return checkpoints.lock.runExclusive(() => wipe(mirrored));
      }),

    maintain: (depth, job = {}) =>
      maintain(
        (work) => withIndex((index) => checkpoints.lock.runExclusive(() => work(index))),
        depth,
        job,
      ),
  };
}
