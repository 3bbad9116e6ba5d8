import fc from 'fast-check';
import { episodeEnd, episodesOf } from '@/domain/episodes';
import { compareEvents } from '@/domain/event';
import { wordingFor } from '@/i18n/wording';
import { ZONES } from '../../support/arbitraries';
import { anEvent } from '../../support/builders';

const startOf = (event) => Date.parse(event.startedAt) / 1000;
const endOf = (event) => startOf(event) + event.durationSec;
const idsOf = (events) => events.map(({ id }) => id).sort();

/** Five hours around Seoul's midnight, as clocks in four zones wrote them. */
const anyNight = fc
  .array(
    fc.tuple(fc.nat(300), fc.constantFrom(9, 9, -8, 0, 14), fc.constantFrom(1, 60, 61, 300, 1800)),
    { maxLength: 25, size: 'max' },
  )
  .map((rows) =>
    rows
      .map(([minute, hours, durationSec]) => {
        const wall = new Date(Date.UTC(2026, 2, 28, 13 + hours, minute)).toISOString();
        const offset = `${hours < 0 ? '-' : '+'}${String(Math.abs(hours)).padStart(2, '0')}:00`;
        return anEvent({ startedAt: wall.replace('Z', offset), durationSec, source: 'manual' });
      })
      .sort(compareEvents),
  );

function plainEpisodes(events) {
  const runs = [];
  for (const event of events.toSorted((a, b) => startOf(a) - startOf(b))) {
    if (startOf(event) - Math.max(...runs.flat().map(endOf)) > 900) runs.push([]);
    runs.at(-1).push(event);
  }
  const secondsOf = (event) => Array.from(Array(event.durationSec), (_, at) => startOf(event) + at);
  return runs.map((run) => ({
    ids: idsOf(run),
    end: Math.max(...run.map(endOf)),
    heardSec: new Set(run.flatMap(secondsOf)).size,
  }));
}

test.each(ZONES)('episodes match a plain reference on a phone in %s', (zone) => {
  globalThis.setTimeZone(zone);
  fc.assert(
    fc.property(anyNight, (events) => {
      expect(
        episodesOf(events).map((episode) => ({
          ids: idsOf(episode.events),
          end: Date.parse(episodeEnd(episode)) / 1000,
          heardSec: episode.heardSec,
        })),
      ).toEqual(plainEpisodes(events));
    }),
  );
});

test('a pause of exactly 15 minutes stays inside an episode, also over midnight', () => {
  const at = (time) => anEvent({ startedAt: `2026-03-${time}+09:00`, durationSec: 60 });
  const episodes = episodesOf([at('02T23:50:00'), at('03T00:06:00'), at('03T00:22:01')]);
  expect(episodes.map(wordingFor('en').span)).toEqual(['23:50–00:07', '00:22–00:23']);
});
