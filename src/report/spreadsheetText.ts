const LIKE_FORMULA = /^[=+\-@＝＋－＠]/;
/** What a spreadsheet would turn into a number, date, time or truth value: "0101", "3/4". */
const LIKE_VALUE = /^(?=.*\d)([\d\s.,:/%$₩()e+년월일시분초-]|오전|오후|[ap]m)+$|^(true|false)$/i;

/** A cell that a spreadsheet keeps as the text that was typed. */
export const asText = (memo: string): string =>
  LIKE_FORMULA.test(memo) || LIKE_VALUE.test(memo) ? `'${memo}` : memo;
