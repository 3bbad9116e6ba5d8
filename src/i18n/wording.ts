import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import type { TFunction } from 'i18next';
import type { Change } from '@/domain/change';
import { episodeEnd, episodeStart, type Episode } from '@/domain/episodes';
import { isOnce, type NoiseEvent, type NoiseType, type Room } from '@/domain/event';
import { clockOf, dateOf, noonOf, type DateKey, type Timestamp } from '@/domain/localTime';
import type { Pattern } from '@/domain/pattern';
import type { Period } from '@/domain/period';
import type { Language } from '@/domain/settings';
import type { Translation } from './catalogue';
import type * as en from './en';
import { CATALOGUES, formatNumber, i18n } from './i18n';

const HOURS_FROM_MINUTES = 120;
const DAY_SEC = 86_400;

type DateStyle = keyof typeof en.terms.dateFormat;

/** Dates, lengths and figures in one language. The report's may differ from the app's. */
export interface Wording {
  language: Language;
  t: TFunction;
  /** Read once: a report words thousands of rows, and each lookup is slow without a JIT. */
  terms: Translation<typeof en.terms>;
  /** Short names, Monday first. */
  weekdays: readonly string[];
  number(value: number): string;
  date(date: DateKey, style?: DateStyle): string;
  dateTime(at: Timestamp): string;
  period(period: Period, style?: DateStyle): string;
  /** "1 min 5 s" */
  duration(seconds: number, separator?: string): string;
  /** An event's duration, or "once" if it has none. */
  length(event: Pick<NoiseEvent, 'source' | 'durationSec'>, separator?: string): string;
  /** "02:00–02:38" */
  span(episode: Episode): string;
  /** "22:00–23:00" */
  hour(hour: number): string;
  /** A total, rounded: "under 1 minute", "12 minutes" or "135 minutes (2 h 15 min)". */
  minutes(seconds: number): string;
  type(type: NoiseType | null): string;
  room(room: Room): string;
  sentence(pattern: Pattern): string;
  /** Both rates, with no word on which is better or why. */
  change(change: Change): string;
}

/** "≈62.5". Whoever shows it puts "reference" beside it or in its heading. */
export const approx = (db: number | null, none: string = '–'): string =>
  db === null ? none : `≈${db.toFixed(1)}`;
/** "+3" or "−2.5" */
export const signed = (value: number): string =>
  `${value < 0 ? '−' : value > 0 ? '+' : ''}${Math.abs(value)}`;
/** A total, rounded. Null under a minute, which is never shown as 0. */
export const wholeMinutes = (seconds: number): number | null =>
  seconds < 60 ? null : Math.round(seconds / 60);
/** Events a day. One event in a month must not read as none. */
export const rateText = (perDay: number): string =>
  perDay.toFixed(perDay > 0 && perDay < 0.1 ? 2 : 1);
export const twoDigits = (value: number): string => String(value).padStart(2, '0');
/** "22:00". The hour 24 stays "24:00", and 25 is "01:00". */
export const hourLabel = (hour: number): string => `${twoDigits(hour > 24 ? hour - 24 : hour)}:00`;

function createWording(language: Language): Wording {
  const t = i18n.getFixedT(language);
  const locale = language === 'ko' ? ko : enUS;
  const terms: Wording['terms'] = CATALOGUES[language].terms;
  const { unit, dateFormat, type } = terms;
  const dates: Record<string, string> = {};
  const date = (key: DateKey, style: DateStyle = 'full'): string =>
    (dates[style + key] ??= format(noonOf(key), dateFormat[style], { locale }));
  const dateTime = (at: Timestamp): string => `${date(dateOf(at))} ${clockOf(at)}`;
  const duration = (total: number, separator: string = ' '): string => {
    const parts: string[] = [];
    const hours = Math.floor(total / 3600);
    const minutes = Math.floor(total / 60) % 60;
    if (hours > 0) parts.push(hours + unit.hours);
    if (minutes > 0) parts.push(minutes + unit.minutes);
    if (total % 60 > 0 || total === 0) parts.push((total % 60) + unit.seconds);
    return parts.join(separator);
  };

  return {
    language,
    t,
    terms,
    weekdays: ([1, 2, 3, 4, 5, 6, 0] as const).map((day) =>
      locale.localize.day(day, { width: 'abbreviated' }),
    ),
    number: formatNumber,
    date,
    dateTime,
    period: ({ from, to }, style) =>
      from === to
        ? date(from, style)
        : t('terms.range', { from: date(from, style), to: date(to, style) }),
    duration,
    length: (event, separator) =>
      isOnce(event) ? terms.once : duration(event.durationSec, separator),
    span: (episode) => {
      const from = clockOf(episodeStart(episode));
      const end = episodeEnd(episode);
      if (from === clockOf(end) && episode.spanSec < 60) return from;
      const isOverADay = episode.spanSec > DAY_SEC - 60;
      return from + terms.spanMark + (isOverADay ? dateTime(end) : clockOf(end));
    },
    hour: (hour) => hourLabel(hour) + terms.spanMark + hourLabel(hour + 1),
    minutes: (seconds) => {
      const count = wholeMinutes(seconds);
      if (count === null) return terms.underMinute;
      if (count < HOURS_FROM_MINUTES) return t('terms.minutes', { count });
      return t('terms.minutesAndHours', { count, hours: duration(count * 60) });
    },
    type: (key) => type[key ?? 'none'],
    room: (key) => terms.room[key],
    sentence: ({ startHour, percent, lean }) =>
      t(`terms.pattern.${lean ?? 'plain'}`, {
        percent,
        from: hourLabel(startHour),
        to: hourLabel(startHour + 2),
      }),
    change: ({ before, after }) =>
      t('terms.change', {
        before: rateText(before.eventsPerDay),
        daysBefore: before.days,
        after: rateText(after.eventsPerDay),
        daysAfter: after.days,
      }),
  };
}

const wordings: Partial<Record<Language, Wording>> = {};

export const wordingFor = (language: Language): Wording =>
  (wordings[language] ??= createWording(language));
