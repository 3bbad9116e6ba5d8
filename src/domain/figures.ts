import type { Day } from './days';
import { NOISE_TYPES, type NoiseType } from './event';
import { hourOf, weekdayOf } from './localTime';
import { isNightHour, patternOf, type Pattern } from './pattern';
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

function medianOf(levels: readonly number[]): number | null {
  if (levels.length === 0) return null;
  const sorted = new Float64Array(levels).sort();
  // Whole tenths keep a mean such as 60.15 from rounding down.
  const tenths = (index: number): number => Math.round(sorted[index] * 10);
  return Math.round((tenths((sorted.length - 1) >> 1) + tenths(sorted.length >> 1)) / 2) / 10;
}

function rankTypes(counts: ReadonlyMap<NoiseType | null, number>): TypeCount[] {
  const counted = (type: NoiseType | null): TypeCount => ({ type, count: counts.get(type) ?? 0 });
  return [...NOISE_TYPES.map(counted).sort((a, b) => b.count - a.count), counted(null)].filter(
    ({ count }) => count > 0,
  );
}

export function figuresOf(days: readonly Day[], period: Period): Figures {
  const byHour = new Array<number>(24).fill(0);
  const byWeekdayHour = Array.from({ length: 7 }, () => [...byHour]);
  const types = new Map<NoiseType | null, number>();
  const nightsAffected = new Set<number>();
  const nightsWoken = new Set<number>();
  const peaks: number[] = [];
  let count = 0;
  let weekendCount = 0;
  let nightCount = 0;
  let totalSec = 0;

  for (const day of days) {
    const weekday = weekdayOf(day.date);
    const dayNumber = Date.parse(day.date) / DAY_MS;
    count += day.events.length;
    totalSec += day.totalSec;
    if (weekday >= SATURDAY) weekendCount += day.events.length;

    for (const event of day.events) {
      const hour = hourOf(event.startedAt);
      // A night runs from noon to noon, so 23:00 and the 02:00 after it are one night.
      const night = hour < 12 ? dayNumber - 1 : dayNumber;
      byHour[hour]++;
      byWeekdayHour[weekday][hour]++;
      types.set(event.type, (types.get(event.type) ?? 0) + 1);
      if (event.peakDb !== null) peaks.push(event.peakDb);
      if (event.wokeMe) nightsWoken.add(night);
      if (isNightHour(hour)) {
        nightCount++;
        nightsAffected.add(night);
      }
    }
  }

  return {
    count,
    daysWithRecords: days.length,
    daysInPeriod: lengthInDays(period),
    totalSec,
    medianPeakDb: medianOf(peaks),
    byHour,
    byWeekdayHour,
    byType: rankTypes(types),
    nightCount,
    nightsAffected: nightsAffected.size,
    nightsWoken: nightsWoken.size,
    pattern: patternOf(byHour, weekendCount),
  };
}

/** A cell's step on a heat grid's ramp: 0 for none, then 1 to 4. */
export const heatLevel = (count: number, most: number): number =>
  count === 0 ? 0 : Math.ceil((count / most) * 4);
