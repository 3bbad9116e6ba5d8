import { Mutex } from 'async-mutex';
import { disputeSchema } from '@/domain/dispute';
import { Fault } from '@/domain/fault';
import { instantOf } from '@/domain/localTime';
import { withoutRecord, withRecords } from '@/domain/record';
import { settingsSchema } from '@/domain/settings';
import { compareSteps, MAX_STEPS, stepSchema } from '@/domain/step';
import { pacer, stageOf } from '@/lib/job';
import type { Repository } from '../repository';
import { Cabinet } from './cabinet';
import type { Folder } from './folder';
import { HEAD_PREFIX, KEY_PREFIX, SETTINGS_KEY } from './format';
import { LogChange } from './logChange';
import { readLog } from './readLog';
import { withFaults, type KeyValueStore } from './store';

/** Heads go first, so that a cut-off wipe leaves no dispute with missing pages. */
function inWipeOrder(keys: readonly string[]): string[] {
  const rank = (key: string): number =>
    key.startsWith(HEAD_PREFIX) ? 0 : key === SETTINGS_KEY ? 2 : 1;
  return keys.filter((key) => key.startsWith(KEY_PREFIX)).sort((a, b) => rank(a) - rank(b));
}

/** The repository over AsyncStorage or its like. docs/formats.md gives the layout. */
export function createKeyValueRepository(backing: KeyValueStore): Repository {
  const store = withFaults(backing);
  const turn = new Mutex();
  let opened: Cabinet | undefined;

  const withCabinet = <T>(work: (cabinet: Cabinet) => T | Promise<T>): Promise<T> =>
    turn.runExclusive(async () => work((opened ??= await Cabinet.open(store))));

  const withFolder = <T>(id: string, work: (folder: Folder) => T | Promise<T>): Promise<T> =>
    withCabinet(async (cabinet) => work(await cabinet.folder(id)));

  const change = (id: string, work: (draft: LogChange) => void | Promise<void>): Promise<void> =>
    withFolder(id, (folder) =>
      folder.commit(async (writePage) => {
        if (!folder.head) throw new Fault('disputeGone');
        const draft = new LogChange(folder, folder.head, writePage);
        await work(draft);
        return draft.head;
      }),
    );

  return {
    loadSettings: () => withCabinet(({ settings }) => settings),
    saveSettings: (changes) =>
      withCabinet((cabinet) =>
        cabinet.saveSettings(settingsSchema.parse({ ...cabinet.settings, ...changes })),
      ),
    resetSettings: () =>
      turn.runExclusive(() => {
        opened = undefined;
        return store.removeItem(SETTINGS_KEY);
      }),

    listDisputes: () =>
      withCabinet(async (cabinet) => {
        const { folders, unreadable } = await cabinet.list();
        const disputes = folders
          .flatMap(({ head }) => head?.dispute ?? [])
          .sort((a, b) => instantOf(a.createdAt) - instantOf(b.createdAt));
        return { disputes, unreadable };
      }),
    saveDispute: (dispute) =>
      withFolder(dispute.id, (folder) =>
        folder.commit(() => ({
          ...(folder.head ?? { steps: [], pages: [], events: [], damaged: [] }),
          dispute: disputeSchema.parse(dispute),
        })),
      ),
    deleteDispute: (disputeId) => withFolder(disputeId, (folder) => folder.remove()),

    listEvents: async (disputeId, window) =>
      readLog(await withFolder(disputeId, (folder) => folder), window),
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
    deleteEvent: (event) => change(event.disputeId, (draft) => draft.takeOutOne(event, 'delete')),

    listSteps: (disputeId) => withFolder(disputeId, ({ head }) => head?.steps ?? []),
    saveSteps: (disputeId, saved) =>
      change(disputeId, (draft) => {
        const steps = withRecords(draft.head.steps, stepSchema.array().parse(saved));
        if (steps.length > MAX_STEPS) throw new Fault('tooManySteps');
        draft.head = { ...draft.head, steps: steps.sort(compareSteps) };
      }),
    deleteStep: (step) =>
      change(step.disputeId, (draft) => {
        draft.head = { ...draft.head, steps: withoutRecord(draft.head.steps, step.id) };
      }),

    deleteAll: () =>
      turn.runExclusive(async () => {
        opened = undefined;
        for (const key of inWipeOrder(await store.getAllKeys())) await store.removeItem(key);
      }),
  };
}
