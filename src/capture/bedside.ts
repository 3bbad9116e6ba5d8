import { BLOCK_MS } from '@/device/pcm/levels';
import type { NoiseEvent } from '@/domain/event';
import { instantOf } from '@/domain/localTime';
import { approxDb, NO_LEVELS } from '@/domain/loudness';
import { storeEvent } from './drafts';
import { capturedEvent, readingOf, withReading } from './events';
import { follow, isOver, lookBack, withBlock } from './lookBack';
import { withReceipt } from './receipts';
import {
  IDLE,
  type Bedside,
  type BedsideEnd,
  type CaptureState,
  type Moment,
  type Receipt,
} from './state';

export const BEDSIDE_HOURS = 10;
const RETRY_MS = 3000;
/** A call can turn the stream to zeros for good, so a long silence gets a fresh one too. */
const RETRY_SILENCE_MS = 60_000;
/** Nothing buzzes, so people tap again to make sure. With no new noise, that is no new event. */
const REPEAT_MS = 3000;
/** The newest sound may still be held back in the meter. */
const METER_DELAY_MS = 500;

/** The event that is being followed, as far as it has got, if that is past what is stored. */
export function followedEvent(state: CaptureState, now: Moment): NoiseEvent | undefined {
  const { measurement } = state;
  const event = state.receipts.at(-1)?.event;
  if (measurement.status !== 'bedside' || !measurement.following || !event) return undefined;
  const { startMs, endMs, levels } = measurement.following;
  const reading = readingOf(endMs - startMs, levels, measurement);
  const isSame = (['durationSec', 'peakDb', 'avgDb'] as const).every(
    (key) => reading[key] === event[key],
  );
  return isSame ? undefined : withReading(event, reading, now);
}

function stopFollowing(state: CaptureState, bedside: Bedside, now: Moment): CaptureState {
  const event = followedEvent({ ...state, measurement: bedside }, now);
  const next = { ...state, measurement: { ...bedside, following: null } };
  const last = state.receipts.at(-1);
  if (!bedside.following || !last) return next;
  const receipt = { ...last, event: event ?? last.event, noiseEndMs: bedside.following.endMs };
  const ended = { ...next, receipts: [...state.receipts.slice(0, -1), receipt] };
  return event ? storeEvent(ended, event, 'none', now) : ended;
}

/** On the monotonic clock: the later of the noise's end and the stored event's. */
function endOf(receipt: Receipt | undefined, now: Moment): number {
  if (!receipt) return -Infinity;
  const { event, noiseEndMs = -Infinity } = receipt;
  const aheadMs = instantOf(event.startedAt) + event.durationSec * 1000 - now.wallMs;
  // More than a second ahead only means that the clock has been set back since.
  return aheadMs > 1000 ? noiseEndMs : Math.max(noiseEndMs, now.monoMs + aheadMs);
}

export function tapBedside(
  state: CaptureState,
  bedside: Bedside,
  eventId: string,
  now: Moment,
): CaptureState {
  const last = state.receipts.at(-1);
  const lastEndMs = endOf(last, now);
  if (bedside.following || lastEndMs > now.monoMs) return state;

  const noise = lookBack(bedside.blocks, now.monoMs, lastEndMs);
  const isRepeat = last && Math.abs(now.wallMs - last.loggedMs) < REPEAT_MS;
  if (isRepeat && noise?.loudDb === null) return state;
  const { startMs = now.monoMs, endMs = now.monoMs, levels = NO_LEVELS } = noise ?? {};
  const reading = readingOf(endMs - startMs, levels, bedside);
  const event = capturedEvent(eventId, bedside, now.wallMs - (now.monoMs - startMs), reading, now);
  const following = noise && !isOver(noise, now.monoMs - METER_DELAY_MS) ? noise : null;
  const next = { ...state, measurement: { ...bedside, following, hasTapped: true } };
  return storeEvent(
    withReceipt(next, { event, undo: 'offered', noiseEndMs: endMs }, now),
    event,
    'none',
    now,
  );
}

export function hearAtBedside(
  state: CaptureState,
  bedside: Bedside,
  { levelDbfs, ageMs }: { levelDbfs: number; ageMs: number },
  now: Moment,
): CaptureState {
  const block = {
    startMs: now.monoMs - ageMs - BLOCK_MS,
    db: approxDb(levelDbfs, bedside.dbOffset),
  };
  const blocks = withBlock(bedside.blocks, block);
  const following = bedside.following && follow(bedside.following, blocks);
  const measurement = { ...bedside, blocks, following };
  return following && isOver(following, block.startMs)
    ? stopFollowing(state, measurement, now)
    : { ...state, measurement };
}

/** Levels from before a failure say nothing of a noise during it. */
export const forgetLevels = (state: CaptureState, bedside: Bedside, now: Moment): CaptureState =>
  stopFollowing(state, { ...bedside, blocks: [] }, now);

export const endBedside = (
  state: CaptureState,
  bedside: Bedside,
  reason: BedsideEnd,
  now: Moment,
): CaptureState => ({
  ...stopFollowing(state, bedside, now),
  measurement: IDLE,
  receipts: [],
  notice: { kind: 'bedsideEnded', reason, sinceMs: now.wallMs },
});

export function tickBedside(state: CaptureState, bedside: Bedside, now: Moment): CaptureState {
  const { started, following, microphone } = bedside;
  if (now.monoMs - started.monoMs >= BEDSIDE_HOURS * 3_600_000)
    return endBedside(state, bedside, 'timeUp', now);
  if (following && isOver(following, now.monoMs - METER_DELAY_MS))
    return stopFollowing(state, bedside, now);

  const { status, sinceMs } = microphone;
  const waitMs = status === 'failed' ? RETRY_MS : status === 'silent' ? RETRY_SILENCE_MS : Infinity;
  if (now.monoMs - sinceMs < waitMs) return state;
  const id = state.lastId + 1;
  const reopening = { status: 'reopening', sinceMs: now.monoMs } as const;
  return { ...state, lastId: id, measurement: { ...bedside, id, microphone: reopening } };
}
