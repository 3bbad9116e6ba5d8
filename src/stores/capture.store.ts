import { create } from 'zustand';

export const TRACE_LENGTH = 36;

interface CaptureState {
  /** `startedMs` is on the monotonic clock. */
  running: { startedMs: number; stop: () => void } | null;
  /** The latest levels in approximate dB. Only the live level reads it. */
  trace: readonly number[];
  microphoneFailed: boolean;
}

export const useCaptureStore = create<CaptureState>(() => ({
  running: null,
  trace: [],
  microphoneFailed: false,
}));

export const useIsMeasuring = (): boolean => useCaptureStore(({ running }) => running !== null);

export function addToTrace(db: number): void {
  useCaptureStore.setState(({ trace }) => ({ trace: [...trace, db].slice(-TRACE_LENGTH) }));
}
