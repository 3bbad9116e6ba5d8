import { readTypedNumber } from '@/domain/text';

const KOREAN_HOURS = '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두'.split(' ');
const KOREAN_DIGITS = '일이삼사오육칠팔구';
const ENGLISH = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ENGLISH_LARGER: Record<string, number> = {
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
};

/** "열한" of "열한 시" and "두" of "두 시간". */
export const KOREAN_HOUR = `(?:열 ?[한두]|${KOREAN_HOURS.slice(0, 10).join('|')})`;
/** "삼십" of "삼십 분". */
export const KOREAN_MINUTE = `(?:[이삼사오]?십[${KOREAN_DIGITS}]?|오)`;
export const ENGLISH_NUMBER = `(?:(?:${Object.keys(ENGLISH_LARGER).join('|')})(?:[ -](?:${ENGLISH.slice(0, 9).join('|')}))?|${ENGLISH.join('|')})`;

/** Reads digits, or words of one of the three patterns above. */
export function numberOf(written: string): number {
  const word = written.toLowerCase();
  if (/\d/.test(word)) return readTypedNumber(word);
  if (/[a-z]/.test(word)) {
    const values = word
      .split(/[ -]/)
      .map((part) => ENGLISH_LARGER[part] ?? ENGLISH.indexOf(part) + 1);
    return values.reduce((sum, value) => sum + value);
  }
  const digit = (name: string): number => (name ? KOREAN_DIGITS.indexOf(name) + 1 : 0);
  const [tens, ones] = word.split('십');
  if (word.includes('십')) return (digit(tens) || 1) * 10 + digit(ones);
  return KOREAN_HOURS.indexOf(word.replace(' ', '')) + 1 || digit(word);
}

/** What follows a number that counts or names something, and so is no date, time or length. */
export const COUNTED = String.raw` ?(?:[호층동회번차명살세개대%]|일째|데시벨|(?:dba?|x|times|floor|loud|bangs?|thuds?|thumps?)\b)`;
/** What stands before such a number. */
export const NAMING = String.raw`(?:\b(?:flat|apt|apartment|unit|room|floor|number|no|day|night|level|x)\.? ?|#)`;
