import { NO_LEVELS } from '@/domain/loudness';
import { endBedside, tapBedside } from './bedside';
import {
  changeDrafts,
  flushDrafts,
  followSaved,
  reduceDrafts,
  retryDrafts,
  storeEvent,
  tickDrafts,
} from './drafts';
import { tappedEvent } from './events';
import { endMeasuring, leave, reduceMicrophone, tickMeasurement } from './measurement';
import { changeUndo, dropReceipts, followDetails, tickReceipts, withReceipt } from './receipts';
import {
  IDLE,
  type CaptureAction,
  type CaptureState,
  type Measurement,
  type Moment,
  type Receipt,
} from './state';

/** True while events are being captured. Calibration gives way to any of them. */
export const isCapturing = ({ status }: Measurement): boolean =>
  status === 'measuring' || status === 'bedside';

function begin(state: CaptureState, measurement: Measurement, now: Moment): CaptureState {
  const next = { ...state, measurement, trouble: null, lastId: state.lastId + 1 };
  return isCapturing(measurement)
    ? flushDrafts({ ...next, receipts: [], notice: null }, now)
    : next;
}

/** Nothing that is held here may bring a deleted event back. */
function followDeleted(state: CaptureState, ids: ReadonlySet<string>, now: Moment): CaptureState {
  const isGone = ({ event }: Receipt): boolean => ids.has(event.id) || ids.has(event.disputeId);
  const undone = state.receipts.find((receipt) => receipt.undo === 'running' && isGone(receipt));
  const notice = undone
    ? ({ kind: 'undone', event: undone.event, sinceMs: now.wallMs } as const)
    : state.notice;
  const next = changeDrafts(
    dropReceipts({ ...unfollow(state, isGone), notice }, isGone),
    ({ eventId, disputeId }) => ids.has(eventId) || ids.has(disputeId),
    () => [],
  );
  // Deleting may have made room.
  return retryDrafts(next, now);
}

function unfollow(state: CaptureState, isChosen: (receipt: Receipt) => boolean): CaptureState {
  const { measurement, receipts } = state;
  if (measurement.status !== 'bedside' || !receipts.slice(-1).some(isChosen)) return state;
  return { ...state, measurement: { ...measurement, following: null } };
}

const tick = (state: CaptureState, now: Moment): CaptureState =>
  tickReceipts(tickDrafts(tickMeasurement(state, now), now), now);

/** Every change to what is being captured. It reads no clock and touches no device. */
export function reduceCapture(
  state: CaptureState,
  action: CaptureAction,
  now: Moment,
): CaptureState {
  const { measurement, notice } = state;
  const isFree = !isCapturing(measurement);
  const microphone = { status: 'asking', sinceMs: now.monoMs } as const;
  const listening = { id: state.lastId + 1, started: now, microphone };

  switch (action.type) {
    case 'start':
    case 'keepMeasuring': {
      const { eventId, target } = action;
      const type = action.type === 'keepMeasuring' && notice?.kind === 'limit' ? notice.type : null;
      const fields = { ...listening, ...target, eventId, type, levels: NO_LEVELS, trace: [] };
      return isFree ? begin(state, { status: 'measuring', ...fields }, now) : state;
    }
    case 'stop':
      return measurement.status === 'measuring'
        ? endMeasuring(state, measurement, 'stopped', now)
        : state;
    case 'logHeard': {
      if (!isFree) return state;
      const event = tappedEvent(action.eventId, action.target, now);
      return storeEvent(withReceipt(state, { event, undo: 'offered' }, now), event, 'buzz', now);
    }

    case 'startBedside': {
      const fields = {
        ...listening,
        ...action.target,
        blocks: [],
        following: null,
        hasTapped: false,
      };
      return isFree ? begin(state, { status: 'bedside', ...fields }, now) : state;
    }
    case 'bedsideTap':
      return measurement.status === 'bedside'
        ? tapBedside(state, measurement, action.eventId, now)
        : state;
    case 'endBedside':
      return measurement.status === 'bedside'
        ? endBedside(state, measurement, 'person', now)
        : state;

    case 'startCalibration':
      return isFree ? begin(state, { status: 'calibrating', ...listening, trace: [] }, now) : state;
    case 'stopCalibration':
      return measurement.status === 'calibrating' ? { ...state, measurement: IDLE } : state;

    case 'tick':
      return tick(state, now);
    case 'left': {
      const away = { ...state, isInBackground: true };
      // The permission prompt itself sends the app to the background on Android.
      if (measurement.status !== 'idle' && measurement.microphone.status === 'asking') return away;
      return flushDrafts({ ...leave(away, now), receipts: [], trouble: null }, now);
    }
    case 'returned':
      return retryDrafts({ ...tick(state, now), isInBackground: false }, now);

    case 'undo': {
      const isIt = ({ event, undo }: Receipt): boolean =>
        event.id === action.eventId && undo === 'offered';
      return changeUndo(unfollow(state, isIt), isIt, 'running');
    }
    case 'undoFailed':
      return changeUndo(state, ({ event }) => event.id === action.eventId, 'offered');
    case 'deleted':
      return followDeleted(state, action.ids, now);

    case 'answered':
    case 'sample':
    case 'microphoneLost':
      return reduceMicrophone(state, action, now);

    case 'savedElsewhere':
      return action.events.reduce(
        (next, event) => followSaved(followDetails(next, event.id, event), event),
        state,
      );
    case 'enter':
      return reduceDrafts(followDetails(state, action.eventId, action.entered), action, now);
    case 'discardDraft': {
      const { eventId } = action;
      const isUnsaved = state.drafts.some(
        (draft) => draft.eventId === eventId && draft.status === 'unsaved',
      );
      return isUnsaved
        ? followDeleted(state, new Set([eventId]), now)
        : reduceDrafts(state, action, now);
    }
    default:
      return reduceDrafts(state, action, now);
  }
}
