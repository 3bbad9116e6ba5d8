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
  saveDispute(dispute: Dispute): Promise<void>;
  /** Removes its events and steps in the same write. */
  deleteDispute(disputeId: string): Promise<void>;

  listEvents(disputeId: string, window?: RecentWindow): Promise<EventLog>;
  /** Reads no page. */
  countEvents(disputeId: string): Promise<number>;
  saveEvent(event: NoiseEvent): Promise<void>;
  /** All or none. */
  saveEvents(disputeId: string, events: readonly NoiseEvent[], job?: Job): Promise<void>;
  /** All or none. */
  deleteEvents(disputeId: string, events: readonly NoiseEvent[]): Promise<void>;
  /** Takes events out of a dispute, and saves them in the one that they now name. */
  moveEvents(fromDisputeId: string, moved: readonly NoiseEvent[]): Promise<void>;

  /** Oldest first. */
  listSteps(disputeId: string): Promise<readonly Step[]>;
  saveSteps(disputeId: string, steps: readonly Step[]): Promise<void>;
  deleteStep(step: Step): Promise<void>;

  loadCheckpoint(): Promise<Checkpoint | null>;
  /** Null removes it. */
  saveCheckpoint(checkpoint: Checkpoint | null): Promise<void>;

  deleteAll(): Promise<void>;
}
