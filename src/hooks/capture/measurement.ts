import { AppState, type NativeEventSubscription } from 'react-native';
import type { MicrophoneAccess } from '@/device/meter';
import { MAX_MEASURED_SEC, type Timing } from '@/domain/event';
import { timestampNow } from '@/domain/localTime';
import type { Services } from '@/services/services';

const LIMIT_MS = MAX_MEASURED_SEC * 1000;

export interface Measured extends Timing {
  levelsDbfs: readonly number[];
  endedBy: 'person' | 'limit' | 'background' | 'interruption';
}

export interface MeasurementListener {
  onAccess(access: MicrophoneAccess): void;
  onSample(levelDbfs: number): void;
  /** The microphone is allowed but would not start. The clock runs on without it. */
  onMicrophoneFailed(): void;
  /** Called exactly once, with the microphone released. */
  onEnd(measured: Measured): void;
}

/** Times a noise from this moment and gathers its levels. Returns the way to stop. */
export function startMeasurement(
  { meter, keepAwake }: Pick<Services, 'meter' | 'keepAwake'>,
  listener: MeasurementListener,
): () => void {
  const startedAt = timestampNow();
  // Monotonic, so that a clock change can't stretch or shrink the event.
  const startedMs = performance.now();
  const levelsDbfs: number[] = [];
  let answeredMs = Infinity;
  const limit = setTimeout(() => {
    // Nobody was timing a noise while the permission prompt stood unanswered: only the tap counts.
    if (answeredMs - startedMs < LIMIT_MS) end('limit');
    else end('background', Infinity);
  }, LIMIT_MS);
  let appState: NativeEventSubscription | undefined;
  let isOver = false;

  function end(endedBy: Measured['endedBy'], silentMs: number = 0): void {
    if (isOver) return;
    isOver = true;
    const elapsedSec = Math.floor((performance.now() - silentMs - startedMs) / 1000);
    clearTimeout(limit);
    appState?.remove();
    meter.stop();
    keepAwake.release();
    const durationSec =
      endedBy === 'limit' ? MAX_MEASURED_SEC : Math.min(MAX_MEASURED_SEC, Math.max(1, elapsedSec));
    listener.onEnd({ startedAt, durationSec, levelsDbfs, endedBy });
  }

  async function openMicrophone(): Promise<void> {
    const access = await meter.requestAccess().finally(() => {
      answeredMs = performance.now();
      // The permission prompt itself backgrounds the app on Android, so listen only after it.
      if (isOver) return;
      appState = AppState.addEventListener('change', (state) => {
        if (state === 'background') end('background');
      });
    });
    listener.onAccess(access);
    if (isOver || access !== 'granted') return;
    await meter.start({
      onSample: (levelDbfs) => {
        if (isOver || !Number.isFinite(levelDbfs)) return;
        levelsDbfs.push(levelDbfs);
        listener.onSample(levelDbfs);
      },
      onError: (silentMs) =>
        levelsDbfs.length > 0 ? end('interruption', silentMs) : listener.onMicrophoneFailed(),
    });
  }

  keepAwake.hold();
  openMicrophone().catch(() => listener.onMicrophoneFailed());
  return () => end('person');
}
