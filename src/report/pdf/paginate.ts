import { join, markup, NOTHING, text, type Html } from './html';
import {
  BODY_HEIGHT,
  COLUMNS_HEIGHT,
  LINE_HEIGHT,
  ROW_EXTRA,
  TITLE_HEIGHT,
  type TabStops,
} from './sheet';

/** More than this at once can exhaust a phone's print renderer. */
const PART_PAGES = 100;
/** A row of up to this many lines moves to the next page whole. */
const UNBROKEN_LINES = 8;

export interface Block {
  html: Html;
  height: number;
}

/** A row's lines. */
export type Row = readonly Html[];

export interface Table {
  stops: TabStops;
  heading: (continued: boolean) => Html;
  /** It goes on from the table before, and needs a heading only on a new page. */
  runsOn?: boolean;
  rows: readonly Row[];
}

export type Page = Html[];
/** The pages of one file. */
export type Part = Page[];

/** The table's share of the current page and of each page after it, and the room left. */
function flow(table: Table, startRoom: number): { shares: Html[]; room: number } {
  const shares: Html[][] = [[]];
  let room = startRoom;
  let continued = Boolean(table.runsOn);
  let needsHeading = !table.runsOn || room === BODY_HEIGHT;

  for (let lines of table.rows) {
    while (lines.length > 0) {
      // A heading is placed only with a row, so it is never stranded at a page's foot.
      const taken = ROW_EXTRA + (needsHeading ? TITLE_HEIGHT + COLUMNS_HEIGHT : 0);
      const fitting = Math.min(lines.length, Math.floor((room - taken) / LINE_HEIGHT));
      if (fitting < Math.min(lines.length, UNBROKEN_LINES)) {
        shares.push([]);
        room = BODY_HEIGHT;
        needsHeading = true;
        continue;
      }
      const share = shares[shares.length - 1];
      if (needsHeading) share.push(table.heading(continued));
      share.push(markup`<p>${join(lines.slice(0, fitting), '\n')}</p>`);
      room -= taken + fitting * LINE_HEIGHT;
      lines = lines.slice(fitting);
      needsHeading = false;
      continued = true;
    }
  }
  const wrap = (share: Html[]): Html =>
    share.length > 0 ? markup`<div class="${text(table.stops)}">${share}</div>` : NOTHING;
  return { shares: shares.map(wrap), room };
}

/**
 * Lays pages out in code. Left to itself, WebKit repeats no footer and loses rows at page
 * margins.
 */
export class Paginator {
  readonly parts: Part[] = [[[]]];
  private room = BODY_HEIGHT;

  addBlock({ html, height }: Block): void {
    if (height > this.room) this.turnPage();
    this.put(html);
    this.room -= height;
  }

  /** Whatever comes next starts a new page. */
  closePage(): void {
    this.room = 0;
  }

  addTable(table: Table): void {
    let placed = flow(table, this.room);
    if (this.part.length + placed.shares.length - 1 > PART_PAGES) {
      const alone = flow(table, BODY_HEIGHT);
      // A date is split between files only when it fills more than a file by itself.
      if (alone.shares.length <= PART_PAGES) {
        this.parts.push([[]]);
        placed = alone;
      }
    }
    placed.shares.forEach((share, index) => {
      if (index > 0) this.turnPage();
      this.put(share);
    });
    this.room = placed.room;
  }

  private get part(): Part {
    return this.parts[this.parts.length - 1];
  }

  private put(html: Html): void {
    this.part[this.part.length - 1].push(html);
  }

  private turnPage(): void {
    if (this.part.length === PART_PAGES) this.parts.push([]);
    this.part.push([]);
    this.room = BODY_HEIGHT;
  }
}
