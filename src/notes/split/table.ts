import Papa from 'papaparse';
import { columnOf, type Column } from './columns';
import { LONGEST_ENTRY } from './entry';

const DELIMITERS = ['\t', '|', ';', ','];
const LONGEST_HEADER = 500;

export interface Table {
  delimiter: string;
  columns: Column[];
}

export const tellsWhen = ({ role }: Column): boolean => role === 'date' || role === 'time';

/** The cells of the row that begins at a line, and how many lines its quoted cells take. */
export function cellsAt(
  lines: readonly string[],
  index: number,
  delimiter: string,
): { cells: string[]; lineCount: number } {
  let row = lines[index];
  const last = row.includes('"') ? lines.length : index;
  for (let next = index + 1; next <= last; row += `\n${lines[next++]}`) {
    if (row.length > LONGEST_ENTRY) break;
    if (!lines[next - 1].includes('"')) continue;
    const { data, errors } = Papa.parse<string[]>(row, { delimiter, newline: '\n' });
    if (errors.length === 0) return { cells: data[0], lineCount: next - index };
    if (errors.some(({ code }) => code !== 'MissingQuotes')) break;
  }
  // A quote that never closes is part of the text, and must not swallow the rows below it.
  return { cells: lines[index].split(delimiter), lineCount: 1 };
}

/** The table that this line is the header of, if it is one. */
export function tableOf(line: string): Table | undefined {
  if (line.length > LONGEST_HEADER || /\d\d/.test(line)) return undefined;
  for (const delimiter of DELIMITERS.filter((mark) => line.includes(mark))) {
    const columns = cellsAt([line], 0, delimiter).cells.map(columnOf);
    if (!columns.some(tellsWhen)) continue;
    if (columns.filter(({ heading, role }) => heading && role).length < 2) continue;
    // Beside a start time, "시간" and "Time" say how long.
    const times = columns.filter(({ role }) => role === 'time');
    const vague = times.findLast(({ heading }) => /^(?:시간|time)$/i.test(heading));
    if (vague && times.length > 1) vague.role = 'length';
    return { delimiter, columns };
  }
  return undefined;
}

/** The delimiter of a row with quoted cells and no header. */
export const quotingDelimiterOf = (line: string): string | undefined =>
  DELIMITERS.find((mark) => line.includes(`${mark}"`));
