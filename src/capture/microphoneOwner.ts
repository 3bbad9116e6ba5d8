import { logError } from '@/lib/logError';
import type { CapturePorts } from './ports';
import type { CaptureState, Microphone } from './state';

const OPEN_STATUSES: readonly Microphone['status'][] = ['opening', 'reopening', 'live', 'silent'];

/** The only code that starts or stops the meter, or holds the screen on. Call it with each state. */
export function createMicrophoneOwner(ports: CapturePorts): (state: CaptureState) => void {
  const { meter, keepAwake, haptics, dispatch } = ports;
  let askedId: number | undefined;
  let openId: number | undefined;
  let isAwake = false;

  const failed = (id: number) => (error: unknown) => {
    logError('Opening the microphone', error);
    dispatch({ type: 'microphoneLost', id, silentMs: 0 });
  };

  function ask(id: number): void {
    askedId = id;
    meter.requestAccess().then((access) => {
      ports.onAccess(access);
      dispatch({ type: 'answered', id, access });
    }, failed(id));
  }

  function open(id: number): void {
    meter
      .start({
        onSample: (levelDbfs, ageMs = 0) => dispatch({ type: 'sample', id, levelDbfs, ageMs }),
        onError: (silentMs) => dispatch({ type: 'microphoneLost', id, silentMs }),
      })
      .catch(failed(id));
  }

  return ({ measurement, isInBackground }) => {
    const current = measurement.status === 'idle' ? undefined : measurement;
    const isWanted =
      current && !isInBackground && OPEN_STATUSES.includes(current.microphone.status);
    const wantedId = isWanted ? current.id : undefined;
    if (wantedId !== openId) {
      if (openId !== undefined) meter.stop();
      openId = wantedId;
      if (wantedId !== undefined) open(wantedId);
    }
    if (isAwake !== Boolean(current)) {
      isAwake = !isAwake;
      if (isAwake) keepAwake.hold();
      else keepAwake.release();
    }
    if (current?.microphone.status === 'asking' && current.id !== askedId) {
      // Before the microphone opens: iOS mutes haptics while it is on, and Android's motor is heard.
      if (current.status === 'measuring') haptics.buzz('start');
      ask(current.id);
    }
  };
}
