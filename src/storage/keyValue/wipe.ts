import { AppError } from '@/domain/appError';
import { logError } from '@/lib/logError';
import { encode } from './format';
import { WIPE_KEY } from './keys';
import type { MirroredStore } from './mirroredStore';

/** Goes on after a failure, so that as little as possible is left. `WIPE_KEY` goes last. */
export async function finishWipe(store: MirroredStore): Promise<void> {
  try {
    const listed = await store.list();
    let { failure } = listed;
    for (const key of listed.keys) {
      if (key !== WIPE_KEY) await store.remove(key).catch((error: unknown) => (failure = error));
    }
    if (failure) throw failure;
    await store.remove(WIPE_KEY);
  } catch (error) {
    throw new AppError('wipeUnfinished', error);
  }
}

/** Returns whether either copy took the mark. */
async function mark(store: MirroredStore): Promise<boolean> {
  try {
    await store.write(WIPE_KEY, encode({})).catch(() => store.write(WIPE_KEY, encode({}), 'spare'));
    return true;
  } catch (error) {
    logError('recording Delete all', error);
    return store.list().then(
      ({ keys }) => keys.has(WIPE_KEY),
      () => false,
    );
  }
}

/** Empties both copies. While `WIPE_KEY` is in either, the store opens only by finishing this. */
export async function wipe(store: MirroredStore): Promise<void> {
  const isMarked = await mark(store);
  try {
    await finishWipe(store);
  } catch (error) {
    // A full store may refuse the mark until something has gone.
    throw isMarked || (await mark(store)) ? error : new AppError('wipeFailed', error);
  }
}
