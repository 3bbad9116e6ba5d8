import type { Meter, MicrophoneAccess } from '@/device/meter';
import type { Haptics, KeepAwake } from '@/device/system';
import type { NoiseEvent } from '@/domain/event';
import type { Repository } from '@/storage/repository';
import type { CaptureAction, CaptureState, Moment } from './state';

/** The machine, and all that the controller needs to carry out what it decides. */
export interface CapturePorts {
  getState(): CaptureState;
  subscribe(listener: (state: CaptureState) => void): () => void;
  dispatch(action: CaptureAction): void;

  meter: Meter;
  keepAwake: KeepAwake;
  haptics: Haptics;
  repository: Pick<Repository, 'loadCheckpoint' | 'saveCheckpoint'>;
  findEvent(disputeId: string, eventId: string): Promise<NoiseEvent | undefined>;
  saveEvent(event: NoiseEvent): Promise<void>;
  deleteEvent(event: NoiseEvent): Promise<void>;
  onAccess(access: MicrophoneAccess): void;
  /** Tells the person, and logs it. */
  showFailure(error: unknown): void;
}

export const momentNow = (): Moment => ({
  wallMs: Date.now(),
  monoMs: Math.floor(performance.now()),
});
