import { newEvent, type EventFields } from '@/domain/editing';
import type { NoiseEvent, Timing } from '@/domain/event';
import type { Note } from './note';

/** What the person has done with one note. */
export interface Decision {
  isTicked?: boolean;
  /** The answer to its question. */
  timing?: Timing;
  correction?: EventFields;
}
/** By each note's key, so that they outlast another reading of the same text. */
export type Decisions = ReadonlyMap<string, Decision>;

export const isTicked = (note: Note, decision?: Decision): boolean =>
  decision?.isTicked ?? note.doubt === undefined;

/** The reading that holds. Undefined while the note's question has no answer. */
export const chosenTiming = (
  { timings, question }: Note,
  decision?: Decision,
): Timing | undefined =>
  question
    ? timings.find(
        ({ startedAt, durationSec }) =>
          startedAt === decision?.timing?.startedAt && durationSec === decision.timing.durationSec,
      )
    : timings[0];

export function fieldsOf(note: Note, decision?: Decision): EventFields | undefined {
  const timing = chosenTiming(note, decision);
  return decision?.correction ?? (timing && { ...note.details, ...timing });
}

/** The ticked notes: those that can be added, and those that still need an answer. */
export function tickedNotes(
  notes: readonly Note[],
  decisions: Decisions,
): Record<'ready' | 'open', Note[]> {
  const ticked: Record<'ready' | 'open', Note[]> = { ready: [], open: [] };
  for (const note of notes) {
    const decision = decisions.get(note.key);
    if (!isTicked(note, decision)) continue;
    ticked[(decision?.correction ?? chosenTiming(note, decision)) ? 'ready' : 'open'].push(note);
  }
  return ticked;
}

/** The event of a note. With no answer yet it has the first reading, for the form to start from. */
export function eventOf(note: Note, decision: Decision | undefined, disputeId: string): NoiseEvent {
  const fields = fieldsOf(note, decision) ?? { ...note.details, ...note.timings[0] };
  return newEvent(note.id, {
    ...fields,
    disputeId,
    source: 'manual',
    entry: 'pasted',
    noteKey: note.key,
  });
}
