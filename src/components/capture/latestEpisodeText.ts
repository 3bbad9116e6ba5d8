import { episodeEnd, episodeStart, type Episode } from '@/domain/episodes';
import { dateOf, daysBetween, hourOf, type Timestamp } from '@/domain/localTime';
import { isNightHour, NIGHT_END_HOUR } from '@/domain/pattern';
import type { Wording } from '@/i18n/wording';

/** How many evenings ago the night around this time began. */
const nightsBefore = (at: Timestamp, now: Timestamp): number =>
  daysBetween(dateOf(at), dateOf(now)) + (hourOf(at) < NIGHT_END_HOUR ? 1 : 0);

function whenOf(episode: Episode, now: Timestamp, { t, date }: Wording): string {
  const start = episodeStart(episode);
  const atNight = [start, episodeEnd(episode)].find((at) => isNightHour(hourOf(at)));
  const nights = atNight && nightsBefore(atNight, now);
  if (isNightHour(hourOf(now)) && nights === nightsBefore(now, now))
    return t('record.when.tonight');
  if (nights === 1) return t('record.when.lastNight');
  const days = daysBetween(dateOf(start), dateOf(now));
  if (days === 0 || days === 1)
    return t(days === 0 ? 'record.when.today' : 'record.when.yesterday');
  return date(dateOf(start), 'compact');
}

/** "Last night, 23:40–00:38 · 18 events" */
export const latestEpisodeText = (episode: Episode, now: Timestamp, words: Wording): string =>
  words.t('record.latest', {
    when: whenOf(episode, now, words),
    span: words.span(episode),
    events: words.t('terms.events', { count: episode.events.length }),
  });
