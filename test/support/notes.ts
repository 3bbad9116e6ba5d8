import { readNotes } from '@/notes/readNotes';

/** A Friday afternoon. */
export const NOW = '2027-01-08T15:00:00+09:00';

export const read = (text, request = {}, job = {}) =>
  readNotes(
    {
      text,
      answers: {},
      events: [],
      bounds: { earliestDate: '2025-01-01', now: Date.parse(NOW) },
      ...request,
    },
    job,
  );

/** "11-03 23:10 20m". The year 2026, zero seconds and "once" are left out. */
export function brief({ startedAt, durationSec }) {
  const start = startedAt
    .slice(0, 19)
    .replace('T', ' ')
    .replace(/^2026-|:00$/g, '');
  if (durationSec === 1) return start;
  return `${start} ${durationSec % 60 === 0 ? `${durationSec / 60}m` : `${durationSec}s`}`;
}

/** A line for each result, in the order of the text. */
export function outline({ questions, waiting, notes, unread }) {
  const rows = [...notes, ...unread].sort((a, b) => a.line - b.line);
  return [
    ...(waiting > 0 ? [`${waiting} waiting for ${questions.map(({ topic }) => topic)}`] : []),
    ...rows.map(({ cause, doubt, question, timings }) =>
      cause
        ? `not read: ${cause}`
        : [doubt && `(${doubt})`, question && `${question}?`, timings.map(brief).join(' | ')]
            .filter(Boolean)
            .join(' '),
    ),
  ];
}
