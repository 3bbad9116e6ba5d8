import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { isCapturing, reduceCapture } from '@/capture/machine';
import { momentNow } from '@/capture/ports';
import {
  INITIAL_STATE,
  type CaptureAction,
  type CaptureState,
  type Draft,
  type Measuring,
  type Target,
} from '@/capture/state';
import type { EnteredDetails } from '@/domain/checkpoint';
import type { NoiseEvent } from '@/domain/event';

export const useCaptureStore = create<CaptureState>(() => INITIAL_STATE);

export function dispatch(action: CaptureAction): void {
  useCaptureStore.setState((state) => reduceCapture(state, action, momentNow()), true);
}

/** What the screens can ask of the capture machine. */
export const capture = {
  start: (target: Target): void => dispatch({ type: 'start', eventId: uuid(), target }),
  keepMeasuring: (target: Target): void =>
    dispatch({ type: 'keepMeasuring', eventId: uuid(), target }),
  stop: (): void => dispatch({ type: 'stop' }),
  logHeard: (target: Target): void => dispatch({ type: 'logHeard', eventId: uuid(), target }),
  undo: (eventId: string): void => dispatch({ type: 'undo', eventId }),

  startBedside: (target: Target): void => dispatch({ type: 'startBedside', target }),
  tapBedside: (): void => dispatch({ type: 'bedsideTap', eventId: uuid() }),
  endBedside: (): void => dispatch({ type: 'endBedside' }),

  startCalibration: (): void => dispatch({ type: 'startCalibration' }),
  stopCalibration: (): void => dispatch({ type: 'stopCalibration' }),

  openDraft: (disputeId: string, eventId: string): void =>
    dispatch({ type: 'openDraft', disputeId, eventId }),
  enter: (eventId: string, entered: EnteredDetails): void =>
    dispatch({ type: 'enter', eventId, entered }),
  saveDraft: (eventId: string): void => dispatch({ type: 'saveDraft', eventId }),
  discardDraft: (eventId: string): void => dispatch({ type: 'discardDraft', eventId }),
  flushDrafts: (): void => dispatch({ type: 'flushDrafts' }),

  noteSaved: (events: readonly NoiseEvent[]): void => dispatch({ type: 'savedElsewhere', events }),
  noteDeleted: (ids: readonly string[]): void => dispatch({ type: 'deleted', ids: new Set(ids) }),
};

/** True during a measurement and in Bedside mode. */
export const useIsMeasuring = (): boolean =>
  useCaptureStore(({ measurement }) => isCapturing(measurement));

export const useIsBedside = (): boolean =>
  useCaptureStore(({ measurement }) => measurement.status === 'bedside');

/** One value of the running measurement, so that a sample redraws only what shows it. */
export const useMeasuring = <T>(select: (measuring: Measuring) => T): T | undefined =>
  useCaptureStore(({ measurement }) =>
    measurement.status === 'measuring' ? select(measurement) : undefined,
  );

export const useOpenDraft = (): Draft | undefined =>
  useCaptureStore(({ drafts }) => drafts.find(({ isOpen }) => isOpen));
