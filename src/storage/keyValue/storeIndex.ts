import { hasErrorCode } from '@/domain/appError';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { DisputeStore } from './disputeStore';
import {
  decodeManifest,
  decodeSettings,
  encodeSettings,
  MANIFEST_PREFIX,
  PAGE_PREFIX,
  readPageKey,
  SETTINGS_KEY,
} from './format';
import type { KeyValueStore } from './store';

/** The opened store: its settings, and a `DisputeStore` for each dispute. */
export class StoreIndex {
  private readonly disputeStores = new Map<string, DisputeStore>();
  private readonly manifestIds = new Set<string>();
  private readonly pages = new Map<string, Set<number>>();

  private constructor(
    private readonly store: KeyValueStore,
    public settings: Settings,
    keys: readonly string[],
  ) {
    for (const key of keys) {
      if (key.startsWith(PAGE_PREFIX)) {
        const { disputeId, serial } = readPageKey(key);
        this.pages.set(disputeId, (this.pages.get(disputeId) ?? new Set<number>()).add(serial));
      } else if (key.startsWith(MANIFEST_PREFIX)) {
        this.manifestIds.add(key.slice(MANIFEST_PREFIX.length));
      }
    }
  }

  /** Changes nothing until it has seen that no part of the store is from a newer version. */
  static async open(store: KeyValueStore): Promise<StoreIndex> {
    const keys = await store.getAllKeys();
    const settings = keys.includes(SETTINGS_KEY)
      ? decodeSettings(await store.getItem(SETTINGS_KEY))
      : DEFAULT_SETTINGS;
    const index = new StoreIndex(store, settings, keys);
    for (const disputeStore of (await index.list()).disputeStores) await disputeStore.sweep();
    return index;
  }

  async saveSettings(settings: Settings): Promise<Settings> {
    await this.store.setItem(SETTINGS_KEY, encodeSettings(settings));
    this.settings = settings;
    return settings;
  }

  /** Rejects when the dispute's key can't be read, so that nothing overwrites it. */
  async disputeStore(disputeId: string): Promise<DisputeStore> {
    let disputeStore = this.disputeStores.get(disputeId);
    if (!disputeStore) {
      const manifest = this.manifestIds.has(disputeId)
        ? decodeManifest(await this.store.getItem(MANIFEST_PREFIX + disputeId))
        : null;
      disputeStore = new DisputeStore(
        this.store,
        disputeId,
        manifest,
        this.pages.get(disputeId) ?? new Set(),
      );
      this.disputeStores.set(disputeId, disputeStore);
    }
    return disputeStore;
  }

  async list(): Promise<{ disputeStores: DisputeStore[]; unreadable: number }> {
    let unreadable = 0;
    for (const disputeId of new Set([...this.manifestIds, ...this.pages.keys()])) {
      await this.disputeStore(disputeId).catch((error: unknown) => {
        if (!hasErrorCode(error, 'storeUnreadable')) throw error;
        unreadable++;
      });
    }
    return { disputeStores: [...this.disputeStores.values()], unreadable };
  }
}
