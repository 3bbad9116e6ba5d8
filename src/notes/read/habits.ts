import type { DateKey } from '@/domain/localTime';
import type { DateOrder, PasteAnswers, PasteQuestion, PasteTopic } from '../note';
import { PASTE_ANSWERS } from '../note';
import { possibleOrders } from './dateParts';
import type { Scanned } from './scanEntries';

/** How this person writes, as far as their lines and answers show it. */
export interface Habits extends PasteAnswers {
  /** "10:30" is in the morning, since the evening is written "22:30". */
  is24Hour: boolean;
}

/** Gives the habit, or notes the question and goes on with its first answer. */
export type Ask = <Topic extends PasteTopic>(
  question: PasteQuestion & { topic: Topic },
) => NonNullable<PasteAnswers[Topic]>;

export function habitsOf(all: readonly Scanned[], today: DateKey): Habits {
  const orders = new Set<DateOrder>();
  let hasLateHour = false;
  let hasHalfDayWord = false;

  for (const { body, stamp } of all) {
    const { dates, times, left } = stamp ?? body;
    // "24/7" in a sentence settles nothing.
    if (dates.length > 0 && !dates[0].isLoose && (times.length > 0 || !/[a-z가-힣]/i.test(left))) {
      const possible = possibleOrders(dates[0], today);
      if (possible.length === 1) orders.add(possible[0]);
    }
    for (const { from, to = from } of body.times) {
      hasLateHour ||= [from, to].some(
        ({ hour, style }) => style !== 'spoken' && (hour > 12 || hour === 0),
      );
      hasHalfDayWord ||= Boolean(from.part ?? to.part);
    }
  }
  const [order] = orders.size === 1 ? orders : [];
  return { order, is24Hour: hasLateHour && !hasHalfDayWord };
}

/** `raised` gathers the questions that the paste itself does not settle. */
export const asker =
  (habits: PasteAnswers, answers: PasteAnswers, raised: PasteQuestion[]): Ask =>
  (question) => {
    const { topic } = question;
    if (!habits[topic]) raised.push(question);
    return (habits[topic] ?? answers[topic] ?? PASTE_ANSWERS[topic][0]) as never;
  };
