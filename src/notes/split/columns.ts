import { NOISE_TYPES, ROOMS } from '@/domain/event';
import { withPlainDigits } from '@/domain/text';
import { terms as english } from '@/i18n/en/terms';
import { terms as korean } from '@/i18n/ko/terms';
import { withoutTextMark } from '@/report/spreadsheetText';
import type { Fields } from './entry';
import { plainText } from './plainText';

/** Each is tried on a heading without its spaces, punctuation and brackets. */
const ROLES = {
  number: /^(?:no|id|번호|순번|연번|)$/,
  date: /^(?:소음)?(?:발생|시작)?(?:날짜|일자|일시|일|[년연]월일|월|년|[년연]도)$|^(?:year|month)$|^(?:start|event|incident)?(?:date|day|when|timestamp|date(?:and)?time)(?:ofnoise)?$/,
  half: /^(?:요일|weekday|dayofweek|오전오후|ampm)$/,
  time: /^(?:소음)?(?:발생|시작)?(?:시각|시간대?)$|^(?:시작|from|began|heard|(?:time)?start(?:ed)?(?:time|at)?|time(?:ofday|heard)?)$/,
  end: /^(?:종료|끝난?)(?:시각|시간|일시)?$|^(?:to|until|(?:time)?(?:end|finish|stop)(?:p?ed)?(?:time|at)?)$/,
  length:
    /^(?:소음)?(?:지속|소요|길이|기간)|^(?:duration|length|howlong|lasted)|^(?:분|초|min(?:ute)?s?|sec(?:ond)?s?|hours|hrs)$/,
  type: /^(?:소음)?(?:유형|종류|원)$|^(?:noise)?(?:type|kind)(?:ofnoise)?$/,
  room: /^(?:장소|위치|공간|방|들린(?:곳|장소|공간)|room|where|location)$/,
  woke: /^(?:잠에서깸|wokemeup)$/,
  sender: /^(?:보낸사람|user|sender)$/,
  memo: /^(?:소음)?(?:메모|내용|비고|상세|설명|소리|소음|특이사항)$|^(?:memo|marks|message|noise|notes?|comments?|details?|description|what(?:happened)?)$/,
} as const;
export type Role = keyof typeof ROLES;

const UNITS = [
  [/분|\bmin|\(m\)/, ' min'],
  [/초|\bsec|\(s\)/, ' sec'],
  [/\(시간\)|\bh(?:ou)?rs?\b|\(h\)/, ' h'],
] as const;

export interface Column {
  heading: string;
  /** None for a column that the reader does not know. Its cells join the memo. */
  role?: Role;
  unit?: string;
}

const CATALOGUES = [english, korean];
const OWN_MARKS = CATALOGUES.flatMap(({ mark }) => Object.values<string>(mark));

/** A level or mark in this app's own CSV, which would be untrue of a manual event. */
const isMeasurement = (heading: string, cell: string): boolean =>
  /^(?:marks|비고)$/i.test(heading)
    ? OWN_MARKS.some((mark) => cell.startsWith(mark))
    : /^≈[\d.]+$/.test(cell);

export function columnOf(cell: string): Column {
  const heading = plainText(cell);
  const spaced = heading.toLowerCase().replace(/_|(?<=duration)/g, ' ');
  const name = spaced.replace(/[([].{0,30}[)\]]|[\s!-/:-@]/g, '');
  const role = (Object.keys(ROLES) as Role[]).find((key) => ROLES[key].test(name));
  const [unit, ...others] = UNITS.filter(([pattern]) => pattern.test(spaced));
  // "시간(분)" is a length, and "시간(시:분)" a time.
  if (!unit || others.length > 0 || spaced.includes(':')) return { heading, role };
  return { heading, role: role === 'time' ? 'length' : role, unit: unit[1] };
}

/** Undefined if the cells do not fit the columns. */
export function rowFields(columns: readonly Column[], cells: string[]): Fields | undefined {
  const by: Partial<Record<Role, string>> = {};
  const details: Fields['details'] = {};
  const rest: string[] = [];

  for (const [index, cell] of cells.entries()) {
    const { heading, role, unit = '' }: Column = columns[index] ?? { heading: '' };
    const value = plainText(cell);
    const isNamed = (label: string): boolean => label.toLowerCase() === value.toLowerCase();
    if (/^-?$/.test(value) || isMeasurement(heading, value)) continue;

    const type =
      role === 'type' &&
      NOISE_TYPES.find((key) => CATALOGUES.some((terms) => isNamed(terms.type[key])));
    const room =
      role === 'room' && ROOMS.find((key) => CATALOGUES.some((terms) => isNamed(terms.room[key])));
    if (type) details.type = type;
    else if (room) details.room = room;
    else if (role === 'woke') details.wokeMe = /^(?:y|yes|true|o|예|네)$/i.test(value);
    else if (role === 'number' && /^\d+\.?$/.test(value)) continue;
    else if (role === 'number' && heading) return undefined;
    else if (!heading || role === 'memo' || role === 'type' || role === 'room')
      rest.push(
        withPlainDigits(withoutTextMark(cell))
          .replace(/(?:[^\S\n]|[\0-\b\x0e-\x1f])+/g, ' ')
          .trim(),
      );
    else if (!role) rest.push(`${heading}: ${value}`);
    else {
      const worded = role === 'length' && /^[^:]*\d$/.test(value) ? value + unit : value;
      by[role] = by[role] ? `${by[role]} ${worded}` : worded;
    }
  }

  const start = [by.half, by.time].filter(Boolean).join(' ');
  const when = `${by.date ?? ''}\t${start}${by.end ? ` until ${by.end}` : ''}`.trim();
  const memo = rest.join(' · ');
  if (by.sender) return { stamp: when, body: plainText(memo) };
  const hasTimeColumn = columns.some(({ role }) => role === 'time');
  const otherwise = hasTimeColumn ? undefined : plainText(cells.join('\t'));
  return { body: when, rest: memo, length: by.length, details, otherwise };
}
