import { emptyDay, type Day } from './days';
import type { NoiseEvent, NoiseType } from './event';
import { hourOf } from './localTime';
import { isNightHour } from './pattern';
import type { Step } from './step';

export interface TimelineFilter {
  search: string;
  /** Any of these. Null stands for "no type yet". */
  types: readonly (NoiseType | null)[];
  nightOnly: boolean;
}

export const NO_FILTER: TimelineFilter = { search: '', types: [], nightOnly: false };

export const isFiltering = ({ search, types, nightOnly }: TimelineFilter): boolean =>
  search.trim() !== '' || types.length > 0 || nightOnly;

export interface Records {
  events: readonly NoiseEvent[];
  steps: readonly Step[];
}

/** A step has no type or time, so only a search can find it. `isFound` tests a text against that. */
export function filterRecords(
  records: Records,
  filter: TimelineFilter,
  isFound: (text: string) => boolean,
): Records {
  if (!isFiltering(filter)) return records;
  const { search, types, nightOnly } = filter;
  const isSearching = search.trim() !== '';
  const hasWords = (text: string | null): boolean => text !== null && isFound(text);
  return {
    events: records.events.filter(
      ({ type, startedAt, memo }) =>
        (types.length === 0 || types.includes(type)) &&
        (!nightOnly || isNightHour(hourOf(startedAt))) &&
        (!isSearching || hasWords(memo)),
    ),
    steps: types.length > 0 || nightOnly ? [] : records.steps.filter(({ note }) => hasWords(note)),
  };
}

/** The records themselves, so that a long log costs no wrapper for each row. */
export type LogRow = Day | NoiseEvent | Step;

export const isDay = (row: object): row is Day => 'events' in row;
export const isEvent = (row: object): row is NoiseEvent => 'startedAt' in row;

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
