import { ENGLISH_NUMBER, KOREAN_HOUR, KOREAN_MINUTE, numberOf } from './numbers';
import { findAll, form, LENGTH, pattern, type Match, type Span } from './spans';

interface Length {
  /** More than one for "20~30분". */
  seconds: number[];
  /** As in "20분간", "20분째", "20분 전", "20분 뒤" and "20분마다". */
  sense: 'lasted' | 'soFar' | 'ago' | 'later' | 'pause';
  /** It may be something else, like "80s music" and "at 1m". */
  isLoose?: boolean;
}
export type WrittenLength = Length & Span;

const SECONDS_IN = { hours: 3600, minutes: 60, seconds: 1 } as const;
const HOURS = '(?:시간|(?:hours?|hrs?|h)(?![a-z]))';
const MINUTES = '(?:분(?![명노위들])|(?:minutes?|mins?|m)(?![a-z]))';
const SECONDS = '(?:초(?![인등반])|(?:seconds?|secs?|s)(?![a-z]))';
export const ANY_UNIT = ` ?(?:${HOURS}|${MINUTES}|${SECONDS})`;
/** 반 also begins 반복 and 반려견. */
export const HALF = '반(?![복려대드응말상주지장찬사항])';

const FIGURE = String.raw`\d{1,6}(?:[.,]\d{1,3})?|\.\d{1,2}`;
const FRESH = String.raw`(?<!\d|\d[.:/])`;
const amount = (korean: string): string =>
  String.raw`(${FIGURE}|\b${ENGLISH_NUMBER}(?=[ -])|\ban?(?= (?:hour|min))|(?:(?<![가-힣])|(?<=시간))${korean})(?:여 ?|-?ish |\+ ?|[ -])?`;
const AND = '(?:,? (?:and )?)?';

const AGO = /^ ?(?:쯤 |정도 )?(?:전(?![가-힣])|전[에쯤]|ago\b|earlier\b)/i;
const SO_FAR_AFTER = /^ ?(?:째|(?:쯤 |정도 )?전부터|now\b|so far|already|and counting)/i;
const SO_FAR_BEFORE = /\b(?:last|past) $|\bbeen\b/i;
const LATER_AFTER = /^ ?(?:쯤 |정도 )?(?:만에|이?후|뒤(?!꿈)|있다|지나|later\b)/i;
const LATER_BEFORE = /\b(?:after|within|in) $/i;
const PAUSE_AFTER =
  /^ ?(?:쯤 |정도 )?(?:간격|마다|주기|단위|쉬|에 ?(?:한|\d+) ?번|(?:apart|intervals?|break|gap|pause)\b)/i;
const PAUSE_BEFORE = /(?:\b(?:every|each)|매) $/i;

function senseOf({ before, after }: Match): Length['sense'] {
  if (PAUSE_AFTER.test(after) || PAUSE_BEFORE.test(before)) return 'pause';
  if (LATER_AFTER.test(after) || LATER_BEFORE.test(before)) return 'later';
  if (SO_FAR_AFTER.test(after) || SO_FAR_BEFORE.test(before)) return 'soFar';
  return AGO.test(after) ? 'ago' : 'lasted';
}

const IS_HOURS = pattern`^ ?${HOURS}`;
const IS_MINUTES = pattern`^ ?${MINUTES}`;
const unitOf = (written: string = ''): number =>
  SECONDS_IN[IS_HOURS.test(written) ? 'hours' : IS_MINUTES.test(written) ? 'minutes' : 'seconds'];
const valueOf = (written?: string): number =>
  written === undefined ? 0 : /^an?$/i.test(written) ? 1 : numberOf(written);
const lengthOf = (match: Match, ...seconds: number[]): Length => ({
  seconds: seconds.map(Math.round),
  sense: senseOf(match),
  isLoose: /^ (?:or (?!so)|away|from)/i.test(match.after) || /\b(?:at|or|to) $/i.test(match.before),
});

