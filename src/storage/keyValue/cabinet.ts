import { isFault } from '@/domain/fault';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { Folder } from './folder';
import {
  decodeHead,
  decodeSettings,
  encodeSettings,
  HEAD_PREFIX,
  PAGE_PREFIX,
  readPageKey,
  SETTINGS_KEY,
} from './format';
import type { KeyValueStore } from './store';

/** The opened store: its settings, and a folder for each dispute. */
export class Cabinet {
  private readonly folders = new Map<string, Folder>();
  private readonly heads = new Set<string>();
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
      } else if (key.startsWith(HEAD_PREFIX)) {
        this.heads.add(key.slice(HEAD_PREFIX.length));
      }
    }
  }

  /** Changes nothing until it has seen that no part of the store is from a newer version. */
  static async open(store: KeyValueStore): Promise<Cabinet> {
    const keys = await store.getAllKeys();
    const settings = keys.includes(SETTINGS_KEY)
      ? decodeSettings(await store.getItem(SETTINGS_KEY))
      : DEFAULT_SETTINGS;
    const cabinet = new Cabinet(store, settings, keys);
    for (const folder of (await cabinet.list()).folders) await folder.sweep();
    return cabinet;
  }

  async saveSettings(settings: Settings): Promise<Settings> {
    await this.store.setItem(SETTINGS_KEY, encodeSettings(settings));
    this.settings = settings;
    return settings;
  }

  /** Rejects when the dispute's key can't be read, so that nothing overwrites it. */
  async folder(disputeId: string): Promise<Folder> {
    let folder = this.folders.get(disputeId);
    if (!folder) {
      const head = this.heads.has(disputeId)
        ? decodeHead(await this.store.getItem(HEAD_PREFIX + disputeId))
        : null;
      folder = new Folder(this.store, disputeId, head, this.pages.get(disputeId) ?? new Set());
      this.folders.set(disputeId, folder);
    }
    return folder;
  }

  async list(): Promise<{ folders: Folder[]; unreadable: number }> {
    let unreadable = 0;
    for (const disputeId of new Set([...this.heads, ...this.pages.keys()])) {
      await this.folder(disputeId).catch((error: unknown) => {
        if (!isFault(error, 'storeUnreadable')) throw error;
        unreadable++;
      });
    }
    return { folders: [...this.folders.values()], unreadable };
  }
}
