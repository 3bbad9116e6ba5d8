import type { NoiseEvent } from '@/domain/event';

/** For a sheet or dialog that confirms a change to the selected events. */
export interface SelectionActionProps {
  events: readonly NoiseEvent[];
  /** Says how many of them the filter hides, if any. */
  hiddenNote?: string;
  /** With the words that say what was done. */
  onDone: (message: string) => void;
  onCancel: () => void;
}
