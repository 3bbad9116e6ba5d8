import type { Day } from './days';
import { NOISE_TYPES, type NoiseType } from './event';
import { hourOf, weekdayOf, type DateKey } from './localTime';
import { MAX_DB } from './loudness';
import { isNightHour, patternOf, sumOf, type Pattern } from './pattern';
import { lengthInDays, type Period } from './period';

const SATURDAY = 5;
const DAY_MS = 86_400_000;

export interface TypeCount {
  type: NoiseType | null;
  count: number;
}

/** What Patterns, the summary and the PDF say about a period. */
export interface Figures {
  count: number;
  daysWithRecords: number;
  daysInPeriod: number;
  totalSec: number;
  medianPeakDb: number | null;
  byHour: number[];
  /** Seven rows of 24 counts, Monday first. */
  byWeekdayHour: number[][];
  /** Types that occur, most frequent first, then events with no type. */
  byType: TypeCount[];
  /** Events that started between 22:00 and 06:00. */
  nightCount: number;
  nightsAffected: number;
  nightsWoken: number;
  pattern: Pattern | null;
}

const zeros = (length: number): number[] => new Array<number>(length).fill(0);

/** From how often each tenth of a dB occurs, which needs no sort and rounds 60.15 up. */
function medianOf(byTenth: readonly number[]): number | null {
  const total = sumOf(byTenth);
  if (total === 0) return null;
  const atRank = (rank: number): number => byTenth.findIndex((count) => (rank -= count) < 0);
  return Math.round((atRank((total - 1) >> 1) + atRank(total >> 1)) / 2) / 10;
}

type TypeTally = Partial<Record<NoiseType | 'none', number>>;

function rankTypes(counts: TypeTally): TypeCount[] {
  const counted = (type: NoiseType | null): TypeCount => ({
    type,
    count: counts[type ?? 'none'] ?? 0,
  });
  return [...NOISE_TYPES.map(counted).sort((a, b) => b.count - a.count), counted(null)].filter(
    ({ count }) => count > 0,
  );
}

/** One bit for each hour of a date. */
type HourSet = number;

const hoursWhere = (test: (hour: number) => boolean): HourSet =>
  sumOf(zeros(24).map((_, hour) => (test(hour) ? 1 << hour : 0)));
const NIGHT = hoursWhere(isNightHour);
const MORNING = hoursWhere((hour) => hour < 12);

/** A night runs from noon to noon, so 23:00 and the 02:00 after it are one night. */
function addNights(nights: Set<number>, date: DateKey, hours: HourSet): void {
  const day = Date.parse(date) / DAY_MS;
  if (hours & MORNING) nights.add(day - 1);
  if (hours & ~MORNING) nights.add(day);
}

export function figuresOf(days: readonly Day[], period: Period): Figures {
  const byWeekdayHour = Array.from({ length: 7 }, () => zeros(24));
  const peaksByTenth = zeros(MAX_DB * 10 + 1);
  const types: TypeTally = {};
  const nightsAffected = new Set<number>();
  const nightsWoken = new Set<number>();
  let totalSec = 0;

  for (const { date, events } of days) {
    const hours = byWeekdayHour[weekdayOf(date)];
    let heard: HourSet = 0;
    let woken: HourSet = 0;
    // Indexed, since an iterator costs as much as the rest of this loop without a JIT.
    for (let index = 0; index < events.length; index++) {
      const { startedAt, durationSec, type, peakDb, wokeMe } = events[index];
      const hour = hourOf(startedAt);
      const kind = type ?? 'none';
      hours[hour]++;
      totalSec += durationSec;
      types[kind] = (types[kind] ?? 0) + 1;
      if (peakDb !== null) peaksByTenth[(peakDb * 10 + 0.5) | 0]++;
      heard |= 1 << hour;
      if (wokeMe) woken |= 1 << hour;
    }
    addNights(nightsAffected, date, heard & NIGHT);
    addNights(nightsWoken, date, woken);
  }

  const byHour = zeros(24).map((_, hour) => sumOf(byWeekdayHour.map((hours) => hours[hour])));
  return {
    count: sumOf(byHour),
    daysWithRecords: days.length,
    daysInPeriod: lengthInDays(period),
    totalSec,
    medianPeakDb: medianOf(peaksByTenth),
    byHour,
    byWeekdayHour,
    byType: rankTypes(types),
    nightCount: sumOf(byHour.filter((_, hour) => isNightHour(hour))),
    nightsAffected: nightsAffected.size,
    nightsWoken: nightsWoken.size,
    pattern: patternOf(byHour, sumOf(byWeekdayHour.slice(SATURDAY).flat())),
  };
}

/** A cell's step on a heat grid's ramp: 0 for none, then 1 to 4. */
export const heatLevel = (count: number, most: number): number =>
  count === 0 ? 0 : Math.ceil((count / most) * 4);
