import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';

/** A calendar date, `2026-03-02`. These sort as text. */
export type DateKey = string;
/** A wall clock with its offset, `2026-03-02T00:30:00.000+09:00`. */
export type Timestamp = string;

export const dateKeySchema = z.iso.date({ error: 'notDate' });
export const timestampSchema = z.union(
  [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
  { error: 'notTimestamp' },
);

const ZERO = '0'.charCodeAt(0);

// These slice the text, so a record keeps the clock it was logged with wherever the phone is now.
export const dateOf = (at: Timestamp): DateKey => at.slice(0, 10);
export const hourOf = (at: Timestamp): number =>
  (at.charCodeAt(11) - ZERO) * 10 + at.charCodeAt(12) - ZERO;
/** `HH:mm` */
export const clockOf = (at: Timestamp): string => at.slice(11, 16);
/** `HH:mm:ss` */
export const exactClockOf = (at: Timestamp): string =>
  at[16] === ':' ? at.slice(11, 19) : `${clockOf(at)}:00`;
/** `+09:00` */
const offsetOf = (at: Timestamp): string => (at.endsWith('Z') ? '+00:00' : at.slice(-6));

export const instantOf = (at: Timestamp): number => Date.parse(at);

/** That many seconds later, on the same offset. */
export function shiftTimestamp(at: Timestamp, seconds: number): Timestamp {
  const offset = offsetOf(at);
  const offsetMs = -instantOf(`1970-01-01T00:00:00${offset}`);
  const wallMs = instantOf(at) + offsetMs + Math.round(seconds * 1000);
  return new Date(wallMs).toISOString().replace('Z', offset);
}

export const toTimestamp = (moment: Date | number): Timestamp =>
  format(moment, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
export const timestampNow = (): Timestamp => toTimestamp(Date.now());
export const toDateKey = (moment: Date | number): DateKey =>
  formatISO(moment, { representation: 'date' });

/** Noon on that date in the phone's zone, clear of any daylight saving jump. */
export const noonOf = (date: DateKey): Date => new Date(`${date}T12:00:00`);
export const shiftDate = (date: DateKey, days: number): DateKey =>
  toDateKey(addDays(noonOf(date), days));
export const daysBetween = (from: DateKey, to: DateKey): number =>
  differenceInCalendarDays(noonOf(to), noonOf(from));
/** Monday is 0 and Sunday is 6. */
export const weekdayOf = (date: DateKey): number => (noonOf(date).getDay() + 6) % 7;

/** A picked date and `HH:mm` in the phone's zone. */
export const atWallClock = (date: DateKey, clock: string): Timestamp =>
  toTimestamp(new Date(`${date}T${clock}:00`));

const matchesPhoneZone = (at: Timestamp): boolean =>
  offsetOf(toTimestamp(instantOf(at))) === offsetOf(at);

/** A picked date and `HH:mm` in the zone of another timestamp. */
export function inZoneOf(at: Timestamp, date: DateKey, clock: string): Timestamp {
  const sameOffset = `${date}T${clock}:00.000${offsetOf(at)}`;
  const crossesDaylightSaving = matchesPhoneZone(at) && !matchesPhoneZone(sameOffset);
  return crossesDaylightSaving ? atWallClock(date, clock) : sameOffset;
}

/** Gives a timestamp another date and clock. It keeps its zone and seconds, which no picker shows. */
export function withWallClock(at: Timestamp, date: DateKey, clock: string): Timestamp {
  if (date === dateOf(at) && clock === clockOf(at)) return at;
  return shiftTimestamp(inZoneOf(at, date, clock), (instantOf(at) % 60_000) / 1000);
}

/** Whole seconds until the clock next shows `HH:mm`, and 0 if it shows that already. */
export function secondsUntil(from: Timestamp, clock: string): number {
  const date = shiftDate(dateOf(from), clock < clockOf(from) ? 1 : 0);
  return Math.max(0, Math.ceil((instantOf(inZoneOf(from, date, clock)) - instantOf(from)) / 1000));
}
