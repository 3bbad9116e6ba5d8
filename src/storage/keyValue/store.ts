import { withErrorCode, AppError } from '@/domain/appError';

/** The part of AsyncStorage that the repository needs. Only a single write is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

const read = <T>(attempt: () => Promise<T>): Promise<T> =>
  withErrorCode('storeUnreadable', () => attempt().catch(attempt));

function rejectWrite(error: unknown): never {
  // SQLite says "database or disk is full"; iOS speaks of space.
  throw new AppError(/full|space/i.test(String(error)) ? 'storeFull' : 'storeWrite', error);
}

/** The same store, with a second try for reads and a named cause for each failure. */
export function withErrorCodes(store: KeyValueStore): KeyValueStore {
  return {
    getItem: (key) => read(() => store.getItem(key)),
    getAllKeys: () => read(() => store.getAllKeys()),
    setItem: (key, value) => store.setItem(key, value).catch(rejectWrite),
    removeItem: (key) => store.removeItem(key).catch(rejectWrite),
  };
}
