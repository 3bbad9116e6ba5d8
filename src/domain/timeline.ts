import { emptyDay, type Day } from './days';
import type { NoiseEvent, NoiseType } from './event';
import { hourOf, type DateKey } from './localTime';
import { isNightHour } from './pattern';
import type { Step } from './step';
import { cleanText } from './text';

export interface TimelineFilter {
  search: string;
  /** Any of these. Null stands for "no type yet". */
  types: readonly (NoiseType | null)[];
  nightOnly: boolean;
}

export const NO_FILTER: TimelineFilter = { search: '', types: [], nightOnly: false };

export const isFiltering = ({ search, types, nightOnly }: TimelineFilter): boolean =>
  search.trim() !== '' || types.length > 0 || nightOnly;

export function filterEvents(
  events: readonly NoiseEvent[],
  filter: TimelineFilter,
): readonly NoiseEvent[] {
  if (!isFiltering(filter)) return events;
  const { search, types, nightOnly } = filter;
  const words = cleanText(search).toLowerCase().split(/\s+/).filter(Boolean);
  const hasWords = (memo: string): boolean => words.every((word) => memo.includes(word));
  return events.filter(
    ({ type, startedAt, memo }) =>
      (types.length === 0 || types.includes(type)) &&
      (!nightOnly || isNightHour(hourOf(startedAt))) &&
      (words.length === 0 || (memo !== null && hasWords(memo.toLowerCase()))),
  );
}

/** The records themselves, so that a long log costs no wrapper for each row. */
export type LogRow = Day | NoiseEvent | Step;

export const isDay = (row: LogRow): row is Day => 'events' in row;
export const isEvent = (row: LogRow): row is NoiseEvent => 'startedAt' in row;

export interface LogRows {
  rows: LogRow[];
  dayIndices: number[];
}

/** Each date's heading, then its steps, then its events. */
export function logRows(
  days: readonly Day[],
  steps: readonly Step[],
  order: 'newestFirst' | 'oldestFirst',
): LogRows {
  const groups = new Map(days.map((day) => [day.date, { day, steps: [] as Step[] }]));
  for (const step of steps) {
    const group = groups.get(step.date) ?? { day: emptyDay(step.date), steps: [] };
    groups.set(step.date, { ...group, steps: [...group.steps, step] });
  }
  const inOrder = <T>(list: T[]): T[] => (order === 'oldestFirst' ? list : [...list].reverse());
  const dated = [...groups.values()].sort((a, b) => (a.day.date < b.day.date ? -1 : 1));

  const result: LogRows = { rows: [], dayIndices: [] };
  for (const group of inOrder(dated)) {
    result.dayIndices.push(result.rows.length);
    result.rows.push(group.day, ...inOrder(group.steps));
    for (const event of inOrder(group.day.events)) result.rows.push(event);
  }
  return result;
}

/** In newest-first rows, the heading of that date, or else of the closest one before it. */
export function rowOfDate({ rows, dayIndices }: LogRows, date: DateKey): number | undefined {
  const isOnOrBefore = (row: LogRow): boolean => isDay(row) && row.date <= date;
  return dayIndices.find((index) => isOnOrBefore(rows[index])) ?? dayIndices.at(-1);
}
