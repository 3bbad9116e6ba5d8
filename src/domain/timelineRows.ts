import { groupByDay } from './days';
import { episodeStart, type Episode } from './episodes';
import type { NoiseEvent } from './event';
import { dateOf, instantOf, type DateKey } from './localTime';
import { eventsSince, firstIndex } from './log';
import { isDay, isEvent, logRows, type LogRow, type Records } from './timeline';

/** Timeline lists this many events more each time that the person nears its end. */
export const EVENTS_AT_A_TIME = 200;

/** The part of an episode that stands under one date and passes the filter. */
export interface EpisodeCard {
  id: string;
  /** All of it, with two or more events. */
  episode: Episode;
  /** Newest first. */
  shown: NoiseEvent[];
}

/** A card is the row of its heading, and its events follow as rows of their own. */
export type TimelineRow = LogRow | EpisodeCard;

export const isCard = (row: TimelineRow): row is EpisodeCard => 'episode' in row;

export const keyOfRow = (row: TimelineRow): string => (isDay(row) ? row.date : row.id);

export interface TimelineRows {
  rows: TimelineRow[];
  dayIndices: number[];
  /** The card that each event stands in, if any. */
  cards: Map<NoiseEvent, EpisodeCard>;
  /** The oldest date listed, or null once there is nothing more to list. */
  since: DateKey | null;
}

/** The episode that an event is in, among those of its log. */
export function episodeWith(episodes: readonly Episode[], { startedAt }: NoiseEvent): Episode {
  const start = instantOf(startedAt);
  return episodes[firstIndex(episodes, (next) => instantOf(episodeStart(next)) > start) - 1];
}

/**
 * Newest first, in whole dates, to some way past `reach`. A list lays out every row that it is
 * given, so the rest of a long log waits until the person scrolls or jumps to it.
 */
export function timelineRows(
  { events, steps }: Records,
  episodes: readonly Episode[],
  reach?: DateKey,
): TimelineRows {
  const reached = firstIndex(events, ({ startedAt }) => !!reach && dateOf(startedAt) >= reach);
  const oldest = reached - EVENTS_AT_A_TIME;
  const since = oldest > 0 ? dateOf(events[oldest].startedAt) : null;
  const listed = logRows(
    groupByDay(eventsSince(events, since)),
    steps.filter(({ date }) => date >= (since ?? '')),
    'newestFirst',
  );

  const result: TimelineRows = { rows: [], dayIndices: [], cards: new Map(), since };
  let card: EpisodeCard | undefined;
  let cardStart = Infinity;
  for (const row of listed.rows) {
    if (isDay(row)) {
      result.dayIndices.push(result.rows.length);
      cardStart = Infinity;
    } else if (isEvent(row)) {
      if (instantOf(row.startedAt) < cardStart) {
        const episode = episodeWith(episodes, row);
        const id = `${dateOf(row.startedAt)} ${episode.events[0].id}`;
        cardStart = instantOf(episodeStart(episode));
        card = episode.events.length > 1 ? { id, episode, shown: [] } : undefined;
        if (card) result.rows.push(card);
      }
      if (card) {
        card.shown.push(row);
        result.cards.set(row, card);
      }
    }
    result.rows.push(row);
  }
  return result;
}

/** The heading of that date, or else of the closest one before it, or else of the oldest. */
export function rowOfDate(rows: readonly TimelineRow[], date: DateKey): number {
  const index = rows.findIndex((row) => isDay(row) && row.date <= date);
  return index < 0 ? rows.findLastIndex(isDay) : index;
}
