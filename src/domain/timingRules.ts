import type { Dispute } from './dispute';
import { maxDurationOf, type NoiseEvent, type Timing } from './event';
import { dateOf, instantOf, shiftDate, type DateKey } from './localTime';

const DAYS_BEFORE_START = 365;
/** Times are typed to the minute, so a noise that has just ended may seem to end a little later. */
const END_ALLOWANCE_MS = 60_000;

/** Each has a message under `invalid` in `src/i18n`. */
export type TimingRule = 'future' | 'tooEarly' | 'durationRange' | 'futureEnd';

export interface TimingBounds {
  earliestDate: DateKey;
  now: number;
}

export const timingBoundsOf = ({ startDate }: Dispute): TimingBounds => ({
  earliestDate: shiftDate(startDate, -DAYS_BEFORE_START),
  now: Date.now(),
});

export const endsInFuture = ({ startedAt, durationSec }: Timing, now: number): boolean =>
  instantOf(startedAt) + durationSec * 1000 > now + END_ALLOWANCE_MS;

/**
 * The first rule that a manual event's start and duration break, or a change to `event`.
 * What an edit leaves alone stays valid, even if the dispute's start or the clock has moved since.
 */
export function brokenTimingRule(
  { startedAt, durationSec }: Timing,
  { earliestDate, now }: TimingBounds,
  event?: NoiseEvent,
): TimingRule | undefined {
  if (startedAt !== event?.startedAt) {
    if (instantOf(startedAt) > now) return 'future';
    if (dateOf(startedAt) < earliestDate) return 'tooEarly';
  } else if (durationSec === event.durationSec) return undefined;

  const isInRange = durationSec >= 1 && durationSec <= maxDurationOf(event?.source ?? 'manual');
  if (!isInRange) return 'durationRange';
  return endsInFuture({ startedAt, durationSec }, now) ? 'futureEnd' : undefined;
}
