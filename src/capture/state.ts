import type { MicrophoneAccess } from '@/device/meter';
import type { Checkpoint, EnteredDetails } from '@/domain/checkpoint';
import type { NoiseEvent, NoiseType } from '@/domain/event';
import type { LevelTotals } from '@/domain/loudness';
import type { Block, Noise } from './lookBack';

export interface Moment {
  wallMs: number;
  /** Monotonic, so that a clock change can't stretch or shrink an event. */
  monoMs: number;
}

export interface Microphone {
  /** `silent` is open but gives no sound. `reopening` follows a failure in Bedside mode. */
  status: 'asking' | 'opening' | 'live' | 'silent' | 'reopening' | 'denied' | 'failed';
  /** When the status was set, or the last sample came. */
  sinceMs: number;
}

interface Listening {
  /** Callbacks name it, so that those of an earlier measurement are dropped. */
  id: number;
  started: Moment;
  microphone: Microphone;
}

/** Where events go, and the calibration that they are measured with. */
export interface Target {
  disputeId: string;
  dbOffset: number;
}

export interface Measuring extends Listening, Target {
  status: 'measuring';
  eventId: string;
  /** Carried over by Keep measuring. */
  type: NoiseType | null;
  levels: LevelTotals;
  /** The latest samples in dBFS, for the live level. */
  trace: readonly number[];
}

export interface Calibrating extends Listening {
  status: 'calibrating';
  trace: readonly number[];
}

export interface Bedside extends Listening, Target {
  status: 'bedside';
  blocks: readonly Block[];
  /** The noise of the last receipt, until it ends. */
  following: Noise | null;
  hasTapped: boolean;
}

export type Measurement = { status: 'idle' } | Measuring | Calibrating | Bedside;

interface DraftFields {
  eventId: string;
  disputeId: string;
  entered: EnteredDetails;
  /** Whether its sheet is showing. */
  isOpen: boolean;
  /** When it was last opened, typed in or written. */
  touchedMs: number;
  /** The write that is under way. */
  writeId: number | null;
  /** Why the last write failed. */
  error?: unknown;
}

/** An event or its details on the way to the store. */
export type Draft = DraftFields &
  (
    | { status: 'new'; event: NoiseEvent; feedback: 'sheet' | 'buzz' | 'none' }
    /** Its first write failed or is slow, so the screen says so. */
    | { status: 'unsaved'; event: NoiseEvent }
    /** With no copy of the event, it can't write an older one back. */
    | { status: 'saved' }
  );

/** An event that was just logged, as the screen confirms it. */
export interface Receipt {
  event: NoiseEvent;
  loggedMs: number;
  /** In Bedside mode, when its noise ended. The stored duration is rounded down. */
  noiseEndMs?: number;
  undo: 'offered' | 'running' | 'none';
}

export type BedsideEnd = 'person' | 'left' | 'timeUp';

/** What Record says for a while about the last thing that happened. Times are on the wall clock. */
export type Notice = { sinceMs: number } & (
  | { kind: 'limit'; eventId: string; disputeId: string; type: NoiseType | null }
  | { kind: 'undone'; event: Pick<NoiseEvent, 'startedAt'> }
  | { kind: 'bedsideEnded'; reason: BedsideEnd }
);

export interface CaptureState {
  measurement: Measurement;
  drafts: readonly Draft[];
  /** Oldest first. In Bedside mode, all of the night's. */
  receipts: readonly Receipt[];
  notice: Notice | null;
  /** Why the last measurement had no microphone. */
  trouble: 'denied' | 'failed' | null;
  isInBackground: boolean;
  /** The last id given to a measurement or a write. */
  lastId: number;
}

export const IDLE: Measurement = { status: 'idle' };

export const INITIAL_STATE: CaptureState = {
  measurement: IDLE,
  drafts: [],
  receipts: [],
  notice: null,
  trouble: null,
  isInBackground: false,
  lastId: 0,
};

export type MicrophoneAction = { id: number } & (
  | { type: 'answered'; access: MicrophoneAccess }
  | { type: 'sample'; levelDbfs: number; ageMs: number }
  | { type: 'microphoneLost'; silentMs: number }
);

export type DraftAction =
  | { type: 'openDraft'; eventId: string; disputeId: string }
  | { type: 'enter'; eventId: string; entered: EnteredDetails }
  | { type: 'saveDraft' | 'discardDraft'; eventId: string }
  | { type: 'flushDrafts' }
  | { type: 'written'; writeId: number }
  | { type: 'writeFailed'; writeId: number; error: unknown }
  | { type: 'recovered'; checkpoint: Checkpoint };

export type CaptureAction =
  | { type: 'start' | 'keepMeasuring' | 'logHeard'; eventId: string; target: Target }
  | { type: 'startBedside'; target: Target }
  | { type: 'bedsideTap'; eventId: string }
  | { type: 'stop' | 'endBedside' | 'startCalibration' | 'stopCalibration' }
  | { type: 'tick' | 'left' | 'returned' }
  | { type: 'undo' | 'undoFailed'; eventId: string }
  | { type: 'savedElsewhere'; events: readonly NoiseEvent[] }
  /** The ids of events, or of a dispute. */
  | { type: 'deleted'; ids: ReadonlySet<string> }
  | MicrophoneAction
  | DraftAction;
