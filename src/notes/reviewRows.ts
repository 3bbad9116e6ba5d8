import type { Note, Reading, UnreadLine } from './note';

export type Section = 'asked' | 'doubted' | 'unread' | 'ready' | 'logged';

export type ReviewRow =
  | { kind: 'heading'; key: string; section: Section; rows: ReviewRow[] }
  | { kind: 'note'; key: string; note: Note }
  | { kind: 'logged'; key: string; note: Note }
  | { kind: 'unread'; key: string; unread: UnreadLine };

const sectionOf = ({ doubt, question }: Note): Section =>
  doubt ? 'doubted' : question ? 'asked' : 'ready';

const headed = (section: Section, rows: ReviewRow[]): ReviewRow[] =>
  rows.length > 0 ? [{ kind: 'heading', key: section, section, rows }, ...rows] : [];

/** What needs the person comes first. A row stays where it is when answered or ticked. */
export function reviewRows({ notes, logged, unread }: Reading): ReviewRow[] {
  const noteRows = (section: Section): ReviewRow[] =>
    notes
      .filter((note) => sectionOf(note) === section)
      .map((note) => ({ kind: 'note', key: note.key, note }));
  return [
    ...headed('asked', noteRows('asked')),
    ...headed('doubted', noteRows('doubted')),
    ...headed(
      'unread',
      unread.map((line) => ({ kind: 'unread', key: String(line.line), unread: line })),
    ),
    ...headed('ready', noteRows('ready')),
    ...headed(
      'logged',
      logged.map((note) => ({ kind: 'logged', key: note.key, note })),
    ),
  ];
}
