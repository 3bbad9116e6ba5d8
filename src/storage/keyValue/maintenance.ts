import { idsOf } from '@/domain/record';
import { pacer, type Job } from '@/lib/job';
import { logError } from '@/lib/logError';
import { decode, decodePage, encode } from './format';
import { disputeIdOf, isPart, RESERVE_KEY, serialOf } from './keys';
import { cleanStalePages } from './stalePages';
import type { StoreIndex } from './storeIndex';

/** A quick pass leaves out the pages that both copies have. A full one compares them too. */
export type Depth = 'quick' | 'full';
export type WithIndex = <T>(work: (index: StoreIndex) => T | Promise<T>) => Promise<T>;

const DELAYS_MS: Record<Depth, number> = { quick: 500, full: 20_000 };

const isBulk = (key: string): boolean =>
  isPart(key, 'page') || isPart(key, 'ids') || key === RESERVE_KEY;

/** Gives a key the same sealed value in both copies. That is also how version 1 gains its spare. */
async function repairKey(index: StoreIndex, key: string): Promise<void> {
  const stored = await index.store.repair(key);
  const upgraded = stored?.seal === 'none' && decode('any', stored);
  if (!upgraded) return;
  if (isPart(key, 'page')) {
    const { valid, damaged } = decodePage(stored);
    const store = index.disputeStores.get(disputeIdOf(key) ?? '');
    if (valid.length > 0 && damaged.length === 0) {
      await store?.addPart('ids', { ids: idsOf(valid) }, serialOf(key));
    }
  }
  await index.store.write(key, encode(upgraded), 'spare');
}

/**
 * Repairs each copy from the other, and clears up after crashes. It locks the store for a step at
 * a time and never across a timer, so a save does not wait for it.
 */
export async function maintain(withIndex: WithIndex, depth: Depth, job: Job): Promise<void> {
  const { store, disputeStores } = await withIndex((index) => index);
  const paired = depth === 'quick' ? await store.listPaired() : new Set();
  const keys = [...(await store.list()).keys].filter((key) => !(isBulk(key) && paired.has(key)));
  const steps = [
    ...keys.map((key) => (index: StoreIndex) => repairKey(index, key)),
    ...[...disputeStores.keys()].map((id) => async (index: StoreIndex) => {
      const disputeStore = await index.disputeStore(id);
      await disputeStore.sweep();
      await cleanStalePages(disputeStore);
      await index.reserve.holdFor(disputeStore);
    }),
  ];

  const pace = pacer(job);
  let failure: unknown;
  for (const [done, step] of steps.entries()) {
    await withIndex(step).catch((error: unknown) => (failure = error));
    await pace((done + 1) / steps.length);
  }
  if (failure) throw failure;
}

/** An entry calls this once, so that the work starts after the first screen has its data. */
export function scheduleMaintenance(repository: { maintain(depth: Depth): Promise<void> }): void {
  for (const depth of ['quick', 'full'] as const) {
    setTimeout(() => {
      repository.maintain(depth).catch((error: unknown) => logError('checking the store', error));
    }, DELAYS_MS[depth]);
  }
}
