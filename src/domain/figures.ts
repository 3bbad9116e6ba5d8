import type { Day } from './days';
import type { Episode } from './episodes';
import { NOISE_TYPES, ROOMS, type NoiseType, type Room } from './event';
import { hourOf, weekdayOf } from './localTime';
import { MAX_DB } from './loudness';
import { isNightHour, patternOf, sumOf, type Pattern } from './pattern';
import { lengthInDays, type Period } from './period';

const SATURDAY = 5;
const DAY_SEC = 86_400;

export interface Tally<Key> {
  key: Key;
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
  byType: Tally<NoiseType | null>[];
  /** Rooms that occur, most frequent first. */
  byRoom: Tally<Room>[];
  /** The calibrations other than zero that levels were taken with, lowest first. */
  dbOffsets: number[];
  /** Events that started between 22:00 and 06:00, and how many dates they started on. */
  nightCount: number;
  nightDays: number;
  episodeCount: number;
  longestEpisode: Episode | null;
  /** Episodes with a "Woke me up". */
  timesWoken: number;
  pattern: Pattern | null;
}

const zeros = (length: number): number[] => new Array<number>(length).fill(0);
const IS_NIGHT = zeros(24).map((_, hour) => isNightHour(hour));

/** From how often each tenth of a dB occurs, which needs no sort and rounds 60.15 up. */
function medianOf(byTenth: readonly number[]): number | null {
  const middle = (sumOf(byTenth) - 1) / 2;
  if (middle < 0) return null;
  const atRank = (rank: number): number => byTenth.findIndex((count) => (rank -= count) < 0);
  return Math.round((atRank(Math.floor(middle)) + atRank(Math.ceil(middle))) / 2) / 10;
}

type Counts<Key extends string> = Partial<Record<Key, number>>;

const ranked = <Key extends string>(keys: readonly Key[], counts: Counts<Key>): Tally<Key>[] =>
  keys
    .map((key) => ({ key, count: counts[key] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

/** Overlaps count once. A long event can run on past the last day, so the days bound the total. */
export const totalSecOf = (episodes: readonly Episode[], days: number): number =>
  Math.min(sumOf(episodes.map(({ heardSec }) => heardSec)), days * DAY_SEC);

/** `days` and `episodes` hold the same events. */
export function figuresOf(
  days: readonly Day[],
  episodes: readonly Episode[],
  period: Period,
): Figures {
  const byWeekdayHour = Array.from({ length: 7 }, () => zeros(24));
  const peaksByTenth = zeros(MAX_DB * 10 + 1);
  const types: Counts<NoiseType> = {};
  const rooms: Counts<Room> = {};
  const dbOffsets = new Set<number>();
  let untyped = 0;
  let nightDays = 0;

  for (const { date, events } of days) {
    const hours = byWeekdayHour[weekdayOf(date)];
    let hasNight = false;
    // Indexed, since an iterator costs as much as the rest of this loop without a JIT.
    for (let index = 0; index < events.length; index++) {
      const { startedAt, type, room, peakDb, dbOffset } = events[index];
      const hour = hourOf(startedAt);
      hours[hour]++;
      hasNight ||= IS_NIGHT[hour];
      if (type) types[type] = (types[type] ?? 0) + 1;
      else untyped++;
      if (room) rooms[room] = (rooms[room] ?? 0) + 1;
      if (peakDb !== null) peaksByTenth[Math.round(peakDb * 10)]++;
      if (dbOffset) dbOffsets.add(dbOffset);
    }
    if (hasNight) nightDays++;
  }

  const byHour = zeros(24).map((_, hour) => sumOf(byWeekdayHour.map((hours) => hours[hour])));
  const daysInPeriod = lengthInDays(period);
  return {
    count: sumOf(byHour),
    daysWithRecords: days.length,
    daysInPeriod,
    totalSec: totalSecOf(episodes, daysInPeriod),
    medianPeakDb: medianOf(peaksByTenth),
    byHour,
    byWeekdayHour,
    byType: [...ranked(NOISE_TYPES, types), ...(untyped ? [{ key: null, count: untyped }] : [])],
    byRoom: ranked(ROOMS, rooms),
    dbOffsets: [...dbOffsets].sort((a, b) => a - b),
    nightCount: sumOf(byHour.filter((_, hour) => IS_NIGHT[hour])),
    nightDays,
    episodeCount: episodes.length,
    longestEpisode: episodes.reduce<Episode | null>(
      (longest, episode) => (longest && longest.spanSec >= episode.spanSec ? longest : episode),
      null,
    ),
    timesWoken: episodes.filter(({ wokeMe }) => wokeMe).length,
    pattern: patternOf(byHour, sumOf(byWeekdayHour.slice(SATURDAY).flat())),
  };
}

/** A cell's step on a heat grid's ramp: 0 for none, then 1 to 4. */
export const heatLevel = (count: number, most: number): number =>
  count === 0 ? 0 : Math.ceil((count / most) * 4);
