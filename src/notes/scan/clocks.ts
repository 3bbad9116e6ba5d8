import { ANY_UNIT, HALF } from './lengths';
import { COUNTED, KOREAN_HOUR, KOREAN_MINUTE, NAMING, numberOf } from './numbers';
import {
  CLOCK,
  DATE,
  findAll,
  form,
  overwrite,
  pattern,
  textAfter,
  textBefore,
  type Span,
} from './spans';

const PARTS_OF_DAY = {
  am: /^(?:오전|새벽|아침|morning|a\.?m?\.?)$/i,
  pm: /^(?:오후|afternoon|p\.?m?\.?)$/i,
  day: /^(?:낮|점심|noon|midday)$/i,
  evening: /^(?:저녁|evening)$/i,
  night: /^(?:밤|심야|야간|자정|(?:to|mid)?night)$/i,
} as const;
export type PartOfDay = keyof typeof PARTS_OF_DAY;

export const partOfDayOf = (word: string): PartOfDay | undefined =>
  (Object.keys(PARTS_OF_DAY) as PartOfDay[]).find((part) => PARTS_OF_DAY[part].test(word));

interface Figures {
  hour: number;
  /** Below zero for "10분 전" and "quarter to". */
  minute: number;
  second: number;
  part?: PartOfDay;
  /** "09:30" and "10:30:00" come from a 24-hour clock, "10:30" may, and "10시" is as spoken. */
  style: 'padded' | 'digital' | 'spoken';
  /** The seconds at its end that may be a length instead, as in "11시 20분 정도". */
  tailSec?: number;
}
export type Clock = Figures & Span;

function figuresOf(
  style: Figures['style'],
  hour: string = '',
  minute: string = '0',
  second: string = '0',
): Figures {
  return {
    hour: numberOf(hour),
    minute: numberOf(minute),
    second: Number(second),
    style: hour.startsWith('0') ? 'padded' : style,
  };
}

const FRESH = String.raw`(?<!\d|\d[.:])`;
const NO_UNIT = String.raw`(?!\d|[.:]\d|${ANY_UNIT}|${COUNTED})`;
export const TO = String.raw`(?:[-~]+>?|→|\bto\b|['’]?\btill?\b|\buntil\b|\bthr(?:u|ough)\b)`;
/** What makes "20분" a length or a pause, and not the minutes of the hour before it. */
const NOT_LASTING = '(?!간(?![헐신간])| 간(?![가-힣])| ?(?:간격|동안|째|마다|씩|지속))';

const AFTER_AT = pattern`(?:\b(?:at|around|from|since)|@) ?$`;
const AFTER_DATE = pattern`(?:^|${DATE}|\bfrom|\bbetween)[\s,:)-]*$`;
const BEFORE_RANGE_END = pattern`^(?:(?! -) ?${TO}|( - )| and) ?(?:[가-힣]{1,2} ?)?${CLOCK}`;
const BESIDE_DASH = pattern`${TO} ?$|^ ?${TO}`;
const AFTER_NAMING = pattern`${NAMING}$`;

