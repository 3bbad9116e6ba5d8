import { parseJson } from '@/lib/json';
import { logError } from '@/lib/logError';
import { isVersionOne } from '../migrations';
import { KEY_PREFIX } from './keys';
import { checkSeal, withSeal, type StoredValue } from './seal';
import { guarded, type KeyValueStore } from './store';

interface Answers<T> {
  /** The main copy's, then the spare's. Undefined for one that failed. */
  answers: (T | undefined)[];
  failure?: unknown;
}

export interface KeyList {
  /** In either copy. */
  keys: Set<string>;
  /** Why one of the copies could not be listed. */
  failure?: unknown;
}

/** The later of two intact values; failing that, one that is still JSON. */
function better(a: StoredValue, b: StoredValue): StoredValue {
  if (a.revision + b.revision > 0) return b.revision > a.revision ? b : a;
  return parseJson(a.text) === undefined ? b : a;
}

/** Keeps each value in two stores. A write is acknowledged once both have it, so either will do. */
export class MirroredStore {
  private readonly copies: readonly KeyValueStore[];
  private revision = 0;

  constructor(main: KeyValueStore, spare: KeyValueStore) {
    this.copies = [guarded(main), guarded(spare)];
  }

  async list(): Promise<KeyList> {
    const { answers, failure } = await this.askBoth((copy) => copy.getAllKeys());
    const [main = [], spare = []] = answers;
    const keys = new Set(main.concat(spare).filter((key) => key.startsWith(KEY_PREFIX)));
    if (failure && keys.size === 0) throw failure;
    return { keys, failure };
  }

  /** The keys that both copies have. */
  async listPaired(): Promise<Set<string>> {
    const [main, spare] = await Promise.all(this.copies.map((copy) => copy.getAllKeys()));
    const inSpare = new Set(spare);
    return new Set(main.filter((key) => inSpare.has(key)));
  }

  /** Null only if neither copy has the key. It writes nothing, so it needs no lock. */
  async read(key: string): Promise<StoredValue | null> {
    return this.choose(key, await this.askBoth((copy) => copy.getItem(key)));
  }

  /** Reads, and puts an intact value in place of a copy that differs from it. */
  async repair(key: string): Promise<StoredValue | null> {
    const texts = await this.askBoth((copy) => copy.getItem(key));
    const value = await this.choose(key, texts);
    if (value?.seal === 'intact') {
      const other = this.copies.find((_, index) => texts.answers[index] !== value.text);
      await other?.setItem(key, value.text);
    }
    return value;
  }

  /** One copy at a time, so that a crash can tear only one. A refusal by the first ends it. */
  async write(key: string, json: string, first: 'main' | 'spare' = 'main'): Promise<void> {
    this.revision = Math.max(this.revision + 1, Date.now());
    const text = withSeal(json, this.revision);
    for (const copy of first === 'main' ? this.copies : [...this.copies].reverse()) {
      await copy.setItem(key, text);
    }
  }

  async remove(key: string): Promise<void> {
    const { failure } = await this.askBoth((copy) => copy.removeItem(key));
    if (failure) throw failure;
  }

  private async askBoth<T>(call: (copy: KeyValueStore) => Promise<T>): Promise<Answers<T>> {
    let failure: unknown;
    const answers = await Promise.all(
      this.copies.map((copy) => call(copy).catch((error: unknown) => void (failure = error))),
    );
    return { answers, failure };
  }

  private async choose(
    key: string,
    { answers: [main, spare], failure }: Answers<string | null>,
  ): Promise<StoredValue | null> {
    const texts = (main === spare ? [main] : [main, spare]).filter(
      (text) => typeof text === 'string',
    );
    const value = texts.length > 0 ? texts.map(checkSeal).reduce(better) : null;
    this.revision = Math.max(this.revision, value?.revision ?? 0);
    if (!failure) return value;

    // The copy that did not answer may be the only good one.
    if (value && value.seal !== 'intact' && !isVersionOne(parseJson(value.text))) throw failure;
    if (!value) {
      const listed = await this.list();
      if (listed.failure || listed.keys.has(key)) throw failure;
    }
    logError('reading one copy', failure);
    return value;
  }
}
