import { compareEvents, eventSchema, type NoiseEvent } from '@/domain/event';
import { dateOf } from '@/domain/localTime';
import { mergeInto } from '@/domain/log';
import { holdsDate } from '@/domain/period';
import { inBatches, type Pace } from '@/lib/job';
import type { Folder, WritePage } from './folder';
import { decodePage, type Head, type PageRef } from './format';
import { pack } from './packing';

/** One change to a dispute's events. It writes new pages and builds the head that lists them. */
export class LogChange {
  constructor(
    private readonly folder: Folder,
    public head: Head,
    private readonly writePage: WritePage,
  ) {}

  /** Takes out the stored copy of one event, reading as few pages as it can. */
  async takeOutOne(event: NoiseEvent, purpose: 'save' | 'delete'): Promise<void> {
    const ids = this.takeOutOfHead([event]);
    if (ids.size === 0) return;
    const date = dateOf(event.startedAt);
    // An event that was never revised is new or a retry. It can't be under another date, and a
    // page that won't open must not stop it from being recorded.
    const isFresh = purpose === 'save' && event.createdAt === event.updatedAt;
    const likely = this.head.pages.filter((page) => holdsDate(page, date));
    const quotedId = JSON.stringify(event.id);

    for (const page of isFresh ? likely : new Set([...likely, ...this.head.pages])) {
      const reading = this.folder.readPage(page);
      const text = await (isFresh ? reading.catch(() => null) : reading);
      if (text?.includes(quotedId)) await this.takeOutOfPage(page, text, ids);
      if (ids.size === 0) return;
    }
  }

  async takeOutAll(events: readonly NoiseEvent[], pace: Pace): Promise<void> {
    const ids = this.takeOutOfHead(events);
    const pages = [...this.head.pages].reverse();
    for (const [index, page] of pages.entries()) {
      if (ids.size === 0) return;
      await this.takeOutOfPage(page, await this.folder.readPage(page), ids);
      await pace(index / pages.length);
    }
  }

  /** Adds to the head, and moves its oldest events to a page whenever it is full. */
  async add(events: readonly NoiseEvent[]): Promise<void> {
    const checked = events.map((event) => eventSchema.parse(event)).sort(compareEvents);
    const lists = pack(mergeInto([...this.head.events], checked));
    const latest = lists.pop() ?? [];
    let { pages } = this.head;
    for (const list of lists) pages = [...pages, await this.writePage(list)];
    this.head = { ...this.head, pages, events: latest };
  }

  addAll(events: readonly NoiseEvent[], pace: Pace): Promise<void> {
    return inBatches(events, pace, (batch) => this.add(batch));
  }

  /** Returns the ids that were not there. */
  private takeOutOfHead(events: readonly NoiseEvent[]): Set<string> {
    const ids = new Set(events.map(({ id }) => id));
    this.head = { ...this.head, events: this.head.events.filter(({ id }) => !ids.delete(id)) };
    return ids;
  }

  private async takeOutOfPage(page: PageRef, text: string | null, ids: Set<string>): Promise<void> {
    const { valid, damaged } = decodePage(text);
    const kept = valid.filter(({ id }) => !ids.delete(id));
    if (kept.length === valid.length) return;
    const rewritten = kept.length > 0 ? [await this.writePage(kept)] : [];
    this.head = {
      ...this.head,
      pages: this.head.pages.flatMap((other) => (other === page ? rewritten : other)),
      damaged: [...this.head.damaged, ...damaged],
    };
  }
}
