import { withErrorCode, AppError } from '@/domain/appError';
import { logError } from '@/lib/logError';

/** The part of AsyncStorage that the repository needs. The spare copy offers the same. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

const TIMEOUT_MS = 2500;
const TICK_MS = 50;

class TimeoutError extends Error {}

/** Counts ticks, so that time spent suspended or busy is not held against the store. */
function withTimeout<T>(call: Promise<T>): Promise<T> {
  let timer: ReturnType<typeof setInterval>;
  return new Promise<T>((resolve, reject) => {
    let waited = 0;
    timer = setInterval(() => {
      waited += TICK_MS;
      if (waited >= TIMEOUT_MS) reject(new TimeoutError('The store did not answer'));
    }, TICK_MS);
    call.then(resolve, reject);
  }).finally(() => clearInterval(timer));
}

const read = <T>(attempt: () => Promise<T>): Promise<T> =>
  withErrorCode('storeUnreadable', () =>
    withTimeout(attempt()).catch(() => withTimeout(attempt())),
  );

function rejectWrite(error: unknown): never {
  // SQLite says "database or disk is full"; file systems speak of space, and browsers of a quota.
  throw new AppError(/full|space|quota/i.test(String(error)) ? 'storeFull' : 'storeWrite', error);
}

/**
 * The same store, where every call ends and each failure has a named cause. A failed read and a
 * hung write get a second try.
 */
export function guarded(store: KeyValueStore): KeyValueStore {
  /** For each key with writes that have not answered, the value that it should end with. */
  const unanswered = new Map<string, { latest: string | null; count: number }>();

  function send(key: string, value: string | null): Promise<void> {
    const writes = unanswered.get(key) ?? { latest: value, count: 0 };
    unanswered.set(key, Object.assign(writes, { latest: value, count: writes.count + 1 }));
    const call = value === null ? store.removeItem(key) : store.setItem(key, value);
    return withTimeout(
      call.finally(() => {
        // It answered late, and may have landed on top of a newer one.
        if (writes.latest !== value) {
          send(key, writes.latest).catch((error: unknown) => logError('redoing a write', error));
        }
        if (--writes.count === 0) unanswered.delete(key);
      }),
    );
  }

  const write = (key: string, value: string | null): Promise<void> =>
    send(key, value).catch((error: unknown) =>
      error instanceof TimeoutError ? send(key, value).catch(rejectWrite) : rejectWrite(error),
    );

  const keysOnTheirWay = (): string[] =>
    [...unanswered].flatMap(([key, { latest }]) => (latest === null ? [] : key));

  return {
    getItem: (key) => read(() => store.getItem(key)),
    getAllKeys: async () => (await read(() => store.getAllKeys())).concat(keysOnTheirWay()),
    setItem: write,
    removeItem: (key) => write(key, null),
  };
}
