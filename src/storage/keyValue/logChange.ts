import { compareEvents, eventSchema, type NoiseEvent } from '@/domain/event';
import { dateOf } from '@/domain/localTime';
import { mergeInto } from '@/domain/log';
import { holdsDate } from '@/domain/period';
import { idsOf } from '@/domain/record';
import { inBatches, pacer, stageOf, type Job, type Pace } from '@/lib/job';
import { withDeleted, withoutDeleted } from './deletions';
import type { DisputeStore } from './disputeStore';
import { decodePage, type DisputeManifest, type PageRef, type Partition } from './format';
import { fillsHalfPage, mayHaveRoom, overflowOf, splitIntoPages } from './packing';

/** Up to this many ids are quicker to look for in a page's text than the page is to decode. */
const FEW_IDS = 10;

const couldHold = (page: PageRef, event: NoiseEvent): boolean =>
  holdsDate(page, dateOf(event.startedAt));

/** One change to a dispute's events. It writes new pages and builds the manifest that lists them. */
export class LogChange {
  /** The events that need a new page, in order. */
  private readonly unpaged: NoiseEvent[] = [];

  constructor(
    private readonly store: DisputeStore,
    private manifest: DisputeManifest,
    /** Without one, the change uses no timer. */
    private readonly job?: Job,
  ) {}

  async save(events: readonly NoiseEvent[]): Promise<DisputeManifest> {
    // One event that was never revised is new or a retry, so it can't be under another date.
    const isFresh = events.length === 1 && events[0].createdAt === events[0].updatedAt;
    const added = await this.takeOut(events, isFresh);
    this.manifest = await withoutDeleted(
      this.store,
      this.manifest,
      added,
      isFresh ? [] : undefined,
    );
    if (!isFresh) this.countAsRestored(events.filter(({ id }) => added.has(id)));

    await inBatches(events, this.pace(0.3, 0.5), (batch) => {
      const checked = batch.map((event) => eventSchema.parse(event)).sort(compareEvents);
      const latest = mergeInto([...this.manifest.events], checked);
      mergeInto(this.unpaged, latest.splice(0, overflowOf(latest)));
      this.manifest = { ...this.manifest, events: latest };
    });
    return this.writePages();
  }

  async delete(events: readonly NoiseEvent[]): Promise<DisputeManifest> {
    await this.takeOut(events, false);
    return withDeleted(this.store, await this.writePages(), idsOf(events));
  }

  /** Takes out the stored copies, reading as few pages as it can. Returns the ids not found. */
  private async takeOut(events: readonly NoiseEvent[], isFresh: boolean): Promise<Set<string>> {
    const sought = new Set(idsOf(events));
    const latest = this.manifest.events.filter(({ id }) => !sought.delete(id));
    this.manifest = { ...this.manifest, events: latest };
    if (sought.size === 0) return sought;

    const likely = this.manifest.pages.filter((page) => couldHold(page, events[0]));
    const pages = isFresh ? likely : [...new Set([...likely, ...this.manifest.pages])];
    const unread = new Set<PageRef>();
    const pace = this.pace(0, 0.3);
    for (const [index, page] of pages.entries()) {
      if (sought.size === 0) break;
      if (!page.stale && !(await this.takeOutOfPage(page, sought))) unread.add(page);
      await pace(index / pages.length);
    }
    if (sought.size > 0 && unread.size > 0) {
      this.setPages(
        this.manifest.pages.map((page) => (unread.has(page) ? { ...page, stale: true } : page)),
      );
    }
    return sought;
  }

  /** Returns whether the page could be read whole. If not, it is left as it is. */
  private takeOutOfPage(page: PageRef, sought: Set<string>): Promise<boolean | undefined> {
    return this.store.readPart('page', page.serial, (stored) => {
      if (stored?.seal === 'intact' && sought.size <= FEW_IDS) {
        if (![...sought].some((id) => stored.text.includes(JSON.stringify(id)))) return true;
      }
      const { valid, damaged } = decodePage(stored);
      if (valid.length < page.count) return false;
      const kept = valid.filter(({ id }) => !sought.delete(id));
      if (kept.length < valid.length) this.unlist(page, { valid: kept, damaged });
      return true;
    });
  }

  /** For pages lost with no list of ids: exactly their number, on their dates, counts as them. */
  private countAsRestored(added: readonly NoiseEvent[]): void {
    const stale = this.manifest.pages.filter((page) => page.stale && page.count > 0);
    if (stale.length === 0) return;
    const back = added.filter((event) => stale.some((page) => couldHold(page, event)));
    if (back.length !== stale.reduce((sum, { count }) => sum + count, 0)) return;
    this.setPages(this.manifest.pages.map((page) => (page.stale ? { ...page, count: 0 } : page)));
  }

  private async writePages(): Promise<DisputeManifest> {
    if (this.unpaged.length === 0) return this.manifest;
    await this.mergeSmallPages();
    const lists = splitIntoPages(this.unpaged);
    const pace = this.pace(0.5, 1);
    for (const [index, list] of lists.entries()) {
      this.setPages([...this.manifest.pages, await this.store.addPage(list)]);
      await pace((index + 1) / lists.length);
    }
    return this.manifest;
  }

  /** A page is written under half full only if no other has room, so small ones never pile up. */
  private async mergeSmallPages(): Promise<void> {
    const small = this.manifest.pages.filter(({ stale, count }) => !stale && mayHaveRoom(count));
    for (const page of small.reverse()) {
      if (fillsHalfPage(this.unpaged)) return;
      const events = await this.store.readPage(page);
      if (events && events.valid.length >= page.count) this.unlist(page, events);
    }
  }

  private unlist(page: PageRef, { valid, damaged }: Partition<NoiseEvent>): void {
    mergeInto(this.unpaged, valid);
    this.setPages(this.manifest.pages.filter((each) => each !== page));
    this.manifest = { ...this.manifest, damaged: [...this.manifest.damaged, ...damaged] };
  }

  private setPages(pages: readonly PageRef[]): void {
    this.manifest = { ...this.manifest, pages };
  }

  private pace(from: number, to: number): Pace {
    return this.job ? pacer(stageOf(this.job, from, to)) : () => Promise.resolve();
  }
}
