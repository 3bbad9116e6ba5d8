import { parse, v5 as digestOf } from 'uuid';
import type { NoiseEvent, Timing } from '@/domain/event';
import type { Note, Passage } from '../note';
import type { Draft } from './draft';
import type { Scanned } from './scanEntries';

/** Stored keys are made from this and from `wordsOf`. Changing either lets old notes in twice. */
const NAMESPACE = parse('0c5f4f0e-7d0b-4a57-9b0a-6a3f1d2c8e41');

function wordsOf({ entry, stamp }: Scanned): string {
  const written = [stamp?.text, entry.body, entry.length, entry.rest].join('').toLowerCase();
  // Spaces, punctuation and emoji are left out. Half an emoji would also make the digest throw.
  return written.replace(/[\s!-/:-@[-`{-~\ud800-\udfff]+/g, '');
}

const minuteOf = ({ startedAt }: Timing): string => startedAt.slice(0, 16);

type Keyed = Omit<Note, keyof Passage | 'id'> & { isLogged: boolean };

/** Gives each draft its key, and finds those that the log or the lines above already hold. */
export function repeatFinder(
  events: readonly NoiseEvent[],
): (draft: Draft, scanned: Scanned) => Keyed {
  const keys = new Set(events.map(({ noteKey }) => noteKey));
  const minutes = new Set(events.map(minuteOf));
  const counts = new Map<string, number>();

  return ({ date, ...draft }, scanned) => {
    const words = date + wordsOf(scanned);
    const earlier = counts.get(words) ?? 0;
    counts.set(words, earlier + 1);
    const key = digestOf(`${earlier} ${words}`, NAMESPACE);
    const isTaken = draft.timings.some((timing) => minutes.has(minuteOf(timing)));
    const doubt = isTaken ? 'sameMinute' : (draft.doubt ?? (earlier > 0 ? 'repeated' : undefined));
    return { ...draft, key, doubt, isLogged: keys.has(key) };
  };
}
