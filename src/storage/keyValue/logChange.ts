import { compareEvents, eventSchema, type NoiseEvent } from '@/domain/event';
import { dateOf } from '@/domain/localTime';
import { mergeInto } from '@/domain/log';
import { holdsDate } from '@/domain/period';
import { inBatches, type Pace } from '@/lib/job';
import type { DisputeStore, WritePage } from './disputeStore';
import { decodePage, type DisputeManifest, type PageRef } from './format';
import { pack } from './packing';

/** The events whose stored copies are still to be found, by id. */
type Sought = Map<string, NoiseEvent>;

const couldHold = (page: PageRef, event: NoiseEvent): boolean =>
  holdsDate(page, dateOf(event.startedAt));

/** One change to a dispute's events. It writes new pages and builds the manifest that lists them. */
export class LogChange {
  constructor(
    private readonly disputeStore: DisputeStore,
    public manifest: DisputeManifest,
    private readonly writePage: WritePage,
  ) {}

  /** Takes out the stored copy of one event, reading as few pages as it can. */
  async takeOutOne(event: NoiseEvent, purpose: 'save' | 'delete'): Promise<void> {
    const sought = this.takeOutOfManifest([event]);
    // An event that was never revised is new or a retry. It can't be under another date, and a
    // page that won't open must not stop it from being recorded.
    const isFresh = purpose === 'save' && event.createdAt === event.updatedAt;
    const likely = this.manifest.pages.filter((page) => couldHold(page, event));
    const pages = isFresh ? likely : new Set([...likely, ...this.manifest.pages]);
    const failure = await this.search(pages, sought, async (page, text) => {
      if (text?.includes(JSON.stringify(event.id))) await this.takeOutOfPage(page, text, sought);
    });
    if (failure && !isFresh) throw failure;
  }

  async takeOutAll(events: readonly NoiseEvent[], pace: Pace): Promise<void> {
    const sought = this.takeOutOfManifest(events);
    const pages = [...this.manifest.pages].reverse();
    const losses = new Map<PageRef, number>();
    const failure = await this.search(pages, sought, async (page, text) => {
      losses.set(page, await this.takeOutOfPage(page, text, sought));
      await pace(losses.size / pages.length);
    });
    if (failure) throw failure;
    for (const [page, lost] of losses) if (lost > 0) this.subtractRestored(page, lost, sought);
  }

  /** Adds to the manifest, and moves its oldest events to a page whenever it is full. */
  async add(events: readonly NoiseEvent[]): Promise<void> {
    const checked = events.map((event) => eventSchema.parse(event)).sort(compareEvents);
    const lists = pack(mergeInto([...this.manifest.events], checked));
    const latest = lists.pop() ?? [];
    let { pages } = this.manifest;
    for (const list of lists) pages = [...pages, await this.writePage(list)];
    this.manifest = { ...this.manifest, pages, events: latest };
  }

  addAll(events: readonly NoiseEvent[], pace: Pace): Promise<void> {
    return inBatches(events, pace, (batch) => this.add(batch));
  }

  /** Passes by a page that won't open, and returns its error if an event may still be in it. */
  private async search(
    pages: Iterable<PageRef>,
    sought: Sought,
    visit: (page: PageRef, text: string | null) => Promise<void>,
  ): Promise<unknown> {
    let failure: unknown;
    for (const page of pages) {
      if (sought.size === 0) break;
      await this.disputeStore.readPage(page).then(
        (text) => visit(page, text),
        (error: unknown) => void (failure = error),
      );
    }
    return sought.size > 0 ? failure : undefined;
  }

  private takeOutOfManifest(events: readonly NoiseEvent[]): Sought {
    const sought = new Map(events.map((event) => [event.id, event]));
    this.manifest = {
      ...this.manifest,
      events: this.manifest.events.filter(({ id }) => !sought.delete(id)),
    };
    return sought;
  }

  /** Returns how many of the page's events can't be read. */
  private async takeOutOfPage(page: PageRef, text: string | null, sought: Sought): Promise<number> {
    const { valid, damaged } = decodePage(text);
    const kept = valid.filter(({ id }) => !sought.delete(id));
    if (kept.length < valid.length) {
      this.replace(page, kept.length > 0 ? [await this.writePage(kept)] : []);
      this.manifest = { ...this.manifest, damaged: [...this.manifest.damaged, ...damaged] };
    }
    return page.count - valid.length;
  }

  /** Events that a restore brings back to a damaged page's dates are no longer missing from it. */
  private subtractRestored(page: PageRef, lost: number, added: Sought): void {
    const back = [...added.values()].filter((event) => couldHold(page, event)).slice(-lost);
    for (const { id } of back) added.delete(id);
    this.replace(page, [{ ...page, count: page.count - back.length }]);
  }

  private replace(page: PageRef, others: PageRef[]): void {
    const pages = this.manifest.pages.flatMap((each) => (each === page ? others : each));
    this.manifest = { ...this.manifest, pages };
  }
}
