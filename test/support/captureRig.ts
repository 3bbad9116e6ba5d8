import { runCapture } from '@/capture/controller';
import { capture, dispatch, useCaptureStore } from '@/stores/capture.store';
import { DISPUTE_ID } from './builders';

export const TARGET = { disputeId: DISPUTE_ID, dbOffset: 0 };

/** The machine and its controller, on a meter and a store that answer when the test says so. */
export function captureRig(now = new Date('2026-03-18T23:50:00+09:00')) {
  jest.useFakeTimers({ now });
  useCaptureStore.setState(useCaptureStore.getInitialState());
  const rig = {
    events: new Map(),
    checkpoint: null,
    writes: 0,
    /** Every listener that the meter was ever given, and the ways to fail their starts. */
    streams: [],
    prompts: [],
    isMicrophoneOn: false,
    isAwake: false,
    failsToSave: false,
    state: useCaptureStore.getState,
    wait: (ms = 0) => jest.advanceTimersByTimeAsync(ms),
    answer(access = 'granted') {
      for (const resolve of rig.prompts.splice(0)) resolve(access);
      return rig.wait();
    },
    /** One sample in approximate dB for each 100 ms. */
    hear(levels) {
      for (const db of levels) {
        jest.advanceTimersByTime(100);
        if (rig.isMicrophoneOn) rig.streams.at(-1).onSample(db - 100);
      }
      return rig.wait();
    },
    startBedside() {
      capture.startBedside(TARGET);
      return rig.answer();
    },
  };
  const write = (change) => async (value) => {
    if (rig.failsToSave) throw new Error('full');
    rig.writes++;
    change(value);
  };
  const stop = runCapture({
    ...useCaptureStore,
    dispatch,
    meter: {
      requestAccess: () => new Promise((resolve) => rig.prompts.push(resolve)),
      start: (listener) => {
        rig.isMicrophoneOn = true;
        return new Promise((_resolve, reject) => rig.streams.push({ ...listener, reject }));
      },
      stop: () => (rig.isMicrophoneOn = false),
    },
    keepAwake: { hold: () => (rig.isAwake = true), release: () => (rig.isAwake = false) },
    haptics: { buzz: () => undefined },
    repository: {
      loadCheckpoint: async () => null,
      saveCheckpoint: write((checkpoint) => (rig.checkpoint = checkpoint)),
    },
    findEvent: async (_disputeId, id) => rig.events.get(id),
    saveEvent: write((event) => rig.events.set(event.id, event)),
    deleteEvent: write(({ id }) => rig.events.delete(id)),
    onAccess: () => undefined,
    showFailure: () => undefined,
  });
  return Object.assign(rig, { stop });
}
