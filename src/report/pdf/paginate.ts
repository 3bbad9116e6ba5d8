import { NO_BLOCK, stack, type Block } from './blocks';
import { join, markup, NOTHING, text, type Html } from './html';
import { BODY_HEIGHT, LINE_HEIGHT, ROW_EXTRA, type TableKind } from './styles';

/** More than this at once can exhaust a phone's print renderer. */
const PART_PAGES = 100;
/** A row of up to this many lines moves to the next page whole. */
const UNBROKEN_LINES = 8;

/** A row's lines. */
export type Row = readonly Html[];

export interface Table {
  kind: TableKind;
  /** Comes once on a page, above the first table of this kind. */
  header: Block;
  /** Comes above this table's first row on each page. */
  title?: (continued: boolean) => Block;
  rows: readonly Row[];
}

export type Page = Html[];
/** The pages of one file. */
export type Part = Page[];

const rowHtml = (lines: Row): Html => markup`<p>${join(lines, '\n')}</p>`;

const tableHtml = (kind: TableKind, content: readonly Html[]): Html =>
  content.length > 0 ? markup`<div class="${text(kind)}">${content}</div>` : NOTHING;

/** Rows that stay together on one page. */
export const rowsBlock = (kind: TableKind, rows: readonly Row[]): Block => ({
  html: tableHtml(kind, rows.map(rowHtml)),
  height: rows.length * ROW_EXTRA + rows.flat().length * LINE_HEIGHT,
});

/** The table's share of the current page and of each page after it, and the room left. */
function flow(
  table: Table,
  startRoom: number,
  hasHeader: boolean,
): { shares: Html[]; room: number } {
  const shares: Html[][] = [[]];
  let room = startRoom;
  let continued = false;
  const titleNow = (): Block => table.title?.(continued) ?? NO_BLOCK;
  // Placed only with a row, so it is never stranded at a page's foot.
  let above = hasHeader ? titleNow() : stack(table.header, titleNow());

  for (let lines of table.rows) {
    while (lines.length > 0) {
      const taken = ROW_EXTRA + above.height;
      const fitting = Math.min(lines.length, Math.floor((room - taken) / LINE_HEIGHT));
      if (fitting < Math.min(lines.length, UNBROKEN_LINES)) {
        shares.push([]);
        room = BODY_HEIGHT;
        above = stack(table.header, titleNow());
        continue;
      }
      shares[shares.length - 1].push(above.html, rowHtml(lines.slice(0, fitting)));
      room -= taken + fitting * LINE_HEIGHT;
      lines = lines.slice(fitting);
      above = NO_BLOCK;
      continued = true;
    }
  }
  return { shares: shares.map((share) => tableHtml(table.kind, share)), room };
}

/**
 * Lays pages out in code. Left to itself, WebKit repeats no footer and loses rows at page
 * margins.
 */
export class Paginator {
  readonly parts: Part[] = [[[]]];
  private room = BODY_HEIGHT;
  /** The kind of table that ends the current page, if one does. */
  private lastKind?: TableKind;

  addBlock({ html, height }: Block): void {
    if (height > this.room) this.turnPage();
    this.put(html);
    this.room -= height;
    this.lastKind = undefined;
  }

  /** Whatever comes next starts a new page. */
  closePage(): void {
    this.room = 0;
  }

  addTable(table: Table): void {
    let placed = flow(table, this.room, this.lastKind === table.kind);
    if (this.part.length + placed.shares.length - 1 > PART_PAGES) {
      const alone = flow(table, BODY_HEIGHT, false);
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
    this.lastKind = table.kind;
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
