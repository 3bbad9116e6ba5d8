/** A stretch of a line, from `start` up to `end`. */
export interface Span {
  start: number;
  end: number;
}

// What has been read is overwritten with one of these, so that no digit is read twice and later
// patterns can see what they stand beside. `plainText` keeps them out of the text.
export const DATE = '\ue000';
export const CLOCK = '\ue001';
export const LENGTH = '\ue002';

/** Enough to hold the words that can belong to a date, time or length. */
const NEARBY = 40;

/** A match, with the text close on either side of it. */
export interface Match {
  groups: (string | undefined)[];
  before: string;
  after: string;
}

/** A way to write something, and how to read it. Undefined passes a match over. */
export type Form<T> = readonly [pattern: RegExp, read: (match: Match) => T | undefined];

/** Builds a pattern that ignores case. Line breaks and their indents are left out. */
export const pattern = (parts: TemplateStringsArray, ...values: string[]): RegExp =>
  new RegExp(String.raw(parts, ...values).replace(/\n */g, ''), 'i');

export const form = <T>({ source }: RegExp, read: Form<T>[1]): Form<T> => [
  new RegExp(source, 'gi'),
  read,
];

export const textBefore = (text: string, { start }: Span): string =>
  text.slice(Math.max(0, start - NEARBY), start);
export const textAfter = (text: string, { end }: Span): string => text.slice(end, end + NEARBY);

const inOrder = <T extends Span>(spans: readonly T[]): T[] =>
  [...spans].sort((a, b) => a.start - b.start);

export function overwrite(text: string, spans: readonly Span[], mark: string): string {
  let result = '';
  for (const { start, end } of inOrder(spans)) {
    result += text.slice(result.length, start);
    result = result.padEnd(end, mark);
  }
  return result + text.slice(result.length);
}

/** All that the forms find, from left to right. An earlier form takes its text from later ones. */
export function findAll<T>(text: string, forms: readonly Form<T>[], mark: string): (T & Span)[] {
  const found: (T & Span)[] = [];
  let left = text;
  for (const [search, read] of forms) {
    const count = found.length;
    for (let match = search.exec(left); match; match = search.exec(left)) {
      const span = { start: match.index, end: search.lastIndex };
      const value = read({
        groups: match.slice(1),
        before: textBefore(left, span),
        after: textAfter(left, span),
      });
      if (value) found.push({ ...value, ...span });
    }
    if (found.length > count) left = overwrite(text, found, mark);
  }
  return inOrder(found);
}
