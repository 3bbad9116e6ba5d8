import { latestEpisodeText } from '@/components/capture/latestEpisodeText';
import { episodesOf } from '@/domain/episodes';
import { wordingFor } from '@/i18n/wording';
import { anEvent } from '../../support/builders';

const at = (time) => `2026-03-${time}:00+09:00`;

test.each([
  ['17T23:40', '18T07:00', 'Last night'],
  ['18T02:00', '18T23:00', 'Last night'],
  ['17T21:55', '18T07:00', 'Last night'],
  ['17T23:40', '18T02:00', 'Tonight'],
  ['18T14:00', '18T23:00', 'Today'],
  ['17T14:00', '18T07:00', 'Yesterday'],
  ['16T23:40', '18T07:00', '16 Mar 2026'],
])('an episode from %s, seen at %s, is from "%s"', (start, now, when) => {
  const [episode] = episodesOf([
    anEvent({ startedAt: at(start), durationSec: 600, source: 'manual' }),
  ]);
  expect(latestEpisodeText(episode, at(now), wordingFor('en')).split(',')[0]).toBe(when);
});
