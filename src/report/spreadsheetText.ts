/** A word joiner. It has no width, and no spreadsheet reads past it for a formula or a value. */
const TEXT_MARK = '\u2060';

/** Apart from true and false, every formula and value has a digit or begins with a sign. */
const PLAIN_WORDS = /^(?!(?:true|false|참|거짓)$)\p{L}\P{N}*$/iu;

/** A cell that a spreadsheet keeps as the text that was typed. */
export const asText = (memo: string): string =>
  memo === '' || PLAIN_WORDS.test(memo) ? memo : TEXT_MARK + memo;

export const withoutTextMark = (cell: string): string =>
  cell.startsWith(TEXT_MARK) ? cell.slice(TEXT_MARK.length) : cell;
