import { Mutex } from 'async-mutex';
import { AppError } from '@/domain/appError';
import { disputeSchema } from '@/domain/dispute';
import { instantOf } from '@/domain/localTime';
import { withoutRecord, withRecords } from '@/domain/record';
import { settingsSchema } from '@/domain/settings';
import { compareSteps, MAX_STEPS, stepSchema } from '@/domain/step';
import { pacer, stageOf } from '@/lib/job';
import type { Repository } from '../repository';
import type { DisputeStore } from './disputeStore';
import {
  CHECKPOINT_KEY,
  decodeCheckpoint,
  encodeCheckpoint,
  MANIFEST_PREFIX,
  KEY_PREFIX,
  SETTINGS_KEY,
} from './format';
import { LogChange } from './logChange';
import { readLog } from './readLog';
import { withErrorCodes, type KeyValueStore } from './store';
import { StoreIndex } from './storeIndex';

/** Manifests go first, so that a cut-off wipe leaves no dispute with missing pages. */
function inWipeOrder(keys: readonly string[]): string[] {
  const rank = (key: string): number =>
    key.startsWith(MANIFEST_PREFIX) ? 0 : key === SETTINGS_KEY ? 2 : 1;
  return keys.filter((key) => key.startsWith(KEY_PREFIX)).sort((a, b) => rank(a) - rank(b));
}

/** The repository over AsyncStorage or its like. docs/formats.md gives the layout. */
export function createKeyValueRepository(backing: KeyValueStore): Repository {
  const store = withErrorCodes(backing);
  const storeLock = new Mutex();
  let opened: StoreIndex | undefined;

  const withIndex = <T>(work: (index: StoreIndex) => T | Promise<T>): Promise<T> =>
    storeLock.runExclusive(async () => work((opened ??= await StoreIndex.open(store))));

  const withDisputeStore = <T>(
    id: string,
    work: (disputeStore: DisputeStore) => T | Promise<T>,
  ): Promise<T> => withIndex(async (index) => work(await index.disputeStore(id)));

  const change = (id: string, work: (draft: LogChange) => void | Promise<void>): Promise<void> =>
    withDisputeStore(id, (disputeStore) =>
      disputeStore.commit(async (writePage) => {
        if (!disputeStore.manifest) throw new AppError('disputeGone');
        const draft = new LogChange(disputeStore, disputeStore.manifest, writePage);
        await work(draft);
        return draft.manifest;
      }),
    );

  const repository: Repository = {
    loadSettings: () => withIndex(({ settings }) => settings),
    saveSettings: (changes) =>
      withIndex((index) =>
        index.saveSettings(settingsSchema.parse({ ...index.settings, ...changes })),
      ),
    resetSettings: () =>
      storeLock.runExclusive(() => {
        opened = undefined;
        return store.removeItem(SETTINGS_KEY);
      }),

    listDisputes: () =>
      withIndex(async (index) => {
        const { disputeStores, unreadable } = await index.list();
        const disputes = disputeStores
          .flatMap(({ manifest }) => manifest?.dispute ?? [])
          .sort((a, b) => instantOf(a.createdAt) - instantOf(b.createdAt));
        return { disputes, unreadable };
      }),
    saveDispute: (dispute) =>
      withDisputeStore(dispute.id, (disputeStore) =>
        disputeStore.commit(() => ({
          ...(disputeStore.manifest ?? { steps: [], pages: [], events: [], damaged: [] }),
          dispute: disputeSchema.parse(dispute),
        })),
      ),
    deleteDispute: (disputeId) =>
      withDisputeStore(disputeId, (disputeStore) => disputeStore.remove()),

    listEvents: async (disputeId, window) =>
      readLog(await withDisputeStore(disputeId, (disputeStore) => disputeStore), window),
    countEvents: (disputeId) =>
      withDisputeStore(disputeId, ({ manifest }) =>
        manifest
          ? manifest.pages.reduce((sum, { count }) => sum + count, manifest.events.length)
          : 0,
      ),
    // No pacing here: Android runs no timers in the background, where a measurement may end.
    saveEvent: (event) =>
      change(event.disputeId, async (draft) => {
        await draft.takeOutOne(event, 'save');
        await draft.add([event]);
      }),
    saveEvents: (disputeId, events, job = {}) =>
      change(disputeId, async (draft) => {
        await draft.takeOutAll(events, pacer(stageOf(job, 0, 0.3)));
        await draft.addAll(events, pacer(stageOf(job, 0.3, 1)));
      }),
    deleteEvents: (disputeId, events) =>
      change(disputeId, async (draft) => {
        for (const event of events) await draft.takeOutOne(event, 'delete');
      }),
    moveEvents: async (fromDisputeId, moved) => {
      await repository.saveEvents(moved[0].disputeId, moved);
      await repository.deleteEvents(fromDisputeId, moved);
    },

    listSteps: (disputeId) => withDisputeStore(disputeId, ({ manifest }) => manifest?.steps ?? []),
    saveSteps: (disputeId, saved) =>
      change(disputeId, (draft) => {
        const steps = withRecords(draft.manifest.steps, stepSchema.array().parse(saved));
        if (steps.length > MAX_STEPS) throw new AppError('tooManySteps');
        draft.manifest = { ...draft.manifest, steps: steps.sort(compareSteps) };
      }),
    deleteStep: (step) =>
      change(step.disputeId, (draft) => {
        draft.manifest = { ...draft.manifest, steps: withoutRecord(draft.manifest.steps, step.id) };
      }),

    loadCheckpoint: async () => decodeCheckpoint(await store.getItem(CHECKPOINT_KEY)),
    saveCheckpoint: (checkpoint) =>
      storeLock.runExclusive(() =>
        checkpoint
          ? store.setItem(CHECKPOINT_KEY, encodeCheckpoint(checkpoint))
          : store.removeItem(CHECKPOINT_KEY),
      ),

    deleteAll: () =>
      storeLock.runExclusive(async () => {
        opened = undefined;
        for (const key of inWipeOrder(await store.getAllKeys())) await store.removeItem(key);
      }),
  };
  return repository;
}
