import type { Checkpoint } from '@/domain/checkpoint';
import { instantOf } from '@/domain/localTime';
import { logError } from '@/lib/logError';
import { followedEvent } from './bedside';
import { measuredEvent } from './events';
import { momentNow, type CapturePorts } from './ports';
import type { CaptureState, Moment } from './state';

/** What would be lost if the app were killed now. Null if nothing. */
export function checkpointOf(state: CaptureState, now: Moment): Checkpoint | null {
  const { measurement } = state;
  const running =
    measurement.status === 'measuring'
      ? measuredEvent(measurement, now)
      : followedEvent(state, now);
  const events = state.drafts
    .flatMap((draft) => (draft.status === 'saved' ? [] : draft.event))
    .concat(running ?? []);
  const drafts = state.drafts
    .filter(({ entered }) => Object.keys(entered).length > 0)
    .map(({ eventId, disputeId, entered }) => ({ eventId, disputeId, entered }));
  return events.length + drafts.length > 0 ? { events, drafts } : null;
}

/** Resolves to whether there was a checkpoint. */
async function recover({ repository, findEvent, dispatch }: CapturePorts): Promise<boolean> {
  const checkpoint = await repository.loadCheckpoint();
  if (!checkpoint) return false;
  const events = [];
  for (const event of checkpoint.events) {
    // The app may have been killed after the event was stored, and before this was cleared.
    const stored = await findEvent(event.disputeId, event.id);
    if (!stored || instantOf(stored.updatedAt) < instantOf(event.updatedAt)) events.push(event);
  }
  dispatch({ type: 'recovered', checkpoint: { ...checkpoint, events } });
  return true;
}

/** Takes up what the last run left unsaved. Returns the way to bring the checkpoint up to date. */
export function startCheckpoints(ports: CapturePorts): () => void {
  let written = JSON.stringify(null);
  let isQueued = false;
  let isFailing = false;
  let queue = recover(ports).then(
    (wasFound) => {
      if (wasFound) written = '';
    },
    (error: unknown) => logError('Reading the checkpoint', error),
  );

  async function write(): Promise<void> {
    isQueued = false;
    const checkpoint = checkpointOf(ports.getState(), momentNow());
    const text = JSON.stringify(checkpoint);
    if (text === written && !isFailing) return;
    try {
      await ports.repository.saveCheckpoint(checkpoint);
      written = text;
      isFailing = false;
    } catch (error) {
      if (!isFailing) logError('Saving a checkpoint', error);
      isFailing = true;
    }
  }

  return () => {
    if (!isQueued) queue = queue.then(write);
    isQueued = true;
  };
}
