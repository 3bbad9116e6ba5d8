import { AppError, hasErrorCode } from '@/domain/appError';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { logError } from '@/lib/logError';
import { DisputeStore } from './disputeStore';
import { decode, decodeManifest, encode, type DisputeManifest } from './format';
import { disputeIdOf, manifestKey, RESERVE_KEY, SETTINGS_KEY, WIPE_KEY } from './keys';
import type { KeyList, MirroredStore } from './mirroredStore';
import { Reserve } from './reserve';
import { salvage } from './salvage';
import { finishWipe } from './wipe';

/** With no seal to say so, a changed serial shows as one page missing and another unlisted. */
function listsWrongPages(store: DisputeStore, { pages }: DisputeManifest): boolean {
  const unlisted = new Set(store.storedSerials('page'));
  return pages.filter(({ serial }) => !unlisted.delete(serial)).length > 0 && unlisted.size > 0;
}

/** For a `catch` that carries on without what could not be read. */
export function skipUnreadable(error: unknown): undefined {
  if (hasErrorCode(error, 'storeNewer')) throw error;
  logError('reading the store', error);
}

/** The opened store: its settings, and a `DisputeStore` for each dispute. */
export class StoreIndex {
  readonly reserve: Reserve;
  /** Those that have opened, deleted ones too. */
  readonly disputeStores = new Map<string, DisputeStore>();
  /** The keys of each dispute's parts. */
  private readonly parts = new Map<string, Set<string>>();
  private settings?: Settings;
  private hasListedBoth = false;

  private constructor(
    readonly store: MirroredStore,
    listed: KeyList,
  ) {
    this.reserve = new Reserve(store, listed.keys.has(RESERVE_KEY));
    this.addKeys(listed);
  }

  /** Rejects if any part of the store is from a newer version, so that nothing changes it. */
  static async open(store: MirroredStore): Promise<StoreIndex> {
    const { keys, failure } = await store.list();
    if (keys.has(WIPE_KEY)) {
      await finishWipe(store);
      keys.clear();
    } else if (failure) {
      logError('listing one copy', failure);
      // If it is in that copy, it would take what is saved from now on.
      await store.remove(WIPE_KEY).catch(skipUnreadable);
    }
    const index = new StoreIndex(store, { keys, failure });
    await Promise.all([index.loadSettings().catch(skipUnreadable), index.openAll()]);
    return index;
  }

  async loadSettings(): Promise<Settings> {
    if (!this.settings) {
      const stored = await this.store.read(SETTINGS_KEY).catch((error: unknown) => {
        throw new AppError('settingsDamaged', error);
      });
      this.settings = stored ? decode('settings', stored)?.settings : DEFAULT_SETTINGS;
    }
    if (!this.settings) throw new AppError('settingsDamaged');
    return this.settings;
  }

  async saveSettings(settings: Settings): Promise<Settings> {
    await this.store.write(SETTINGS_KEY, encode({ settings }));
    this.settings = settings;
    return settings;
  }

  /** Rejects when the read of the dispute's key fails, so that nothing overwrites it. */
  async disputeStore(disputeId: string): Promise<DisputeStore> {
    const opened = this.disputeStores.get(disputeId);
    if (opened) return opened;
    const stored = await this.store.read(manifestKey(disputeId));
    const store = new DisputeStore(this.store, disputeId, this.partsOf(disputeId));
    const manifest = stored?.seal === 'broken' ? undefined : decodeManifest(stored);
    store.manifest = manifest;
    store.deletedAt = manifest ? undefined : decode('deletedDispute', stored)?.deletedAt;

    const isDamaged = manifest
      ? stored?.seal === 'none' && listsWrongPages(store, manifest)
      : !store.deletedAt && (stored !== null || this.partsOf(disputeId).size > 0);
    if (isDamaged) return this.rebuild(disputeId, stored?.text);
    this.disputeStores.set(disputeId, store);
    return store;
  }

  /** Opens a dispute without its key, or with what is left of it. */
  async rebuild(disputeId: string, text?: string): Promise<DisputeStore> {
    const store = new DisputeStore(this.store, disputeId, this.partsOf(disputeId));
    store.manifest = await salvage(store, text);
    this.disputeStores.set(disputeId, store);
    return store;
  }

  /** Tries each dispute that has not opened yet. Returns how many still won't. */
  async openAll(): Promise<number> {
    // A copy that could not be listed may be the only one with some dispute.
    if (!this.hasListedBoth) this.addKeys(await this.store.list());
    for (const id of this.parts.keys()) await this.disputeStore(id).catch(skipUnreadable);
    return this.parts.size - this.disputeStores.size;
  }

  private addKeys({ keys, failure }: KeyList): void {
    this.hasListedBoth = !failure;
    keys.forEach((key) => {
      const disputeId = disputeIdOf(key);
      if (disputeId !== undefined) this.partsOf(disputeId).add(key);
    });
    this.parts.forEach((parts, disputeId) => parts.delete(manifestKey(disputeId)));
  }

  private partsOf(disputeId: string): Set<string> {
    let parts = this.parts.get(disputeId);
    if (!parts) this.parts.set(disputeId, (parts = new Set()));
    return parts;
  }
}
