import type { Checkpoint } from '@/domain/checkpoint';
import { MEMO_LIMIT, type NoiseEvent } from '@/domain/event';
import { cleanText, textLength } from '@/domain/text';
import type { CaptureState, Draft, DraftAction, Moment } from './state';

const SLOW_WRITE_MS = 2000;
const IDLE_SHEET_MS = 120_000;

type Feedback = Extract<Draft, { status: 'new' }>['feedback'];

/** As much of a memo as can be stored. */
export const fittingMemo = (memo: string): string =>
  Array.from(cleanText(memo)).slice(0, MEMO_LIMIT).join('').trimEnd();

const isTooLong = ({ entered }: Draft): boolean => textLength(entered.memo ?? '') > MEMO_LIMIT;

/** True while something that the person logged or typed is known not to be in the store. */
export const isStuck = ({ status, error }: Draft): boolean =>
  status === 'unsaved' || Boolean(error);

const blankDraft = (eventId: string, disputeId: string, now: Moment): Draft => ({
  status: 'saved',
  eventId,
  disputeId,
  entered: {},
  isOpen: false,
  touchedMs: now.monoMs,
  writeId: null,
});

/** Replaces each chosen draft with what `change` gives: itself changed, or an empty list. */
export function changeDrafts(
  state: CaptureState,
  isChosen: (draft: Draft) => boolean,
  change: (draft: Draft) => Draft | [],
): CaptureState {
  if (!state.drafts.some(isChosen)) return state;
  return {
    ...state,
    drafts: state.drafts.flatMap((draft) => (isChosen(draft) ? change(draft) : draft)),
  };
}

function startWrites(
  state: CaptureState,
  isChosen: (draft: Draft) => boolean,
  now: Moment,
): CaptureState {
  let { lastId } = state;
  const next = changeDrafts(state, isChosen, (draft) => ({
    ...draft,
    writeId: ++lastId,
    touchedMs: now.monoMs,
  }));
  return next === state ? state : { ...next, lastId };
}

export const retryDrafts = (state: CaptureState, now: Moment): CaptureState =>
  startWrites(state, (draft) => isStuck(draft) && !draft.isOpen && draft.writeId === null, now);

/** Sends an event to the store, in place of any earlier form of it that is still on its way. */
export function storeEvent(
  state: CaptureState,
  event: NoiseEvent,
  feedback: Feedback,
  now: Moment,
): CaptureState {
  const isIt = ({ eventId }: Draft): boolean => eventId === event.id;
  const draft: Draft = {
    ...blankDraft(event.id, event.disputeId, now),
    status: 'new',
    event,
    feedback,
  };
  const drafts = [...state.drafts.filter((other) => !isIt(other)), draft];
  return startWrites({ ...state, drafts }, isIt, now);
}

/** Clears the way for the next tap, and saves whatever was entered. */
export function flushDrafts(state: CaptureState, now: Moment): CaptureState {
  const opensLater = (draft: Draft): boolean =>
    draft.status === 'new' && draft.feedback === 'sheet';
  return changeDrafts(
    startWrites(state, ({ isOpen }) => isOpen, now),
    (draft) => draft.isOpen || opensLater(draft),
    (draft) =>
      draft.status === 'new'
        ? { ...draft, isOpen: false, feedback: 'buzz' }
        : { ...draft, isOpen: false },
  );
}

function written(draft: Draft): Draft | [] {
  const { eventId, disputeId, touchedMs, entered } = draft;
  const saved = { status: 'saved', eventId, disputeId, touchedMs, writeId: null } as const;
  if (draft.status === 'new' && (draft.feedback === 'sheet' || draft.isOpen))
    return { ...saved, entered, isOpen: true };
  // What fits is stored; the whole text waits on Record for the person to shorten.
  return isTooLong(draft) ? { ...saved, entered: { memo: entered.memo }, isOpen: false } : [];
}

function asUnsaved(draft: Draft, opensFor: readonly Feedback[]): Draft {
  if (draft.status !== 'new') return draft;
  const { feedback, ...fields } = draft;
  return { ...fields, status: 'unsaved', isOpen: draft.isOpen || opensFor.includes(feedback) };
}

