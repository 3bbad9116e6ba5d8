import { createKeyValueRepository } from '@/storage/keyValue/keyValueRepository';
import { aDispute, DISPUTE_ID } from './builders';

const READ_LIMIT = 2 * 1024 * 1024;
export const COPIES = ['main', 'spare'] as const;
export const MANIFEST = `noiselog:dispute:${DISPUTE_ID}`;
export const SETTINGS = 'noiselog:settings';
type Copy = (typeof COPIES)[number];

/** AsyncStorage and the spare copy's files at their worst: any write may be the last. */
export class PhoneStore {
  readonly main: Map<string, string>;
  readonly spare: Map<string, string>;
  /** Of the main copy: Android's database cap, as the config plugin sets it. */
  freeBytes = 256 * 1024 * 1024;
  /**
   * Strikes once that many writes have gone through, and then `repeats` more. A write that it
   * strikes may still land, or tear its file. After a fatal one nothing works until `launch`.
   */
  mishap?: {
    after: number;
    repeats?: number;
    lands?: boolean;
    tears?: boolean;
    hangs?: boolean;
    isFatal?: boolean;
  };
  /** The key is `*` for a listing. */
  failsToRead: (key: string, copy: Copy) => boolean = () => false;
  failsToWrite: (key: string, copy: Copy) => boolean = () => false;
  /** Each one lands a write that hung. */
  hung: (() => void)[] = [];
  isDead = false;
  /** Of the main copy. */
  reads: string[] = [];
  writes: string[] = [];
  private launches = 0;

  constructor(main: Record<string, string> = {}, spare: Record<string, string> = {}) {
    this.main = new Map(Object.entries(main));
    this.spare = new Map(Object.entries(spare));
  }

  /** Starts the app afresh on what is stored. */
  launch() {
    Object.assign(this, { isDead: false, mishap: undefined, hung: [], reads: [], writes: [] });
    const launch = ++this.launches;
    const isGone = () => this.isDead || launch !== this.launches;
    return createKeyValueRepository(this.open('main', isGone), this.open('spare', isGone));
  }

  snapshot = () => ({ main: Object.fromEntries(this.main), spare: Object.fromEntries(this.spare) });
  allText = () => [...this.main.values(), ...this.spare.values()].join();
  pageKeys = () => [...this.main.keys()].filter((key) => key.startsWith('noiselog:page:'));
  eventsUnder = (key: string) => JSON.parse(this.main.get(key)).events;

  /** Changes a value behind the app's back. Undefined drops it. */
  damage(
    key: string,
    change: (text: string) => string | undefined,
    copies: readonly Copy[] = COPIES,
  ) {
    for (const copy of copies) this.put(copy, key, change(this[copy].get(key)));
  }

  private open(copy: Copy, isGone: () => boolean) {
    const checkRead = (key: string) => {
      if (isGone() || this.failsToRead(key, copy)) throw new Error('read failed');
    };
    const write = async (key: string, value?: string) => {
      if (isGone() || this.failsToWrite(key, copy)) throw new Error('write failed');
      return this.write(copy, key, value);
    };
    return {
      getAllKeys: async () => {
        checkRead('*');
        return [...this[copy].keys()];
      },
      getItem: async (key: string) => {
        if (copy === 'main') this.reads.push(key);
        checkRead(key);
        const value = this[copy].get(key) ?? null;
        if (Buffer.byteLength(value ?? '') > READ_LIMIT)
          throw new Error('Row too big to fit into CursorWindow');
        return value;
      },
      setItem: write,
      removeItem: write,
    };
  }

  private async write(copy: Copy, key: string, value?: string) {
    if (this.growth(copy, key, value) > this.freeBytes) throw new Error('database or disk is full');
    const land = (text = value) => {
      if (copy === 'main') this.writes.push(key);
      this.put(copy, key, text);
    };
    const { mishap } = this;
    const turn = mishap ? mishap.after-- : 1;
    if (turn > 0 || -turn > (mishap.repeats ?? 0)) return land();
    if (mishap.hangs) return new Promise<void>((resolve) => this.hung.push(() => resolve(land())));
    // AsyncStorage writes a value whole or not at all.
    if (mishap.tears && copy === 'spare') land(value?.slice(0, value.length / 2));
    else if (mishap.lands) land();
    this.isDead = Boolean(mishap.isFatal);
    throw new Error('write failed');
  }

  private growth = (copy: Copy, key: string, value = '') =>
    copy === 'main' ? Buffer.byteLength(value) - Buffer.byteLength(this.main.get(key) ?? '') : 0;

  private put(copy: Copy, key: string, value?: string) {
    this.freeBytes -= this.growth(copy, key, value);
    if (value === undefined) this[copy].delete(key);
    else this[copy].set(key, value);
  }
}

export async function storeWith(events, steps = []) {
  const store = new PhoneStore();
  const repository = store.launch();
  await repository.saveDispute(aDispute());
  await repository.saveEvents(DISPUTE_ID, events);
  await repository.saveSteps(DISPUTE_ID, steps);
  return store;
}

/** Every record that a repository gives. */
export async function contentsOf(repository) {
  const { disputes, unreadable } = await repository.listDisputes();
  const logs = await Promise.all(disputes.map(({ id }) => repository.listEvents(id)));
  const steps = await Promise.all(disputes.map(({ id }) => repository.listSteps(id)));
  return {
    disputes,
    events: logs.flatMap((log) => log.events),
    steps: steps.flat(),
    unreadable: logs.reduce((sum, log) => sum + log.unreadable, unreadable),
  };
}
