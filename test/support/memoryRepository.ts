import { AppError } from '@/domain/appError';
import { compareEvents } from '@/domain/event';
import { changedSettings, DEFAULT_SETTINGS } from '@/domain/settings';
import { compareSteps } from '@/domain/step';
import type { Repository } from '@/storage/repository';

/** The repository as maps. Set `failsOnSave` to refuse every write. */
export function memoryRepository({ disputes = [], events = [], steps = [], settings = {} } = {}) {
  const byId = (records) => new Map(records.map((record) => [record.id, record]));
  const maps = { disputes: byId(disputes), events: byId(events), steps: byId(steps) };
  let current = { ...DEFAULT_SETTINGS, ...settings };
  let checkpoint = null;
  const receipts = new Map();
  const deleted = { disputeIds: new Set<string>(), recordIds: new Set<string>() };
  const drop = (map, records) =>
    records.forEach(({ id }) => map.delete(id) && deleted.recordIds.add(id));
  const within = (map, id) => [...map.values()].filter(({ disputeId }) => disputeId === id);
  const put = (map, records) => records.forEach((record) => map.set(record.id, record));
  const write =
    (change) =>
    async (...input) => {
      if (repository.failsOnSave) throw new AppError('storeWrite');
      return change(...input);
    };

  const repository: Repository & { failsOnSave: boolean } = {
    failsOnSave: false,
    loadSettings: async () => current,
    saveSettings: write((changes) => (current = changedSettings(current, changes))),
    resetSettings: write(() => void (current = DEFAULT_SETTINGS)),
    listDisputes: async () => ({ disputes: [...maps.disputes.values()], unreadable: 0 }),
    saveDispute: write((dispute) => {
      put(maps.disputes, [dispute]);
      deleted.disputeIds.delete(dispute.id);
    }),
    deleteDispute: write((id) => {
      maps.disputes.delete(id);
      deleted.disputeIds.add(id);
      for (const map of [maps.events, maps.steps])
        within(map, id).forEach((record) => map.delete(record.id));
    }),
    listEvents: async (id) => ({
      events: within(maps.events, id).sort(compareEvents),
      since: null,
      unreadable: 0,
    }),
    saveEvent: write((event) => put(maps.events, [event])),
    saveEvents: write((_id, saved) => put(maps.events, saved)),
    countEvents: async (id) => within(maps.events, id).length,
    deleteEvents: write((_id, gone) => drop(maps.events, gone)),
    listLastWritten: async (id) => within(maps.events, id),
    listDeleted: async () => deleted,
    loadReceipt: async (kind) => receipts.get(kind) ?? null,
    saveReceipt: write((kind, receipt) => void receipts.set(kind, receipt)),
    moveEvents: write((_id, moved) => put(maps.events, moved)),
    loadCheckpoint: async () => checkpoint,
    saveCheckpoint: write((saved) => void (checkpoint = saved)),
    listSteps: async (id) => within(maps.steps, id).sort(compareSteps),
    saveSteps: write((_id, saved) => put(maps.steps, saved)),
    deleteStep: write((step) => drop(maps.steps, [step])),
    deleteAll: write(() => {
      Object.values({ ...maps, ...deleted, receipts }).forEach((held) => held.clear());
      current = DEFAULT_SETTINGS;
      checkpoint = null;
    }),
  };
  return repository;
}