const FORMS = [
  // 23:10, 23:10:05
  form(
    pattern`(?<!\d|\d:)(\d{1,2})(?::| : )(\d\d)(?::(\d\d)(?:\.\d+)?)?(?!:?\d)(?:분${NOT_LASTING}|시(?![끄작간])| ?(?:hrs|h)\b)?`,
    ({ groups: [hour, minute, second] }) =>
      figuresOf(second && hour?.length === 2 ? 'padded' : 'digital', hour, minute, second),
  ),
  // 23시 10분, 열한 시 반, 11시 10분 전
  form(
    pattern`(${FRESH}\d{1,2}|(?<![가-힣](?<![밤벽침녁낮전후]))${KOREAN_HOUR}(?! ?시(?:도|적|름| ?바삐))) ?시(?![끄작간])
      (?: ?(${HALF})| ?(\d{1,2}|${KOREAN_MINUTE}) ?분${NOT_LASTING}(?: ?(\d{1,2}) ?초${NOT_LASTING}| ?(전)(?=[에쯤부]|[^가-힣]|$))?
      | ?(\d\d)(?![-~]\d)${NO_UNIT}| ?정각)?`,
    ({ groups: [hour, half, minute, second, isBefore, bare], after }): Figures => {
      const figures = figuresOf('spoken', hour, half ? '30' : (minute ?? bare), second);
      if (isBefore) return { ...figures, minute: -figures.minute };
      const mayLast = minute && /^ ?(?:정도|가량|넘게|이상|가까이|내내|계속)/.test(after);
      return { ...figures, tailSec: mayLast && !second ? figures.minute * 60 : figures.second };
    },
  ),
  // half past 11, quarter to 12
  form(
    pattern`\b(?:(half) past|(?:a )?quarter (?:past|after|(to))) (\d{1,2})${NO_UNIT}`,
    ({ groups: [half, isBefore, hour] }): Figures => ({
      ...figuresOf('spoken', hour),
      minute: half ? 30 : isBefore ? -15 : 15,
    }),
  ),
  // 11pm, 11.30 p.m., 1130pm, 11 o'clock
  form(
    pattern`${FRESH}(\d{1,2})(?:\.?(\d\d))?
      (?: ?o['’]?clock|-?ish${NO_UNIT}|(?= ?(?:[ap]\.?m\b|noon|midnight|at night|in the (?:morning|afternoon|evening))))`,
    ({ groups: [hour, minute] }) => figuresOf('spoken', hour, minute),
  ),
  // 23.10 and 23h10, where they stand as a time does
  form(
    pattern`${FRESH}(\d{1,2})[.h](\d\d)${NO_UNIT}`,
    ({ groups: [hour, minute], before, after }) => {
      const isInRange = /\d[.h]\d\d ?[-~] ?$/.test(before) || BESIDE_DASH.test(after.slice(0, 4));
      const isTime = AFTER_DATE.test(before) || AFTER_AT.test(before) || isInRange;
      return isTime ? figuresOf('digital', hour, minute) : undefined;
    },
  ),
  // The 11 of "at 11" and of "11-12pm"
  form(pattern`${FRESH}(\d{1,2})${NO_UNIT}(?![a-z가-힣/])`, ({ groups: [hour], before, after }) => {
    // "20 to 11" may be twenty minutes before the hour.
    const mayBeMinutes = Number(hour) % 5 === 0 && /^ to /i.test(after);
    const range = AFTER_NAMING.test(before) || mayBeMinutes ? null : BEFORE_RANGE_END.exec(after);
    const beginsRange = range && (!range[1] || AFTER_DATE.test(before));
    return beginsRange || AFTER_AT.test(before) ? figuresOf('spoken', hour) : undefined;
  }),
  // 자정, noon. "After midnight" is no time.
  form(
    pattern`(?<!${CLOCK} ?|(?:after|past|before|gone) )(?:(자정|\bmidnight)|정오|\b(?:noon|midday)\b)
      (?! ?${CLOCK}|[이을]? ?(?:넘|지나|이후|직[전후]|전(?![가-힣])|전에))`,
    ({ groups: [midnight] }): Figures => ({
      ...figuresOf('spoken', '12'),
      part: midnight ? 'night' : 'day',
    }),
  ),
];

const PART_AFTER = pattern`^(?:-?ish)?(?:\s?\(?([ap]\.?m\b\.?)\)?|([ap])\b| ?(noon|midnight)| at (night)| in the (morning|afternoon|evening|night)|\s?\(?(오전|오후)\)?(?![가-힣]| ?${CLOCK}))`;
const PART_BEFORE = pattern`(?:늦은 ?|이른 ?|초|한)?(오전|오후|새벽|아침|낮|점심|저녁|밤|심야|야간|자정|\b[ap]m)(?:중|녘| ?늦게| ?일찍| ?넘어서?)?(?:에도?|엔)?\s?(?:약 |한 )?$`;
const WORD_BEFORE = pattern`\b(morning|afternoon|evening|night|tonight)[\s,:-]*(?:at |around |about )?$`;

/** The clock with the word for its half of the day. */
function withPart(clock: Clock, text: string): Clock {
  if (clock.part) return clock;
  const [suffix, ...words] = PART_AFTER.exec(textAfter(text, clock)) ?? [];
  if (suffix)
    return { ...clock, part: partOfDayOf(words.join('')), end: clock.end + suffix.length };

  const before = textBefore(text, clock);
  const prefix = PART_BEFORE.exec(before);
  const word = prefix ?? WORD_BEFORE.exec(before);
  // "어젯밤" and "last night" also tell the date, so they are left to be read for that.
  const isOwnWord = prefix && !/(?:[가-힣]|지난 )$/.test(before.slice(0, prefix.index));
  const start = clock.start - (isOwnWord ? prefix[0].length : 0);
  return word ? { ...clock, part: partOfDayOf(word[1]), start } : clock;
}

/** In text whose dates are overwritten. */
export function findClocks(text: string): Clock[] {
  const clocks = findAll(text, FORMS, CLOCK);
  let left = overwrite(text, clocks, CLOCK);
  return clocks.map((figures) => {
    const clock = withPart(figures, left);
    left = overwrite(left, [clock], CLOCK);
    return clock;
  });
}
