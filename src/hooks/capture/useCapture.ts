import { v4 as uuid } from 'uuid';
import { newEvent } from '@/domain/editing';
import type { NoiseEvent } from '@/domain/event';
import { timestampNow } from '@/domain/localTime';
import { approxDb, loudnessOf } from '@/domain/loudness';
import { useServices } from '@/services/services';
import { addToTrace, useCaptureStore } from '@/stores/capture.store';
import { putDraft, useDraftsStore } from '@/stores/drafts.store';
import { useSaveEvents } from '../mutations/useEventWrites';
import { useActiveDispute } from '../queries/useDisputes';
import { useSetMicrophoneAccess } from '../queries/useMicrophoneAccess';
import { useSettings } from '../queries/useSettings';
import { startMeasurement, type Measured } from './measurement';

interface Capture {
  /** False unless an open dispute is selected. */
  canLog: boolean;
  start: () => void;
  stop: () => void;
  /** Logs a noise that is already over. */
  logHeard: () => void;
}

export function useCapture(): Capture {
  const services = useServices();
  const { haptics } = services;
  const dispute = useActiveDispute();
  const { dbOffset } = useSettings();
  const saveEvents = useSaveEvents();
  const onAccess = useSetMicrophoneAccess();
  const openId = dispute?.status === 'active' ? dispute.id : undefined;

  async function keep(event: NoiseEvent, endedBy?: Measured['endedBy']): Promise<void> {
    const draft = { event, changes: {}, reachedLimit: endedBy === 'limit' };
    try {
      await saveEvents.mutateAsync([event]);
      useDraftsStore.setState({ lastLogged: event });
      // After a screen lock the sheet would only be in the way of the next tap.
      if (endedBy && endedBy !== 'background') putDraft({ ...draft, isStored: true });
      haptics.buzz('saved');
    } catch (error) {
      putDraft({ ...draft, isStored: false, error });
      haptics.buzz('failed');
    }
  }

  function start(): void {
    if (!openId || useCaptureStore.getState().running) return;
    // Before the microphone opens: iOS mutes haptics while it is on, and Android's motor is heard.
    haptics.buzz('start');
    const stop = startMeasurement(services, {
      onAccess,
      onSample: (levelDbfs) => addToTrace(approxDb(levelDbfs, dbOffset)),
      onMicrophoneFailed: () => useCaptureStore.setState({ microphoneFailed: true }),
      onEnd: ({ levelsDbfs, endedBy, ...timing }) => {
        useCaptureStore.setState({ running: null, trace: [] });
        const loudness = loudnessOf(levelsDbfs, dbOffset);
        const reading = loudness
          ? { ...loudness, dbOffset, source: 'measured' as const }
          : { source: 'no_mic' as const };
        void keep(newEvent(uuid(), { disputeId: openId, ...timing, ...reading }), endedBy);
      },
    });
    const running = { startedMs: performance.now(), stop };
    useCaptureStore.setState({ running, microphoneFailed: false });
  }

  function logHeard(): void {
    if (!openId || useCaptureStore.getState().running) return;
    const timing = { startedAt: timestampNow(), durationSec: 1 };
    void keep(newEvent(uuid(), { disputeId: openId, source: 'manual', ...timing }));
  }

  return {
    canLog: openId !== undefined,
    start,
    stop: () => useCaptureStore.getState().running?.stop(),
    logHeard,
  };
}
