import type { Block } from './blocks';
import { join, markup, NOTHING, text, type Html } from './html';
import type { Row } from './paginate';
import {
  CELL_PADDING,
  COLUMNS_GAP,
  COLUMNS_HEIGHT,
  CONTENT_WIDTH,
  TAB,
  type TableKind,
} from './styles';

/** The width that a row has left after that many cells. */
export const widthAfter = (kind: TableKind, cells: number): number =>
  CONTENT_WIDTH - 2 * CELL_PADDING - cells * TAB[kind];

/** Sets cells, each of some lines, on tab stops. */
export function sideBySide(cells: readonly (readonly Html[])[]): Row {
  const length = Math.max(...cells.map((lines) => lines.length));
  return Array.from({ length }, (_, line) =>
    join(
      cells.map((lines) => lines[line] ?? NOTHING),
      '\t',
    ),
  );
}

/** A name may have a second line. */
export function columnNames(names: readonly string[]): Block {
  const lines = sideBySide(names.map((name) => name.split('\n').map(text)));
  return { html: markup`<h4>${join(lines, '\n')}</h4>`, height: COLUMNS_GAP + COLUMNS_HEIGHT };
}
