import { groupByDay, type Day } from './days';
import { episodesOf, type Episode } from './episodes';
import type { NoiseEvent } from './event';
import { figuresOf, type Figures } from './figures';
import { eventsIn } from './log';
import type { Period } from './period';
import { trendOf, type Trend } from './trend';

/** A period's events, oldest first, and all that is derived from them. */
export interface Analysis {
  period: Period;
  events: readonly NoiseEvent[];
  days: readonly Day[];
  episodes: readonly Episode[];
  figures: Figures;
  trend: Trend;
}

export function analyse(log: readonly NoiseEvent[], period: Period): Analysis {
  const events = eventsIn(log, period);
  const days = groupByDay(events);
  const episodes = episodesOf(events);
  const figures = figuresOf(days, episodes, period);
  return { period, events, days, episodes, figures, trend: trendOf(events, period) };
}