export function tickDrafts(state: CaptureState, now: Moment): CaptureState {
  const ageOf = ({ touchedMs }: Draft): number => now.monoMs - touchedMs;
  if (state.drafts.some((draft) => draft.isOpen && ageOf(draft) >= IDLE_SHEET_MS))
    return flushDrafts(state, now);
  return changeDrafts(
    state,
    (draft) => draft.status === 'new' && ageOf(draft) >= SLOW_WRITE_MS,
    (draft) => asUnsaved(draft, []),
  );
}

/** A draft moves with its event. A memo that waits to be shortened goes once it is rewritten. */
export const followSaved = (
  state: CaptureState,
  { id, disputeId, memo }: NoiseEvent,
): CaptureState =>
  changeDrafts(
    state,
    ({ eventId }) => eventId === id,
    (draft) => {
      const isWaiting = isTooLong(draft) && !draft.isOpen && !isStuck(draft);
      return isWaiting && memo !== fittingMemo(draft.entered.memo ?? '')
        ? []
        : { ...draft, disputeId };
    },
  );

function recover(state: CaptureState, { events, drafts }: Checkpoint, now: Moment): CaptureState {
  const found = new Map<string, Draft>();
  for (const event of events) {
    found.set(event.id, {
      ...blankDraft(event.id, event.disputeId, now),
      status: 'new',
      event,
      feedback: 'none',
    });
  }
  for (const { eventId, disputeId, entered } of drafts) {
    found.set(eventId, { ...(found.get(eventId) ?? blankDraft(eventId, disputeId, now)), entered });
  }
  // The screens can be rebuilt while this state lives on.
  for (const { eventId } of state.drafts) found.delete(eventId);
  const next = { ...state, drafts: [...state.drafts, ...found.values()] };
  return startWrites(next, ({ eventId }) => found.has(eventId), now);
}

export function reduceDrafts(state: CaptureState, action: DraftAction, now: Moment): CaptureState {
  const isIt = (draft: Draft): boolean =>
    'writeId' in action
      ? draft.writeId === action.writeId
      : 'eventId' in action && draft.eventId === action.eventId;
  const touchedMs = now.monoMs;
  switch (action.type) {
    case 'openDraft': {
      const drafts = state.drafts.some(isIt)
        ? state.drafts
        : [...state.drafts, blankDraft(action.eventId, action.disputeId, now)];
      return changeDrafts({ ...state, drafts }, isIt, (draft) => ({
        ...draft,
        isOpen: true,
        touchedMs,
      }));
    }
    case 'enter':
      return changeDrafts(state, isIt, (draft) => ({
        ...draft,
        entered: { ...draft.entered, ...action.entered },
        // A write from before this must not close the sheet on it.
        writeId: draft.status === 'new' ? draft.writeId : null,
        touchedMs,
      }));
    case 'saveDraft':
      return startWrites(
        changeDrafts(state, isIt, (draft) => asUnsaved(draft, [])),
        isIt,
        now,
      );
    case 'discardDraft':
      // Skip keeps an event whose first write is still under way.
      return changeDrafts(state, isIt, (draft) =>
        draft.status === 'new' ? { ...draft, entered: {}, isOpen: false } : [],
      );
    case 'flushDrafts':
      return retryDrafts(flushDrafts(state, now), now);
    case 'written':
      // The store works again, so whatever else is stuck gets another try.
      return state.drafts.some(isIt) ? retryDrafts(changeDrafts(state, isIt, written), now) : state;
    case 'writeFailed': {
      const isFree =
        state.measurement.status === 'idle' && !state.drafts.some(({ isOpen }) => isOpen);
      return changeDrafts(state, isIt, (draft) => ({
        ...asUnsaved(draft, isFree ? ['sheet', 'buzz'] : []),
        writeId: null,
        error: action.error,
      }));
    }
    case 'recovered':
      return recover(state, action.checkpoint, now);
  }
}
