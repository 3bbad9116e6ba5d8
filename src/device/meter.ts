/** `askable` was answered before, but the system will ask again, as after "Only this time". */
export type MicrophoneAccess = 'granted' | 'denied' | 'undetermined' | 'askable';

export interface MeterListener {
  /** The level of about 100 ms of sound, from −160 to 0, which ended `ageMs` ago. */
  onSample(levelDbfs: number, ageMs?: number): void;
  /** The sound stopped coming that long ago, as in a phone call. The microphone is released. */
  onError(silentMs: number): void;
}

export interface Meter {
  /** Never prompts. */
  access(): Promise<MicrophoneAccess>;
  /** Prompts if the system still allows it. */
  requestAccess(): Promise<MicrophoneAccess>;
  /** Rejects if the microphone can't be opened. */
  start(listener: MeterListener): Promise<void>;
  /** Releases the microphone, also when `start` has not finished. Safe to repeat. */
  stop(): void;
  /** A finger is on the screen: the sound around this moment is the person's own. */
  noteTouch(): void;
}