const ROUGHLY: Record<string, number[]> = {
  한두: [1, 2],
  두세: [2, 3],
  두어: [2, 3],
  서너: [3, 4],
  couple: [2, 3],
  few: [3, 5],
  몇: [3, 5],
};

const FORMS = [
  // 20~30분, 1 to 2 hours
  form(pattern`${FRESH}(${FIGURE}) ?(?:[-~]|to|or|에서) ?(${FIGURE})(${ANY_UNIT})`, (match) => {
    const [low, high, unit] = match.groups;
    return lengthOf(match, valueOf(low) * unitOf(unit), valueOf(high) * unitOf(unit));
  }),
  // 1.200 s, where the point may group thousands
  form(pattern`${FRESH}([1-9]\d?\.\d{3})(${ANY_UNIT})`, (match) => {
    const seconds = valueOf(match.groups[0]) * unitOf(match.groups[1]);
    return lengthOf(match, seconds * 1000, seconds);
  }),
  // 두세 시간, a few minutes
  form(pattern`(?:\ba )?(${Object.keys(ROUGHLY).join('|')})(?: of)?(?!s)(${ANY_UNIT})`, (match) => {
    const [word = '', unit] = match.groups;
    const seconds = ROUGHLY[word.toLowerCase()].map((count) => count * unitOf(unit));
    return { ...lengthOf(match, ...seconds), isLoose: true };
  }),
  // half an hour, 1 1/2 hours, two and a half hours, 반 시간
  form(
    pattern`${FRESH}(?:(\d|\b${ENGLISH_NUMBER}) ?(?:and )?)?(?:\ba )?(?:(half|1/2|½|반)|(three quarters|3/4|¾)|quarter|1/4|¼)(?: of)?(?: an)?[ -]?(${HOURS}|(?:a )?minutes?)`,
    (match) => {
      const [whole, half, most, unit = ''] = match.groups;
      const count = valueOf(whole) + (half ? 0.5 : most ? 0.75 : 0.25);
      return lengthOf(match, count * unitOf(unit.replace(/^a /i, '')));
    },
  ),
  // 1시간 반, 1 h 20 min 5 s, 1h30
  form(
    pattern`${FRESH}${amount(KOREAN_HOUR)}${HOURS}( ?${HALF}| and a half)?
      (?:${AND}${amount(KOREAN_MINUTE)}${MINUTES}|(?<=[a-z]) ?([0-5]\d)(?![\d:]| ?[a-z]))?
      (?:${AND}(${FIGURE}) ?${SECONDS})?`,
    (match) => {
      const [hours, half, minutes, bare, seconds] = match.groups;
      const inMinutes = valueOf(hours) * 60 + (half ? 30 : 0) + valueOf(minutes ?? bare);
      return lengthOf(match, inMinutes * 60 + valueOf(seconds));
    },
  ),
  // 20분, 1분 30초, twenty minutes
  form(
    pattern`${FRESH}${amount(KOREAN_MINUTE)}${MINUTES}( ?${HALF}| and a half)?(?:${AND}(${FIGURE}) ?${SECONDS})?`,
    (match) => {
      const [minutes, half, seconds] = match.groups;
      return lengthOf(match, valueOf(minutes) * 60 + (half ? 30 : 0) + valueOf(seconds));
    },
  ),
  // 30초, 45 s
  form(pattern`${FRESH}(?=([5-9]0s\b)?)${amount(KOREAN_MINUTE)}${SECONDS}`, (match) => {
    const [decade, seconds] = match.groups;
    return { ...lengthOf(match, valueOf(seconds)), isLoose: Boolean(decade) };
  }),
];

const HAS_UNIT = pattern`시간|[분초]|hour|min|sec|[\d½¼¾+][ -]?[hms]`;

/** In text whose dates and times are overwritten. */
export const findLengths = (text: string): WrittenLength[] =>
  HAS_UNIT.test(text) ? findAll(text, FORMS, LENGTH) : [];
