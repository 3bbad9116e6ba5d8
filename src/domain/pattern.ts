export const MIN_PATTERN_EVENTS = 5;
export const NIGHT_START_HOUR = 22;
export const NIGHT_END_HOUR = 6;

export const isNightHour = (hour: number): boolean =>
  hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;

export interface Pattern {
  /** The busiest window is this hour and the next, wrapping at midnight. */
  startHour: number;
  percent: number;
  lean: 'weekdays' | 'weekends' | null;
}

export const isInWindow = ({ startHour }: Pattern, hour: number): boolean =>
  hour === startHour || hour === (startHour + 1) % 24;

export const sumOf = (counts: readonly number[]): number =>
  counts.reduce((sum, count) => sum + count, 0);

export function patternOf(byHour: readonly number[], weekendCount: number): Pattern | null {
  const total = sumOf(byHour);
  if (total < MIN_PATTERN_EVENTS) return null;

  const windows = byHour.map((count, hour) => count + byHour[(hour + 1) % 24]);
  const most = Math.max(...windows);
  // An even start wins a tie, so noise at 22:xx alone reads as 22:00–24:00, not 21:00–23:00.
  const evenStart = windows.findIndex((count, hour) => count === most && hour % 2 === 0);
  return {
    startHour: evenStart >= 0 ? evenStart : windows.indexOf(most),
    percent: Math.round((most * 100) / total),
    lean: weekendCount * 2 >= total ? 'weekends' : weekendCount * 5 <= total ? 'weekdays' : null,
  };
}
