import { v4 as uuid } from 'uuid';
import type { NoiseEvent } from '@/domain/event';
import { toDateKey } from '@/domain/localTime';
import type { TimingBounds } from '@/domain/timingRules';
import { pacer, stageOf, type Job } from '@/lib/job';
import type { PasteAnswers, PasteQuestion, Reading } from './note';
import type { Context } from './read/draft';
import { asker, habitsOf } from './read/habits';
import { readEntry } from './read/readEntry';
import { repeatFinder } from './read/repeats';
import { scanEntries } from './read/scanEntries';

export interface ReadRequest {
  text: string;
  answers: PasteAnswers;
  bounds: TimingBounds;
  /** The dispute's whole log. */
  events: readonly NoiseEvent[];
}

/** Reads pasted notes that `refusalOf` has let through. See docs/notes.md. */
export async function readNotes(
  { text, answers, bounds, events }: ReadRequest,
  job: Job = {},
): Promise<Reading> {
  const all = await scanEntries(text, stageOf(job, 0, 0.5));
  const pace = pacer(stageOf(job, 0.5, 1));
  const today = toDateKey(bounds.now);
  const habits = habitsOf(all, today);
  const raised: PasteQuestion[] = [];
  const context: Context = {
    today,
    bounds,
    is24Hour: habits.is24Hour,
    ask: asker(habits, answers, raised),
  };
  const withRepeats = repeatFinder(events);
  const reading: Reading = { questions: [], waiting: 0, notes: [], logged: [], unread: [] };
  const firstIndex = all.findIndex(
    ({ entry, body, stamp }) => entry.kind === 'header' || stamp || body.times.length > 0,
  );

  for (const [index, scanned] of all.entries()) {
    await pace(index / all.length);
    const { entry } = scanned;
    if (entry.kind === 'header') {
      // Lines with no time above the first header are the table's title.
      if (index === firstIndex) reading.unread = [];
      continue;
    }

    const outcome = readEntry(scanned, context);
    const questions = raised.splice(0);
    for (const question of questions) {
      if (!reading.questions.some(({ topic }) => topic === question.topic))
        reading.questions.push(question);
    }
    const passage = { line: entry.line, lastLine: entry.lastLine, text: entry.text };
    if (questions.some(({ topic }) => !answers[topic])) reading.waiting++;
    else if (typeof outcome === 'string') reading.unread.push({ ...passage, cause: outcome });
    else {
      for (const draft of outcome) {
        const { isLogged, ...note } = withRepeats(draft, scanned);
        reading[isLogged ? 'logged' : 'notes'].push({ ...passage, ...note, id: uuid() });
      }
    }
  }
  return reading;
}
