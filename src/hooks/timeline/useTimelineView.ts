import { useCallback, useMemo, useState } from 'react';
import { episodesOf, type Episode } from '@/domain/episodes';
import type { NoiseEvent } from '@/domain/event';
import { dateOf, type DateKey } from '@/domain/localTime';
import {
  filterRecords,
  isFiltering,
  NO_FILTER,
  type Records,
  type TimelineFilter,
} from '@/domain/timeline';
import { timelineRows, type TimelineRows } from '@/domain/timelineRows';
import { textMatcher } from '@/lib/search';
import type { DisputeRecords } from '../queries/useDisputeRecords';
import { useAfterPaint } from '../useAfterPaint';
import { useRevealedEvent } from './useRevealedEvent';

/** Where the list scrolls to: an event, a date, or with neither its top. */
export interface ScrollTarget {
  eventId?: string;
  date?: DateKey;
}

interface Request {
  filter: TimelineFilter;
  /** The rows must go back at least this far. */
  reach?: DateKey;
  target?: ScrollTarget;
}

export interface TimelineView {
  /** As it is being typed. The rest follows it a frame later. */
  filter: TimelineFilter;
  isFiltered: boolean;
  matches: Records;
  episodes: readonly Episode[];
  rows: TimelineRows;
  target?: ScrollTarget;
  highlightedId?: string;
  changeFilter: (changes: Partial<TimelineFilter>) => void;
  jumpTo: (date: DateKey) => void;
  listMore: () => void;
}

const matching = (records: Records, filter: TimelineFilter): Records =>
  filterRecords(records, filter, textMatcher(filter.search));

/** Which records Timeline lists, and where it stands among them. */
export function useTimelineView({ log: { events }, steps }: DisputeRecords): TimelineView {
  const [request, setRequest] = useState<Request>({ filter: NO_FILTER });

  const revealed = useRevealedEvent(events);
  const [lastRevealed, setLastRevealed] = useState<NoiseEvent>();
  if (revealed && revealed !== lastRevealed) {
    const passes = matching({ events: [revealed], steps: [] }, request.filter).events.length > 0;
    setLastRevealed(revealed);
    setRequest({
      filter: passes ? request.filter : NO_FILTER,
      reach: dateOf(revealed.startedAt),
      target: { eventId: revealed.id },
    });
  }

  const { filter, reach, target } = useAfterPaint(request);
  const matches = useMemo(() => matching({ events, steps }, filter), [events, steps, filter]);
  // From all events, so that a filter never cuts an episode in two.
  const episodes = useMemo(() => episodesOf(events), [events]);
  const rows = useMemo(() => timelineRows(matches, episodes, reach), [matches, episodes, reach]);

  const { since } = rows;
  const listMore = useCallback(() => {
    // A request made since these rows were listed comes first.
    if (since) setRequest((last) => (last.target === target ? { ...last, reach: since } : last));
  }, [since, target]);
  const changeFilter = useCallback(
    (changes: Partial<TimelineFilter>) =>
      setRequest((last) => ({ filter: { ...last.filter, ...changes }, target: {} })),
    [],
  );

  return {
    filter: request.filter,
    isFiltered: isFiltering(filter),
    matches,
    episodes,
    rows,
    target,
    highlightedId: revealed?.id,
    changeFilter,
    jumpTo: (date) => setRequest({ ...request, reach: date, target: { date } }),
    listMore,
  };
}
