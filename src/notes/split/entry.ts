import type { EventDetails } from '@/domain/event';
import type { Passage } from '../note';

/** Far more than a memo and its date. A longer note is refused without being searched. */
export const LONGEST_ENTRY = 2000;

/** The words of a line, a table row or a chat message, sorted by what they can tell. */
export interface Fields {
  /** Holds the date and time. What is left of it begins the memo. */
  body: string;
  /** More of the memo. A date or time in it is not the noise's own. */
  rest?: string;
  /** A table's duration cell. */
  length?: string;
  /** When a chat message was sent. */
  stamp?: string;
  /** It begins with a bullet or a list number. */
  isListed?: boolean;
  /** What a table's columns state outright. */
  details?: Partial<EventDetails>;
  /** To read instead if the body has no time, for a table with no column known to hold it. */
  otherwise?: string;
}

export interface Entry extends Passage, Fields {
  kind: 'line' | 'row' | 'message' | 'header' | 'blank';
}
