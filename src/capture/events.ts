import { newEvent } from '@/domain/editing';
import { MAX_MEASURED_SEC, ONCE_SEC, type NoiseEvent } from '@/domain/event';
import { instantOf, toTimestamp } from '@/domain/localTime';
import { loudnessOfTotals, type LevelTotals } from '@/domain/loudness';
import type { Measuring, Moment, Target } from './state';

type Reading = Pick<NoiseEvent, 'source' | 'durationSec'> & Partial<NoiseEvent>;

/** What the clock and the microphone say about a stretch of time. */
export function readingOf(lengthMs: number, levels: LevelTotals, { dbOffset }: Target): Reading {
  const durationSec = Math.min(MAX_MEASURED_SEC, Math.max(1, Math.floor(lengthMs / 1000)));
  const loudness = loudnessOfTotals(levels);
  return loudness
    ? { durationSec, ...loudness, dbOffset, source: 'measured' }
    : { durationSec, source: 'no_mic' };
}

export function capturedEvent(
  id: string,
  { disputeId }: Target,
  startWallMs: number,
  reading: Reading,
  now: Moment,
): NoiseEvent {
  const createdAt = toTimestamp(now.wallMs);
  const startedAt = toTimestamp(startWallMs);
  return newEvent(id, { disputeId, startedAt, createdAt, updatedAt: createdAt, ...reading });
}

export const tappedEvent = (id: string, target: Target, now: Moment): NoiseEvent =>
  capturedEvent(
    id,
    target,
    now.wallMs,
    { source: 'manual', entry: 'tapped', durationSec: ONCE_SEC },
    now,
  );

/** The event that a measurement gives if it ends at that time. */
export function measuredEvent(
  measuring: Measuring,
  now: Moment,
  endMs: number = now.monoMs,
): NoiseEvent {
  const { eventId, started, levels, type, microphone } = measuring;
  // Nobody is timing a noise while the permission prompt stands unanswered: only the tap counts.
  const lengthMs = microphone.status === 'asking' ? 0 : endMs - started.monoMs;
  const reading = { ...readingOf(lengthMs, levels, measuring), type };
  return capturedEvent(eventId, measuring, started.wallMs, reading, now);
}

export function withReading(event: NoiseEvent, reading: Reading, now: Moment): NoiseEvent {
  const updatedAt = toTimestamp(Math.max(now.wallMs, instantOf(event.updatedAt) + 1));
  return { ...event, ...reading, updatedAt };
}
