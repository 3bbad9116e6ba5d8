import { create } from 'zustand';
import type { Note, PasteAnswers, Reading } from '@/notes/note';
import type { Decision, Decisions } from '@/notes/review';

/** A paste that has not been added yet. It outlasts its screens, so going back loses nothing. */
export interface NotesDraft {
  text: string;
  answers: PasteAnswers;
  reading?: Reading;
  decisions: Decisions;
}

export const useNotesStore = create<NotesDraft>(() => ({
  text: '',
  answers: {},
  reading: undefined,
  decisions: new Map(),
}));

/** Other text may be written another way, so its questions are asked afresh. */
export const setNotesText = (text: string): void => useNotesStore.setState({ text, answers: {} });

export function decide(notes: readonly Note[], changes: Decision): void {
  const decisions = new Map(useNotesStore.getState().decisions);
  for (const { key } of notes) decisions.set(key, { ...decisions.get(key), ...changes });
  useNotesStore.setState({ decisions });
}

export const clearNotes = (): void => useNotesStore.setState(useNotesStore.getInitialState());
