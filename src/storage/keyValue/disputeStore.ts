import type { NoiseEvent } from '@/domain/event';
import { timestampNow, type Timestamp } from '@/domain/localTime';
import { idsOf } from '@/domain/record';
import { logError } from '@/lib/logError';
import {
  decodePage,
  encode,
  pageRefOf,
  type DisputeManifest,
  type PageRef,
  type Partition,
} from './format';
import { isPart, manifestKey, partKey, serialOf, type Part } from './keys';
import type { MirroredStore } from './mirroredStore';
import type { StoredValue } from './seal';

/** The keys of one dispute, and the order of writes that keeps them whole through any crash. */
export class DisputeStore {
  /** As last acknowledged. Never read back, since iOS serves failed writes from its cache. */
  manifest?: DisputeManifest;
  deletedAt?: Timestamp;
  private lastSerial?: number;
  /** The parts written for the commit under way. */
  private written: string[] = [];
  private needsSweep = false;

  constructor(
    private readonly store: MirroredStore,
    readonly disputeId: string,
    /** The key of every part that may be in the store, listed in the manifest or not. */
    private readonly parts: Set<string>,
  ) {}

  storedSerials(part: Part): number[] {
    const keys = [...this.parts].filter((key) => isPart(key, part));
    return keys.map(serialOf).sort((a, b) => a - b);
  }

  /** Undefined if the read fails: unlike a damaged part, it may open another time. */
  async readPart<T>(
    part: Part,
    serial: number,
    decode: (stored: StoredValue | null) => T,
  ): Promise<T | undefined> {
    try {
      return decode(await this.store.read(partKey(part, this.disputeId, serial)));
    } catch (error) {
      logError('reading part of a log', error);
      return undefined;
    }
  }

  readPage({ serial }: PageRef): Promise<Partition<NoiseEvent> | undefined> {
    return this.readPart('page', serial, decodePage);
  }

  /** For use within `commit`. Returns the serial. */
  async addPart(part: Part, fields: object, serial: number = this.nextSerial()): Promise<number> {
    const key = partKey(part, this.disputeId, serial);
    this.written.push(key);
    this.parts.add(key);
    await this.store.write(key, encode(fields));
    return serial;
  }

  /** Its ids are kept apart, to tell which events are missing if the page is lost. */
  async addPage(events: readonly NoiseEvent[]): Promise<PageRef> {
    const serial = await this.addPart('page', { events });
    await this.addPart('ids', { ids: idsOf(events) }, serial);
    return pageRefOf(serial, events);
  }

  /** Needs no room, but is safe only for leaving out events that the log no longer shows. */
  overwritePage({ serial }: PageRef, events: readonly unknown[]): Promise<void> {
    return this.store.write(partKey('page', this.disputeId, serial), encode({ events }));
  }

  /** New parts go under new keys, then the manifest, and only then do old parts go. */
  async commit(prepare: () => DisputeManifest | Promise<DisputeManifest>): Promise<void> {
    const { manifest: before, needsSweep } = this;
    this.written = [];
    this.needsSweep = true;
    let manifest: DisputeManifest;
    try {
      manifest = await prepare();
    } catch (error) {
      await this.removeParts(this.written);
      throw error;
    }
    // A write that fails here may still land, so both sets of parts stay until one succeeds.
    await this.store.write(manifestKey(this.disputeId), encode(manifest));
    this.manifest = manifest;
    this.deletedAt = undefined;
    this.needsSweep = false;
    const hasSameParts =
      manifest.pages === before?.pages && manifest.deletedLists === before.deletedLists;
    if (needsSweep || !hasSameParts) await this.removeParts(this.unlistedParts());
  }

  /** The time takes the manifest's place, since a missing key does not prove a delete. */
  async delete(deletedAt: Timestamp = timestampNow()): Promise<void> {
    await this.store.write(manifestKey(this.disputeId), encode({ deletedAt }));
    this.manifest = undefined;
    this.deletedAt = deletedAt;
    await this.removeParts(this.unlistedParts());
  }

  /** Removes what a crash left. The key is written first, as one copy of it may still list them. */
  async sweep(): Promise<void> {
    const { manifest, deletedAt } = this;
    if (this.unlistedParts().length === 0) return;
    this.needsSweep = true;
    if (manifest) await this.commit(() => manifest);
    else if (deletedAt) await this.delete(deletedAt);
  }

  private listedParts(): string[] {
    const { pages = [], deletedLists = [] } = this.manifest ?? {};
    const key = (part: Part, serial: number): string => partKey(part, this.disputeId, serial);
    return [
      ...pages.flatMap(({ serial }) => [key('page', serial), key('ids', serial)]),
      ...deletedLists.map((serial) => key('deleted', serial)),
    ];
  }

  private unlistedParts(): string[] {
    const listed = new Set(this.listedParts());
    return [...this.parts].filter((key) => !listed.has(key));
  }

  private nextSerial(): number {
    this.lastSerial ??= Math.max(0, ...[...this.parts, ...this.listedParts()].map(serialOf));
    return ++this.lastSerial;
  }

  private async removeParts(keys: readonly string[]): Promise<void> {
    try {
      for (const key of keys) {
        await this.store.remove(key);
        this.parts.delete(key);
      }
    } catch (error) {
      // The change itself has lasted. The next write or launch tries again.
      this.needsSweep = true;
      logError('removing old pages', error);
    }
  }
}
