import { approxDb, withLevel } from '@/domain/loudness';
import { endBedside, forgetLevels, hearAtBedside, tickBedside } from './bedside';
import { storeEvent } from './drafts';
import { measuredEvent } from './events';
import { LIMIT_MS } from './lookBack';
import { withReceipt } from './receipts';
import {
  IDLE,
  type CaptureState,
  type Measuring,
  type Microphone,
  type MicrophoneAction,
  type Moment,
} from './state';

export const TRACE_LENGTH = 36;
/** How long the microphone may give no sample before the screen says so. */
const SILENT_MS: Partial<Record<Microphone['status'], number>> = {
  live: 1200,
  opening: 1750,
  reopening: 6000,
};
/** Android gives the prompt's answer just before it brings the app back to the front. */
const RETURN_MS = 2000;

/** After this long at the prompt the person was not timing a noise, so the clock starts again. */
const PROMPT_MS = 30_000;

type End = 'stopped' | 'limit' | 'left';

export function endMeasuring(
  state: CaptureState,
  measuring: Measuring,
  end: End,
  now: Moment,
  endMs?: number,
): CaptureState {
  const event = measuredEvent(measuring, now, endMs);
  const idle = { ...state, measurement: IDLE };
  // After a screen lock the sheet would only be in the way of the next tap.
  if (end === 'left') return storeEvent(idle, event, 'buzz', now);
  const next = storeEvent(withReceipt(idle, { event, undo: 'none' }, now), event, 'sheet', now);
  if (end === 'stopped') return next;
  const { eventId, disputeId, type } = measuring;
  return { ...next, notice: { kind: 'limit', eventId, disputeId, type, sinceMs: now.wallMs } };
}

/** Ends whatever is listening, because the app is no longer in front. */
export function leave(state: CaptureState, now: Moment, leftMs?: number): CaptureState {
  const { measurement } = state;
  if (measurement.status === 'measuring')
    return endMeasuring(state, measurement, 'left', now, leftMs);
  if (measurement.status === 'bedside') return endBedside(state, measurement, 'left', now);
  return { ...state, measurement: IDLE };
}

export function tickMeasurement(state: CaptureState, now: Moment): CaptureState {
  const { measurement } = state;
  if (measurement.status === 'idle') return state;
  const { status, sinceMs } = measurement.microphone;
  const isAtLimit = now.monoMs - measurement.started.monoMs >= LIMIT_MS;
  if (status === 'asking') return isAtLimit ? leave(state, now) : state;
  if (state.isInBackground)
    return now.monoMs - sinceMs >= RETURN_MS ? leave(state, now, sinceMs) : state;
  if (isAtLimit && measurement.status === 'measuring')
    return endMeasuring(state, measurement, 'limit', now);
  if (isAtLimit && measurement.status === 'calibrating') return { ...state, measurement: IDLE };

  const next = measurement.status === 'bedside' ? tickBedside(state, measurement, now) : state;
  if (next !== state || now.monoMs - sinceMs < (SILENT_MS[status] ?? Infinity)) return next;
  return {
    ...state,
    measurement: { ...measurement, microphone: { status: 'silent', sinceMs: now.monoMs } },
  };
}

export function reduceMicrophone(
  state: CaptureState,
  action: MicrophoneAction,
  now: Moment,
): CaptureState {
  const current = state.measurement;
  if (current.status === 'idle' || current.id !== action.id) return state;
  const withStatus = (status: Microphone['status']): typeof current => ({
    ...current,
    microphone: { status, sinceMs: now.monoMs },
  });

  switch (action.type) {
    case 'answered': {
      const started = now.monoMs - current.started.monoMs > PROMPT_MS ? now : current.started;
      return action.access === 'granted'
        ? { ...state, measurement: { ...withStatus('opening'), started } }
        : {
            ...state,
            measurement:
              current.status === 'calibrating' ? IDLE : { ...withStatus('denied'), started },
            trouble: 'denied',
          };
    }

    case 'sample': {
      if (!Number.isFinite(action.levelDbfs)) return state;
      const live = withStatus('live');
      if (live.status === 'bedside') return hearAtBedside(state, live, action, now);
      const trace = [...live.trace, action.levelDbfs].slice(-TRACE_LENGTH);
      if (live.status === 'calibrating') return { ...state, measurement: { ...live, trace } };
      const levels = withLevel(live.levels, approxDb(action.levelDbfs, live.dbOffset));
      return { ...state, measurement: { ...live, trace, levels } };
    }

    case 'microphoneLost': {
      const failed = withStatus('failed');
      if (failed.status === 'bedside') return forgetLevels(state, failed, now);
      if (failed.status === 'measuring' && failed.levels.count > 0) {
        return endMeasuring(state, failed, 'stopped', now, now.monoMs - action.silentMs);
      }
      // With no level so far, a measurement's clock runs on without the microphone.
      return {
        ...state,
        measurement: failed.status === 'measuring' ? failed : IDLE,
        trouble: 'failed',
      };
    }
  }
}
