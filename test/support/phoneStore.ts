import { createKeyValueRepository } from '@/storage/keyValue/keyValueRepository';
import { aDispute, DISPUTE_ID } from './builders';

const READ_LIMIT = 2 * 1024 * 1024;

/** AsyncStorage at its worst: no batch is atomic, and any write may be the last. */
export class PhoneStore {
  readonly values: Map<string, string>;
  /** Android's database cap, as the config plugin sets it. */
  freeBytes = 256 * 1024 * 1024;
  /**
   * Strikes once that many writes have gone through. The write that it strikes may still land.
   * After a fatal one nothing works until `launch`.
   */
  mishap?: { after: number; lands: boolean; isFatal: boolean };
  failsToRead: (key: string) => boolean = () => false;
  isDead = false;
  reads: string[] = [];
  writes: string[] = [];

  constructor(entries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(entries));
  }

  /** Starts the app afresh on what is stored. */
  launch() {
    this.isDead = false;
    this.mishap = undefined;
    this.reads = [];
    this.writes = [];
    return createKeyValueRepository(this);
  }

  snapshot = () => Object.fromEntries(this.values);
  pageKeys = () => [...this.values.keys()].filter((key) => key.startsWith('noiselog:page:'));

  async getAllKeys() {
    if (this.isDead || this.failsToRead('*')) throw new Error('read failed');
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    this.reads.push(key);
    const value = this.values.get(key) ?? null;
    if (this.isDead || this.failsToRead(key)) throw new Error('read failed');
    if (Buffer.byteLength(value ?? '') > READ_LIMIT)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  setItem = async (key: string, value: string) => this.write(key, value);
  removeItem = async (key: string) => this.write(key);

  private write(key: string, value?: string) {
    if (this.isDead) throw new Error('the process is gone');
    const growth = Buffer.byteLength(value ?? '') - Buffer.byteLength(this.values.get(key) ?? '');
    if (growth > this.freeBytes) throw new Error('database or disk is full');
    const mishap = this.mishap?.after === 0 ? this.mishap : undefined;
    if (this.mishap) this.mishap.after--;
    if (!mishap || mishap.lands) {
      this.freeBytes -= growth;
      this.writes.push(key);
      if (value === undefined) this.values.delete(key);
      else this.values.set(key, value);
    }
    if (!mishap) return;
    this.isDead = mishap.isFatal;
    throw new Error('write failed');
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
