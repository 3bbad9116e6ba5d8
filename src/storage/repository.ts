import type { BackupReceipt, ReceiptKind } from '@/domain/backupReceipt';
import type { Checkpoint } from '@/domain/checkpoint';
import type { Dispute } from '@/domain/dispute';
import type { NoiseEvent } from '@/domain/event';
import type { DateKey } from '@/domain/localTime';
import type { EventLog } from '@/domain/log';
import type { Settings } from '@/domain/settings';
import type { Step } from '@/domain/step';
import type { Job } from '@/lib/job';

export interface DisputeList {
  /** Oldest first. */
  disputes: readonly Dispute[];
  /** Stored disputes that could not be read. They are left as they are. */
  unreadable: number;
  /** Disputes rebuilt after damage, which may lack records. Saving one takes it off this list. */
  salvagedIds?: readonly string[];
}

/** What was deleted on this phone. A record that went with its dispute is not listed itself. */
export interface Deleted {
  disputeIds: ReadonlySet<string>;
  /** Events and steps. An event that was moved is listed too, by the dispute that it left. */
  recordIds: ReadonlySet<string>;
  /** Some of the list could not be read. */
  isPartial?: boolean;
}

/** Whole dates, newest first, until both bounds are met or the log ends. */
export interface RecentWindow {
  since: DateKey;
  atLeast: number;
}

/**
 * The on-device store. Each save adds or replaces by id, so it is safe to retry, and has lasted
 * once it resolves. Failures reject with an `AppError`.
 */
export interface Repository {
  loadSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Settings>): Promise<Settings>;
  /** The way out of damaged settings. Records stay. */
  resetSettings(): Promise<void>;

  listDisputes(): Promise<DisputeList>;
  /** If its key can't be read, this rebuilds it from its pages. */
  saveDispute(dispute: Dispute): Promise<void>;
  /** Removes its events and steps in the same write. */
  deleteDispute(disputeId: string): Promise<void>;

  listEvents(disputeId: string, window?: RecentWindow): Promise<EventLog>;
  /** Some hundreds of the events that were written last, in no order, however long the log. */
  listLastWritten(disputeId: string): Promise<readonly NoiseEvent[]>;
  /** Reads no page of a sound log. */
  countEvents(disputeId: string): Promise<number>;
  saveEvent(event: NoiseEvent): Promise<void>;
  /** All or none. */
  saveEvents(disputeId: string, events: readonly NoiseEvent[], job?: Job): Promise<void>;
  /** All or none. */
  deleteEvents(disputeId: string, events: readonly NoiseEvent[]): Promise<void>;
  /** Takes events out of a dispute, and saves them in the one that they now name. All or none. */
  moveEvents(fromDisputeId: string, moved: readonly NoiseEvent[]): Promise<void>;

  /** Oldest first. */
  listSteps(disputeId: string): Promise<readonly Step[]>;
  saveSteps(disputeId: string, steps: readonly Step[]): Promise<void>;
  deleteStep(step: Step): Promise<void>;

  listDeleted(): Promise<Deleted>;

  loadReceipt(kind: ReceiptKind): Promise<BackupReceipt | null>;
  /** Null removes it. */
  saveReceipt(kind: ReceiptKind, receipt: BackupReceipt | null): Promise<void>;

  /** Without the events and drafts of anything that has been deleted. */
  loadCheckpoint(): Promise<Checkpoint | null>;
  /** Null removes it. */
  saveCheckpoint(checkpoint: Checkpoint | null): Promise<void>;

  /** If it is cut off, the store finishes it before it opens again. */
  deleteAll(): Promise<void>;
}
