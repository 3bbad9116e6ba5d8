import fc from 'fast-check';
import { episodesOf } from '@/domain/episodes';
import { compareEvents } from '@/domain/event';
import { shiftTimestamp } from '@/domain/localTime';
import { filterRecords, isDay, isEvent, NO_FILTER } from '@/domain/timeline';
import { isCard, rowOfDate, timelineRows } from '@/domain/timelineRows';
import { textMatcher } from '@/lib/search';
import { anEvent, aStep, manyEvents } from '../../support/builders';

const events = [
  anEvent({ startedAt: '2026-03-02T05:30:00+09:00', type: 'impact', memo: 'Ball (again)' }),
  anEvent({ startedAt: '2026-03-02T06:00:00+09:00', type: 'pet', memo: 'dog with a ball' }),
  anEvent({ startedAt: '2026-03-05T22:00:00+09:00' }),
];
const steps = [aStep({ note: 'About the dog' })];

test.each([
  [{}, [0, 1, 2], 1],
  [{ search: ' BALL ' }, [0, 1], 0],
  [{ search: 'dog' }, [1], 1],
  [{ search: 'dog', types: ['pet'] }, [1], 0],
  [{ nightOnly: true }, [0, 2], 0],
  [{ types: [null, 'pet'] }, [1, 2], 0],
  [{ types: ['pet'], nightOnly: true }, [], 0],
])('the filter %j finds events %j and %d steps', (changes, indices, stepCount) => {
  const filter = { ...NO_FILTER, ...changes };
  expect(filterRecords({ events, steps }, filter, textMatcher(filter.search))).toEqual({
    events: indices.map((index) => events[index]),
    steps: steps.slice(0, stepCount),
  });
});

test('the timeline is newest first, with steps under their dates, and a jump lands on or before its date', () => {
  const { rows, dayIndices } = timelineRows({ events, steps }, episodesOf(events));
  expect(rows.map((row) => row.id ?? row.date)).toEqual([
    '2026-03-05',
    events[2].id,
    '2026-03-03',
    steps[0].id,
    '2026-03-02',
    events[1].id,
    events[0].id,
  ]);
  expect(dayIndices).toEqual([0, 2, 4]);
  expect(['2026-04-01', '2026-03-04', '2026-01-01'].map((date) => rowOfDate(rows, date))).toEqual([
    0, 2, 4,
  ]);
});

/** Close together around a midnight, on three offsets, and each hidden by a filter or not. */
const anyNight = fc.array(
  fc.record({
    from: fc.constantFrom(
      '2026-03-02T23:00:00+09:00',
      '2026-03-02T23:30:00+09:30',
      '2026-03-02T06:00:00-08:00',
    ),
    minutes: fc.noBias(fc.nat(240)),
    durationSec: fc.integer({ min: 1, max: 300 }),
    wokeMe: fc.boolean(),
  }),
  { maxLength: 25, size: 'max' },
);

test('each shown event stands once under its own date, in the card of its whole episode', () => {
  fc.assert(
    fc.property(anyNight, (noises) => {
      const log = noises
        .map(({ from, minutes, ...fields }) =>
          anEvent({ startedAt: shiftTimestamp(from, minutes * 60), ...fields }),
        )
        .sort(compareEvents);
      const episodes = episodesOf(log);
      const shown = log.filter(({ wokeMe }) => wokeMe);
      const { rows, cards } = timelineRows({ events: shown, steps: [] }, episodes);

      expect(rows.filter(isEvent)).toEqual([...shown].reverse());
      expect(new Set(rows.map((row) => row.id ?? row.date)).size).toBe(rows.length);
      rows.forEach((row, index) => {
        if (isCard(row))
          expect(rows.slice(index + 1, index + 1 + row.shown.length)).toEqual(row.shown);
        if (!isEvent(row)) return;
        const episode = episodes.find((other) => other.events.includes(row));
        expect(rows.slice(0, index).findLast(isDay).date).toBe(row.startedAt.slice(0, 10));
        expect(cards.get(row)?.episode).toBe(episode.events.length > 1 ? episode : undefined);
      });
    }),
  );
});

test('a long log is listed some whole dates at a time, down to a step before its first event', () => {
  const records = { events: manyEvents(1000), steps: [aStep({ date: '2026-02-01' })] };
  const episodes = episodesOf(records.events);
  const counts = [];
  let listed;
  do {
    listed = timelineRows(records, episodes, listed?.since);
    counts.push(listed.rows.filter(isEvent).length);
  } while (listed.since);
  expect(counts).toEqual([237, 491, 745, 1000, 1000]);
  expect(listed.rows.at(-1)).toBe(records.steps[0]);
});
