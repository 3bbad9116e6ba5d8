import { chatDayOf, isWrittenByApp, isBareStamp, messageOf } from './chat';
import { columnOf, rowFields, type Column } from './columns';
import { LONGEST_ENTRY, type Entry, type Fields } from './entry';
import { isBlank, plainText, withoutBullet } from './plainText';
import { cellsAt, quotingDelimiterOf, tableOf, tellsWhen, type Table } from './table';

interface Found {
  fields: Fields;
  lineCount: number;
}

function nextFilled(lines: readonly string[], index: number): number {
  let next = index + 1;
  while (lines[next]?.trim() === '') next++;
  return next;
}

/** A note written as a form: "날짜: …", "시간: …" and "내용: …", a line each. */
function labelledAt(lines: readonly string[], index: number): Found | undefined {
  const columns: Column[] = [];
  const cells: string[] = [];
  let lineCount = 0;
  for (let next = index; next < lines.length; next = nextFilled(lines, next)) {
    const [, label, value] = /^([^\d:：]{1,30})[:：](.*)$/.exec(lines[next]) ?? [];
    const column = label ? columnOf(withoutBullet(label)) : undefined;
    if (!column?.role || columns.some(({ role }) => role === column.role)) break;
    if (next === index ? !tellsWhen(column) : column.role === 'date' && columns.length > 1) break;
    columns.push(column);
    cells.push(value);
    lineCount = next - index + 1;
  }
  const fields = lineCount > 0 ? rowFields(columns, cells) : undefined;
  return fields && { fields, lineCount };
}

function rowAt(lines: readonly string[], index: number, table?: Table): Found | undefined {
  const delimiter = table?.delimiter ?? quotingDelimiterOf(lines[index]);
  if (!delimiter || !lines[index].includes(delimiter)) return undefined;
  const { cells, lineCount } = cellsAt(lines, index, delimiter);
  const fields = table && rowFields(table.columns, cells);
  return { fields: fields ?? { body: plainText(cells.join('\t')) }, lineCount };
}

/** Cuts pasted text into its lines, table rows and chat messages. One paste may mix them. */
export function* splitEntries(pasted: readonly string[]): Generator<Entry> {
  const lines = pasted.map((text) => text.slice(0, LONGEST_ENTRY));
  let table: Table | undefined;
  let chatDay: string | undefined;

  function entryAt(index: number): Partial<Found> & Pick<Entry, 'kind'> {
    const plain = plainText(lines[index]);
    const body = withoutBullet(plain);
    chatDay = chatDayOf(plain) ?? chatDay;
    const message = messageOf(body, chatDay);
    if (message) return { kind: 'message', fields: message };

    const beginsChatDay =
      isBareStamp(body) && messageOf(plainText(lines[nextFilled(lines, index)] ?? ''));
    if (isBlank(body) || isWrittenByApp(body) || beginsChatDay) return { kind: 'blank' };

    const header = tableOf(lines[index]);
    table = header ?? table;
    if (header) return { kind: 'header' };

    const row = labelledAt(lines, index) ?? rowAt(lines, index, table);
    return row
      ? { kind: 'row', ...row }
      : { kind: 'line', fields: { body, isListed: body !== plain } };
  }

  for (let index = 0; index < lines.length;) {
    const { kind, fields = { body: '' }, lineCount = 1 } = entryAt(index);
    const lastLine = index + lineCount;
    const text = pasted.slice(index, lastLine).join('\n');
    yield { ...fields, kind, line: index + 1, lastLine, text };
    index = lastLine;
  }
}
