import type { EventDetails, Timing } from '@/domain/event';
import type { DateKey } from '@/domain/localTime';
import type { TimingRule } from '@/domain/timingRules';

/** What is asked once for a whole paste, with the answers that each question has. */
export const PASTE_ANSWERS = {
  /** How "11/3" is read. */
  order: ['monthFirst', 'dayFirst'],
  /** What a number with no unit counts. */
  unit: ['minutes', 'seconds', 'hours', 'none'],
  /** When a chat message that gives a length was sent. */
  sent: ['atStart', 'atEnd'],
} as const;
export type PasteTopic = keyof typeof PASTE_ANSWERS;
export type PasteAnswers = { [Topic in PasteTopic]?: (typeof PASTE_ANSWERS)[Topic][number] };
export type DateOrder = NonNullable<PasteAnswers['order']>;

export interface PasteQuestion {
  topic: PasteTopic;
  /** The words that raised it. */
  example: string;
  /** The example's date under each order. */
  dates?: Record<DateOrder, DateKey>;
}

/** What sets the readings of one note apart. */
export type RowQuestion = 'halfDay' | 'date' | 'weekday' | 'start' | 'length';

/** Why a note starts unticked. */
export type Doubt =
  | 'secondTime'
  | 'otherTime'
  | 'notNoise'
  | 'unsureDate'
  | 'unsureLength'
  | 'repeated'
  | 'sameMinute';

/** Why a line gives no event. */
export type Cause =
  | TimingRule
  | 'noDateOrTime'
  | 'noDate'
  | 'noTime'
  | 'relativeDate'
  | 'badDate'
  | 'badTime'
  | 'badLength'
  | 'onlyEnd'
  | 'unclear'
  | 'tooLong';

/** A part of the pasted text. Lines count from 1. */
export interface Passage {
  line: number;
  lastLine: number;
  text: string;
}

export interface Note extends Passage {
  /** Its event's id, so that a retried save can't add it twice. */
  id: string;
  /** The same whenever this note is pasted. Its event keeps it as `noteKey`. */
  key: string;
  /** The one reading, or those to choose from if there is a question. */
  timings: Timing[];
  question?: RowQuestion;
  doubt?: Doubt;
  details: EventDetails;
}

export interface UnreadLine extends Passage {
  cause: Cause;
}

export interface Reading {
  questions: PasteQuestion[];
  /** How many lines wait for an answer to one of `questions`. */
  waiting: number;
  notes: Note[];
  /** The notes that an earlier paste added. */
  logged: Note[];
  unread: UnreadLine[];
}
