import { Mutex } from 'async-mutex';
import type { Checkpoint } from '@/domain/checkpoint';
import { readDeletedIds } from './deletions';
import { decode, encode } from './format';
import { CHECKPOINT_KEY } from './keys';
import type { MirroredStore } from './mirroredStore';
import { skipUnreadable, type StoreIndex } from './storeIndex';

/** The checkpoint matters most when saves are stuck, so it waits for none of them. */
export class Checkpoints {
  readonly lock = new Mutex();
  private latest: Checkpoint | null = null;
  private waiting?: Promise<void>;

  constructor(private readonly store: MirroredStore) {}

  /** Calls that wait behind a slow write share the next one. */
  save(checkpoint: Checkpoint | null): Promise<void> {
    this.latest = checkpoint;
    return (this.waiting ??= this.lock.runExclusive(() => {
      this.waiting = undefined;
      // The spare copy goes first, since a full or hung main one is why events are left unsaved.
      return this.latest
        ? this.store.write(CHECKPOINT_KEY, encode({ checkpoint: this.latest }), 'spare')
        : this.store.remove(CHECKPOINT_KEY);
    }));
  }

  /** Leaves out whatever has been deleted since. */
  async load(index: StoreIndex): Promise<Checkpoint | null> {
    const stored = decode('checkpoint', await this.store.read(CHECKPOINT_KEY));
    if (!stored) return null;
    let { events, drafts } = stored.checkpoint;
    for (const disputeId of new Set([...events, ...drafts].map((entry) => entry.disputeId))) {
      const store = await index.disputeStore(disputeId).catch(skipUnreadable);
      if (!store) continue;
      const deleted = store.manifest && (await readDeletedIds(store, store.manifest)).ids;
      const isGone = (entry: { disputeId: string }, id: string): boolean =>
        entry.disputeId === disputeId && (!deleted || deleted.has(id));
      events = events.filter((event) => !isGone(event, event.id));
      drafts = drafts.filter((draft) => !isGone(draft, draft.eventId));
    }
    return { ...stored.checkpoint, events, drafts };
  }
}
