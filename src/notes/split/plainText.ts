import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { dateOf, exactClockOf, toTimestamp } from '@/domain/localTime';
import { withPlainDigits } from '@/domain/text';

// A space before "-05:00" would make it the end of a range, so an offset needs the "T" or a plus.
const ZONED_TIME =
  /\d{4}-\d\d-\d\d(?:T[\d:.]{5,15}[+-]\d\d:?\d\d|[T ][\d:.]{5,15} ?(?:\+\d\d:?\d\d|Z|UTC|GMT))\b/gi;
const BULLET = /^(?:[\s*#>+·•‣※ㆍ\u2190-\u21ff\u2460-\u27bf\ufe0f-]|\[[ xv]?\]|[ㄴㅇ] )+/i;
/** "1. " and "(1) ", but not the month of "11. 3. 23:10". */
const LIST_NUMBER =
  /^(?:\(?\d{1,4}\) ?|[가나다라마바사아자차카타파하][.)] |\d{1,3}\.\s(?!\d{1,2}(?:\.(?!\d)| ?\(|$| [\d오밤새아낮저])))/;

function inPhoneZone(written: string): string {
  const iso = written.toUpperCase().replace(/UTC|GMT/, 'Z');
  const moment = parseISO(iso.replace(/ (?=[+Z])/, ''));
  if (!isValid(moment)) return written;
  const at = toTimestamp(moment);
  return `${dateOf(at)} ${exactClockOf(at)}`;
}

/** One spelling for digits, spaces, dashes and tildes. NFKC on all of it would break "ㅠㅠ". */
export function plainText(text: string): string {
  return withPlainDigits(text.normalize('NFC'))
    .replace(/[！-～]+/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/[∼〜]/g, '~')
    .replace(/[\s\0-\x1f\ue000-\uf8ff]{2,}|[^\S ]|[\0-\x1f\ue000-\uf8ff]/g, (gap) =>
      gap.includes('\t') ? '\t' : ' ',
    )
    .replace(ZONED_TIME, inPhoneZone)
    .trim();
}

export const withoutBullet = (plain: string): string =>
  plain.replace(BULLET, '').replace(LIST_NUMBER, '');

/** An empty row, a rule, or the line under a Markdown table's header. */
export const isBlank = (plain: string): boolean => /^[\s,;|:"=_*~.#`─━-]*$/.test(plain);
