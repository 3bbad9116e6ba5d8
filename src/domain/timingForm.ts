import { z } from 'zod';
import { isOnce, MAX_MANUAL_SEC, ONCE_SEC, type NoiseEvent, type Timing } from './event';
import {
  atWallClock,
  clockOf,
  dateKeySchema,
  dateOf,
  instantOf,
  inZoneOf,
  secondsUntil,
  shiftTimestamp,
  timestampNow,
  toTimestamp,
  withWallClock,
  type Timestamp,
} from './localTime';
import { readTypedNumber } from './text';

export const SECONDS_IN = { hours: 3600, minutes: 60, seconds: 1 } as const;
export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;
type DurationUnit = (typeof DURATION_UNITS)[number];

/** The durations that take one tap, in seconds. */
export const QUICK_DURATIONS = [ONCE_SEC, 300, 600, 1800, 3600] as const;

export const timingValuesSchema = z.object({
  date: dateKeySchema,
  clock: z.string(),
  /** As typed. Null stands for "once". */
  duration: z.record(z.enum(DURATION_UNITS), z.string()).nullable(),
  /** Until it is, a quick duration counts back from now. */
  isStartChosen: z.boolean(),
  /** A picked end time, which the duration then follows when the start moves. */
  pickedEnd: z.string().nullable(),
});
export type TimingValues = z.infer<typeof timingValuesSchema>;
type Start = Pick<TimingValues, 'date' | 'clock'>;

const toStart = (at: Timestamp): Start => ({ date: dateOf(at), clock: clockOf(at) });

const toParts = (seconds: number): Record<DurationUnit, string> => ({
  hours: String(Math.floor(seconds / 3600)),
  minutes: String(Math.floor(seconds / 60) % 60),
  seconds: String(seconds % 60),
});

/** What the form starts with: the event's timing, or a minute of noise just now. */
export function toTimingValues(event?: NoiseEvent): TimingValues {
  return {
    ...toStart(event?.startedAt ?? timestampNow()),
    duration: event && isOnce(event) ? null : toParts(event?.durationSec ?? 60),
    isStartChosen: event !== undefined,
    pickedEnd: null,
  };
}

function startOf({ date, clock }: Start, event?: NoiseEvent): Timestamp {
  if (!event) return atWallClock(date, clock);
  const moved = withWallClock(event.startedAt, date, clock);
  // The seconds that it keeps must not carry the present minute into the future.
  const isAhead = moved !== event.startedAt && instantOf(moved) > Date.now();
  return isAhead ? inZoneOf(event.startedAt, date, clock) : moved;
}

/** NaN unless each part is blank or a number from zero up. */
function secondsOf({ duration }: TimingValues): number {
  if (!duration) return ONCE_SEC;
  const parts = DURATION_UNITS.map((unit) => {
    const amount = readTypedNumber(duration[unit].trim() || '0');
    return amount < 0 ? NaN : amount * SECONDS_IN[unit];
  });
  return Math.round(parts.reduce((sum, part) => sum + part));
}

/** What the values stand for, in a new event or in the given one. */
export const timingOf = (values: TimingValues, event?: NoiseEvent): Timing => ({
  startedAt: startOf(values, event),
  durationSec: secondsOf(values),
});

/** The start itself while the duration is "once", or not yet a valid one. */
export const endOf = ({ startedAt, durationSec }: Timing): Timestamp =>
  durationSec > ONCE_SEC && durationSec <= MAX_MANUAL_SEC
    ? shiftTimestamp(startedAt, durationSec)
    : startedAt;

export function withEnd(values: TimingValues, clock: string, event?: NoiseEvent): TimingValues {
  const duration = toParts(secondsUntil(startOf(values, event), clock));
  return { ...values, duration, pickedEnd: clock };
}

export function withStart(
  values: TimingValues,
  start: Partial<Start>,
  event?: NoiseEvent,
): TimingValues {
  const moved = { ...values, ...start, isStartChosen: true };
  if (moved.date === values.date && moved.clock === values.clock) return values;
  return moved.pickedEnd === null ? moved : withEnd(moved, moved.pickedEnd, event);
}

export function withQuickDuration(values: TimingValues, seconds: number): TimingValues {
  const duration = seconds === ONCE_SEC ? null : toParts(seconds);
  const countedBack = toStart(toTimestamp(Date.now() - (duration ? seconds * 1000 : 0)));
  return { ...values, ...(!values.isStartChosen && countedBack), duration, pickedEnd: null };
}

export function withTypedPart(
  values: TimingValues,
  unit: DurationUnit,
  text: string,
): TimingValues {
  const duration = { hours: '', minutes: '', seconds: '', ...values.duration, [unit]: text };
  return { ...values, duration, pickedEnd: null };
}
