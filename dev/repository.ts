import { timestampNow } from '@/domain/localTime';
import { createKeyValueRepository } from '@/storage/keyValue/keyValueRepository';
import { scheduleMaintenance } from '@/storage/keyValue/maintenance';
import type { KeyValueStore } from '@/storage/keyValue/store';
import type { Repository } from '@/storage/repository';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { sampleRecords, type SampleOptions } from './sample/records';

/** Outside the app's keys, so that a sample stays empty after Delete all. */
const FILLED = 'sample-filled';

function database(name: string): KeyValueStore {
  const store = createStore(name, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

/** The shipped repository over two IndexedDB databases. Each sample has a pair of its own. */
export async function openRepository(sample?: SampleOptions): Promise<Repository> {
  const name = ['noise-log', ...Object.values(sample ?? {})].join('-');
  const copies = [database(name), database(`${name}-spare`)] as const;
  const repository = createKeyValueRepository(...copies);

  if (sample && !(await Promise.all(copies.map((copy) => copy.getItem(FILLED)))).some(Boolean)) {
    const { dispute, events, steps } = sampleRecords(sample);
    await repository.saveDispute(dispute);
    await repository.saveEvents(dispute.id, events);
    if (events.length > 0) await repository.saveSteps(dispute.id, steps);
    await repository.saveSettings({
      disclaimerAcceptedAt: timestampNow(),
      activeDisputeId: dispute.id,
    });
    for (const copy of copies) await copy.setItem(FILLED, 'true');
  }
  scheduleMaintenance(repository);
  return repository;
}
