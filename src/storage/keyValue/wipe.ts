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

/** Empties both copies. While `WIPE_KEY` is in either, the store opens only by finishing this. */
export async function wipe(store: MirroredStore): Promise<void> {
  const mark = (): Promise<boolean> =>
    store.write(WIPE_KEY, encode({}), 'spare').then(
      () => true,
      (error: unknown) => {
        logError('recording Delete all', error);
        return false;
      },
    );
  // A full store may refuse the mark until something has gone.
  const isMarked = await mark();
  try {
    await finishWipe(store);
  } catch (error) {
    throw isMarked || (await mark()) ? error : new AppError('wipeFailed', error);
  }
}
