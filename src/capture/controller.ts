import { startCheckpoints } from './checkpoints';
import { createDraftWriter } from './draftWriter';
import { createMicrophoneOwner } from './microphoneOwner';
import type { CapturePorts } from './ports';
import type { CaptureState } from './state';

const TICK_MS = 250;
/** For a line on screen that only waits to be taken away. */
const SLOW_TICK_MS = 2000;
const CHECKPOINT_MS = 2000;

/** Returns the way to set how often `work` runs. Null stops it. */
function createInterval(work: () => void): (everyMs: number | null) => void {
  let current: number | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  return (everyMs) => {
    if (everyMs === current) return;
    current = everyMs;
    clearInterval(timer);
    if (everyMs !== null) timer = setInterval(work, everyMs);
  };
}

/** Keeps the devices, the store and the timers in step with the machine. Returns the way to stop. */
export function runCapture(ports: CapturePorts): () => void {
  const { dispatch } = ports;
  const syncMicrophone = createMicrophoneOwner(ports);
  const syncWrites = createDraftWriter(ports);
  const saveCheckpoint = startCheckpoints(ports);
  const tickEvery = createInterval(() => dispatch({ type: 'tick' }));
  const checkpointEvery = createInterval(saveCheckpoint);
  let previous: CaptureState | undefined;

  function sync(state: CaptureState): void {
    const { measurement, drafts, receipts, notice } = state;
    const hasNewDrafts = drafts !== previous?.drafts;
    const hasNewReceipts = receipts !== previous?.receipts;
    const hasLeft = state.isInBackground && !previous?.isInBackground;
    previous = state;
    syncMicrophone(state);
    if (hasNewDrafts || hasNewReceipts) syncWrites(state);

    const isWriting = drafts.some(({ writeId }) => writeId !== null);
    const isTyping = drafts.some(({ isOpen }) => isOpen) && !state.isInBackground;
    const isBusy = measurement.status !== 'idle' || isWriting || isTyping;
    tickEvery(isBusy ? TICK_MS : notice || receipts.length > 0 ? SLOW_TICK_MS : null);
    checkpointEvery(isBusy ? CHECKPOINT_MS : null);
    // At once, since Android runs no timers in the background.
    if (hasLeft || (hasNewDrafts && !isWriting && !isTyping)) saveCheckpoint();
  }

  const unsubscribe = ports.subscribe(sync);
  dispatch({ type: 'returned' });
  return () => {
    dispatch({ type: 'left' });
    // Leaving ends nothing while the permission prompt is up.
    for (const type of ['stop', 'endBedside', 'stopCalibration'] as const) dispatch({ type });
    unsubscribe();
    tickEvery(null);
    checkpointEvery(null);
  };
}
