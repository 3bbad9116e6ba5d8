import type { NoiseEvent } from '@/domain/event';
import { dateOf } from '@/domain/localTime';
import {
  encodeManifest,
  encodePage,
  MANIFEST_PREFIX,
  pageKey,
  type DisputeManifest,
  type PageRef,
} from './format';
import type { KeyValueStore } from './store';

export type WritePage = (events: readonly NoiseEvent[]) => Promise<PageRef>;

/** The keys of one dispute, and the order of writes that keeps them whole through any crash. */
export class DisputeStore {
  private nextSerial: number;

  constructor(
    private readonly store: KeyValueStore,
    private readonly disputeId: string,
    /** As last acknowledged. Never read back, since iOS serves failed writes from its cache. */
    public manifest: DisputeManifest | null,
    /** Every page that may be in the store, listed in the manifest or not. */
    private readonly stored: Set<number>,
  ) {
    this.nextSerial = 1 + Math.max(0, ...stored, ...this.listed());
  }

  readPage({ serial }: PageRef): Promise<string | null> {
    return this.store.getItem(pageKey(this.disputeId, serial));
  }

  /** New pages go under new keys, then the manifest, and only then do old pages go. */
  async commit(
    prepare: (writePage: WritePage) => DisputeManifest | Promise<DisputeManifest>,
  ): Promise<void> {
    const written: number[] = [];
    let manifest: DisputeManifest;
    try {
      manifest = await prepare(async (events) => {
        const serial = this.nextSerial++;
        written.push(serial);
        this.stored.add(serial);
        await this.store.setItem(pageKey(this.disputeId, serial), encodePage(events));
        const from = dateOf(events[0].startedAt);
        const to = dateOf(events[events.length - 1].startedAt);
        return { serial, from, to, count: events.length };
      });
    } catch (error) {
      await this.removePages(written);
      throw error;
    }
    // A write that fails here may still land, so both sets of pages stay until one succeeds.
    await this.store.setItem(MANIFEST_PREFIX + this.disputeId, encodeManifest(manifest));
    this.manifest = manifest;
    if (written.length > 0 || this.stored.size !== manifest.pages.length) await this.sweep();
  }

  async remove(): Promise<void> {
    await this.store.removeItem(MANIFEST_PREFIX + this.disputeId);
    this.manifest = null;
    await this.sweep();
  }

  /** Removes the pages that the manifest does not list. */
  sweep(): Promise<void> {
    const listed = new Set(this.listed());
    return this.removePages([...this.stored].filter((serial) => !listed.has(serial)));
  }

  private listed(): number[] {
    return this.manifest?.pages.map(({ serial }) => serial) ?? [];
  }

  private async removePages(serials: readonly number[]): Promise<void> {
    for (const serial of serials) {
      try {
        await this.store.removeItem(pageKey(this.disputeId, serial));
        this.stored.delete(serial);
      } catch {
        // The change itself has lasted. The next write or launch tries this page again.
      }
    }
  }
}
