import { hasErrorCode } from '@/domain/appError';
import { logError } from '@/lib/logError';
import type { DisputeStore } from './disputeStore';
import { encode } from './format';
import { RESERVE_KEY } from './keys';
import type { MirroredStore } from './mirroredStore';

/** Enough to record the delete of 20,000 events. */
const RESERVE_BYTES = 900_000;

/** Space that is held back, because a delete has to write before it frees any. */
export class Reserve {
  constructor(
    private readonly store: MirroredStore,
    private isHeld: boolean,
  ) {}

  /** A dispute with no pages needs none: a delete only makes its key smaller. */
  async holdFor({ manifest }: DisputeStore): Promise<void> {
    if (this.isHeld || !manifest?.pages.length) return;
    try {
      await this.store.write(RESERVE_KEY, encode({ padding: ' '.repeat(RESERVE_BYTES) }));
      this.isHeld = true;
    } catch (error) {
      if (!hasErrorCode(error, 'storeFull')) logError('reserving space', error);
    }
  }

  /** If the store is full, gives the space up and tries once more. */
  async spendOn(work: (isFull: boolean) => Promise<void>): Promise<void> {
    try {
      await work(false);
    } catch (error) {
      if (!hasErrorCode(error, 'storeFull')) throw error;
      this.isHeld = false;
      await this.store.remove(RESERVE_KEY);
      await work(true);
    }
  }
}
