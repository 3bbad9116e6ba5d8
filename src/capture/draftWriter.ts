import type { EnteredDetails } from '@/domain/checkpoint';
import type { NoiseEvent } from '@/domain/event';
import { revised } from '@/domain/record';
import { logError } from '@/lib/logError';
import { fittingMemo } from './drafts';
import type { CapturePorts } from './ports';
import type { CaptureAction, CaptureState, Draft } from './state';

/** The event itself if nothing differs. */
function withEntered(event: NoiseEvent, entered: EnteredDetails): NoiseEvent {
  const { type = event.type, wokeMe = event.wokeMe } = entered;
  const memo = entered.memo === undefined ? event.memo : fittingMemo(entered.memo) || null;
  const isSame = type === event.type && wokeMe === event.wokeMe && memo === event.memo;
  return isSame ? event : revised(event, { type, wokeMe, memo });
}

/** Carries out each write and each Undo that a state asks for, once. Call it with each state. */
export function createDraftWriter(ports: CapturePorts): (state: CaptureState) => void {
  const { dispatch, getState } = ports;
  const running = new Set<number | string>();

  function runOnce(key: number | string, work: () => Promise<CaptureAction>): void {
    if (running.has(key)) return;
    running.add(key);
    void work().then((outcome) => {
      running.delete(key);
      dispatch(outcome);
    });
  }

  function buzz(draft: Draft, kind: 'saved' | 'failed'): void {
    const isFirstAnswer = draft.status === 'new' && draft.feedback !== 'none';
    if (isFirstAnswer && getState().measurement.status === 'idle') ports.haptics.buzz(kind);
  }

  /** A toast would be a bright light at the bedside, and a nag on each retry. */
  function report(error: unknown, isAwaited: boolean): void {
    if (isAwaited && getState().measurement.status !== 'bedside') ports.showFailure(error);
    else logError('Saving an event', error);
  }

  async function write(draft: Draft, writeId: number): Promise<CaptureAction> {
    try {
      const stored =
        draft.status === 'saved'
          ? await ports.findEvent(draft.disputeId, draft.eventId)
          : undefined;
      const base = draft.status === 'saved' ? stored : draft.event;
      const event = base && withEntered(base, draft.entered);
      if (event && event !== stored) await ports.saveEvent(event);
      buzz(draft, 'saved');
      return { type: 'written', writeId };
    } catch (error) {
      buzz(draft, 'failed');
      report(error, draft.isOpen || !draft.error);
      return { type: 'writeFailed', writeId, error };
    }
  }

  async function undo(event: NoiseEvent): Promise<CaptureAction> {
    try {
      await ports.deleteEvent(event);
      return { type: 'deleted', ids: new Set([event.id]) };
    } catch (error) {
      report(error, true);
      return { type: 'undoFailed', eventId: event.id };
    }
  }

  return ({ drafts, receipts }) => {
    for (const draft of drafts) {
      const { writeId } = draft;
      if (writeId !== null) runOnce(writeId, () => write(draft, writeId));
    }
    for (const { event, undo: status } of receipts) {
      if (status === 'running') runOnce(event.id, () => undo(event));
    }
  };
}
