import { create } from 'zustand';
import type { EventDetails, NoiseEvent } from '@/domain/event';

/** A captured event, and what has been entered for it in the sheet. */
export interface Draft {
  event: NoiseEvent;
  changes: Partial<EventDetails>;
  /** False while the event itself exists only here. */
  isStored: boolean;
  /** Why the last save failed. */
  error?: unknown;
  /** Set aside, out of the button's way, with a memo too long to save. */
  isParked?: boolean;
  reachedLimit?: boolean;
}

interface DraftsState {
  drafts: readonly Draft[];
  /** The event logged last, which Record offers to add details to. */
  lastLogged: NoiseEvent | null;
}

export const useDraftsStore = create<DraftsState>(() => ({ drafts: [], lastLogged: null }));

export function closeDraft(eventId: string): void {
  useDraftsStore.setState(({ drafts }) => ({
    drafts: drafts.filter(({ event }) => event.id !== eventId),
  }));
}

/** Adds the draft, or replaces the one for its event. */
export function putDraft(draft: Draft): void {
  useDraftsStore.setState(({ drafts }) => ({
    drafts: [...new Map([...drafts, draft].map((each) => [each.event.id, each])).values()],
  }));
}

/** Opens the sheet for a stored event, with whatever was typed for it before. */
export function openDraft(event: NoiseEvent): void {
  const earlier = useDraftsStore.getState().drafts.find((draft) => draft.event.id === event.id);
  putDraft({ event, changes: {}, isStored: true, ...earlier, isParked: false });
}

/** Follows saves made elsewhere, so that a draft never writes an older copy back. */
export function followSaved(saved: readonly NoiseEvent[]): void {
  const latest = (event: NoiseEvent): NoiseEvent =>
    saved.find(({ id }) => id === event.id) ?? event;
  useDraftsStore.setState(({ drafts, lastLogged }) => ({
    drafts: drafts
      .filter(({ event, isParked }) => !isParked || latest(event).memo === event.memo)
      .map((draft) => ({ ...draft, event: latest(draft.event) })),
    lastLogged: lastLogged && latest(lastLogged),
  }));
}

/** Follows deletes, so that a draft never brings an event back. */
export function followDeleted(isDeleted: (event: NoiseEvent) => boolean): void {
  useDraftsStore.setState(({ drafts, lastLogged }) => ({
    drafts: drafts.filter(({ event }) => !isDeleted(event)),
    lastLogged: lastLogged && isDeleted(lastLogged) ? null : lastLogged,
  }));
}

export const useOpenDraft = (): Draft | undefined =>
  useDraftsStore(({ drafts }) => drafts.find(({ isParked }) => !isParked));

export const outcomeOf = ({ error, reachedLimit }: Draft): 'failed' | 'limit' | 'saved' =>
  error ? 'failed' : reachedLimit ? 'limit' : 'saved';
