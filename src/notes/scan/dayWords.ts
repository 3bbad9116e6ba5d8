import { DATE, findAll, form, pattern, type Span } from './spans';

const NAMES = ['월mon', '화tue', '수wed', '목thu', '금fri', '토sat', '일sun'];
export const WEEKDAY = String.raw`(?:[월화수목금토일](?:요일|욜)|(?<![가-힣\d])[월화수목금토일](?![가-힣])|\b(?:mon|tues?|wed(?:s|nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\b)`;

export interface WrittenWeekday extends Span {
  /** Monday is 0. */
  weekday: number;
  /** It is part of the date, and not of the memo. */
  isBesideDate: boolean;
}

const AFTER_DATE = pattern`(?:^|${DATE})[\s,([/-]*$`;
const BEFORE_DATE = pattern`^[\s,.)\]]*(?:the )?${DATE}`;

const WEEKDAY_FORM = form(pattern`(${WEEKDAY})`, ({ groups: [name = ''], before, after }) => {
  const isBesideDate = AFTER_DATE.test(before) || BEFORE_DATE.test(after);
  // Elsewhere, "sat", "수" and "일" are ordinary words.
  if (!isBesideDate && !/요일|욜|day/i.test(name) && !before.endsWith('(')) return undefined;
  const stem = name.toLowerCase().slice(0, /^[a-z]/i.test(name) ? 3 : 1);
  return { weekday: NAMES.findIndex((names) => names.includes(stem)), isBesideDate };
});

/** In text whose dates are overwritten. */
export const findWeekdays = (text: string): WrittenWeekday[] => findAll(text, [WEEKDAY_FORM], DATE);

const NOT_COMPARED = '(?! ?(?:보다|처럼|만큼|같|[와과랑]|이랑|에 이어))';
const RELATIVE_DAYS = [
  [
    pattern`지난 ?[주달]|저번|엊그제|며칠 ?전|(?:\d ?일|이틀|사흘|일주일) ?[전후뒤]|\blast (?:week|month)|\b(?:days?|nights?|weeks?) (?:ago|later|before)
    |째 ?날|\d ?일 ?차|\b(?:day|night) \d`,
    'unknown',
  ],
  [pattern`그저께|그제(?![야서])`, -2],
  [
    pattern`(?:어제|어젯밤?(?!밤)|어저께|전날|간밤|지난 ?밤)${NOT_COMPARED}|(?<!(?:like|than|as) )\b(?:yesterday|last night)`,
    -1,
  ],
  [pattern`다음 ?날|담날|익일|이튿날|\b(?:next|following) (?:day|morning|night|evening)`, 1],
  [pattern`오늘|금일|\b(?:today|tonight|this (?:morning|afternoon|evening))`, 0],
] as const;

/** Days from the date that the line stands under. */
export type RelativeDay = (typeof RELATIVE_DAYS)[number][1];

export const relativeDayOf = (text: string): RelativeDay | undefined =>
  RELATIVE_DAYS.find(([words]) => words.test(text))?.[1];
