import fc from 'fast-check';
import {
  brokenContinuationRule,
  changesTo,
  continuationOf,
  continuationTiming,
  detailsOf,
  withDetails,
} from '@/domain/episodeDetails';
import { episodesOf } from '@/domain/episodes';
import { eventSchema } from '@/domain/event';
import { withRecords } from '@/domain/record';
import { thuds } from '../../support/thuds';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-19T00:30:00+09:00') }));

const FIELDS = ['type', 'room', 'wokeMe', 'memo'];
const anyDetails = fc.record({
  type: fc.constantFrom(null, 'pet', 'impact'),
  room: fc.constantFrom(null, 'bedroom', 'kitchen'),
  wokeMe: fc.boolean(),
  memo: fc.constantFrom(null, 'one', 'two'),
});
const anyEpisode = fc
  .array(fc.oneof(anyDetails, fc.constant({})), { minLength: 1, maxLength: 4 })
  .map((all) => episodesOf(thuds(all.length, undefined, (index) => all[index]))[0]);

const after = (episode, details, mode) =>
  withRecords(episode.events, withDetails(episode, details, mode));
const lostValues = ({ events }, saved) =>
  events.flatMap((event, index) =>
    FIELDS.filter((field) => event[field] && event[field] !== saved[index][field]),
  );

test('filling in blanks loses no value, and leaves no event without the type and room', () => {
  fc.assert(
    fc.property(anyEpisode, anyDetails, (episode, details) => {
      const saved = after(episode, details, 'fillBlanks');
      expect(lostValues(episode, saved)).toEqual([]);
      for (const field of ['type', 'room']) {
        expect(saved.map((event) => event[field] ?? null)).toEqual(
          episode.events.map((event) => event[field] ?? details[field]),
        );
      }
    }),
  );
});

test('replacing gives the episode those details, and loses only the values that it asked about', () => {
  fc.assert(
    fc.property(anyEpisode, anyDetails, (episode, chosen) => {
      const details = { ...chosen, memo: chosen.memo ?? 'three' };
      const saved = after(episode, details, 'replace');
      expect(detailsOf({ events: saved })).toEqual(details);
      const asked = changesTo(episode, details).flatMap(({ taken }) => taken);
      expect(lostValues(episode, saved)).toHaveLength(asked.length);
    }),
  );
});

test('saving the sheet as it opened changes nothing', () => {
  fc.assert(
    fc.property(anyEpisode, (episode) => {
      expect(withDetails(episode, detailsOf(episode), 'replace')).toEqual([]);
    }),
  );
});

describe('an episode that ends at 23:52:34', () => {
  const [episode] = episodesOf(thuds(2, '2026-03-18T23:50:00+09:00'));

  test('goes on past midnight as one valid manual event, with no overlap', () => {
    const [added] = continuationOf('new', episode, { until: '00:20', type: 'pet', room: null });
    expect(eventSchema.parse(added)).toMatchObject({
      startedAt: '2026-03-18T23:52:34.000+09:00',
      durationSec: 27 * 60 + 26,
      source: 'manual',
      type: 'pet',
    });
  });

  test.each([
    ['23:52', 'untilRange'],
    ['23:45', 'untilRange'],
    ['23:53', undefined],
    ['00:30', undefined],
    ['00:32', 'untilFuture'],
  ])('going on until %s breaks the rule %p', (until, rule) => {
    expect(brokenContinuationRule(continuationTiming(episode, until))).toBe(rule);
  });
});

test('an edited memo never lands on another event', () => {
  const [episode] = episodesOf(thuds(2, undefined, (index) => ({ memo: index ? 'old' : null })));
  const memosAfter = (mode) =>
    after(episode, { ...detailsOf(episode), memo: 'new' }, mode).map(({ memo }) => memo);
  expect(memosAfter('fillBlanks')).toEqual([null, 'old']);
  expect(memosAfter('replace')).toEqual([null, 'new']);
});
