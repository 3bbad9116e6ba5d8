import { timestampNow } from '@/domain/localTime';
import { createKeyValueRepository } from '@/storage/keyValue/keyValueRepository';
import type { Repository } from '@/storage/repository';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { sampleRecords, type SampleOptions } from './sample/records';

/** Outside the app's keys, so that a sample stays empty after Delete all. */
const FILLED = 'sample-filled';

/** The shipped repository over IndexedDB. Each sample has a database of its own. */
export async function openRepository(sample?: SampleOptions): Promise<Repository> {
  const store = createStore(['noise-log', ...Object.values(sample ?? {})].join('-'), 'values');
  const repository = createKeyValueRepository({
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  });

  if (sample && !(await get<boolean>(FILLED, store))) {
    const { dispute, events, steps } = sampleRecords(sample);
    await repository.saveDispute(dispute);
    await repository.saveEvents(dispute.id, events);
    if (events.length > 0) await repository.saveSteps(dispute.id, steps);
    await repository.saveSettings({
      disclaimerAcceptedAt: timestampNow(),
      activeDisputeId: dispute.id,
    });
    await set(FILLED, true, store);
  }
  return repository;
}
