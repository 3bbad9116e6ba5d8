import fc from 'fast-check';
import { groupByDay } from '@/domain/days';
import { eventsIn } from '@/domain/log';
import { wordingFor } from '@/i18n/wording';
import { anyDate, anyLog, ZONES } from '../../support/arbitraries';
import { anEvent, aReport } from '../../support/builders';

/** The event's own wall clock, read as if it were UTC. */
const wallOf = ({ startedAt }) => new Date(`${startedAt.slice(0, 19)}Z`);
const dayOf = (date) => date.toISOString().slice(0, 10);
const datesIn = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / 86_400_000 + 1;
const anyPeriod = fc
  .tuple(anyDate, anyDate)
  .map((ends) => ({ from: ends.toSorted()[0], to: ends.toSorted()[1] }));
const WHOLE = { from: '2026-03-01', to: '2026-04-30' };

function plainPattern(events) {
  if (events.length < 5) return null;
  const [best] = Array.from({ length: 24 }, (_, hour) => ({
    hour,
    count: events.filter((event) => [hour, (hour + 1) % 24].includes(wallOf(event).getUTCHours()))
      .length,
  })).sort((a, b) => b.count - a.count || (a.hour % 2) - (b.hour % 2) || a.hour - b.hour);
  const weekend =
    events.filter((event) => [0, 6].includes(wallOf(event).getUTCDay())).length / events.length;
  return {
    startHour: best.hour,
    percent: Math.floor((200 * best.count + events.length) / (2 * events.length)),
    lean: weekend >= 0.5 ? 'weekends' : weekend <= 0.2 ? 'weekdays' : null,
  };
}

function plainMedian(events) {
  const tenths = events
    .flatMap(({ peakDb }) => (peakDb === null ? [] : Math.round(peakDb * 10)))
    .sort((a, b) => a - b);
  while (tenths.length > 2) {
    tenths.shift();
    tenths.pop();
  }
  return tenths.length === 0 ? null : Math.ceil((tenths[0] + tenths.at(-1)) / 2) / 10;
}

describe.each(ZONES)('with the phone in %s', (zone) => {
  beforeEach(() => setTimeZone(zone));

  test('the pattern, the median and the nights match a plain count', () => {
    fc.assert(
      fc.property(anyLog, (events) => {
        const atNight = events.filter((event) => (wallOf(event).getUTCHours() + 2) % 24 < 8);
        expect(aReport({ events, period: WHOLE }).figures).toMatchObject({
          pattern: plainPattern(events),
          medianPeakDb: plainMedian(events),
          nightCount: atNight.length,
          nightDays: new Set(atNight.map(wallOf).map(dayOf)).size,
        });
      }),
    );
  });

  test('a period holds exactly the events that started on its dates', () => {
    fc.assert(
      fc.property(anyLog, anyPeriod, (events, period) => {
        const wanted = events.filter(
          (event) => dayOf(wallOf(event)) >= period.from && dayOf(wallOf(event)) <= period.to,
        );
        const { figures, days, trend } = aReport({ events, period });
        const total = (counts) => counts.reduce((sum, count) => sum + count, 0);
        expect(days.flatMap((day) => day.events)).toEqual(wanted);
        expect(figures).toMatchObject({
          daysInPeriod: datesIn(period),
          daysWithRecords: new Set(wanted.map((event) => dayOf(wallOf(event)))).size,
        });
        expect(total(trend.bars.map(datesIn))).toBe(wanted.length && datesIn(period));
        for (const counts of [
          figures.byWeekdayHour.flat(),
          ...[figures.byType, trend.bars].map((list) => list.map(({ count }) => count)),
        ]) {
          expect(total(counts)).toBe(wanted.length);
        }
      }),
    );
  });
});

const at = (...times) => times.map((time) => anEvent({ startedAt: `2026-03-${time}:00+09:00` }));
const sentenceOf = (events) => wordingFor('en').sentence(aReport({ events }).figures.pattern);

test.each([
  [
    ['02T22:10', '02T22:20', '03T22:30', '04T22:40', '05T22:50'],
    '100% of noise was logged between 22:00 and 24:00, mostly on weekdays.',
  ],
  [
    ['07T23:10', '08T00:20', '08T23:30', '04T00:40', '05T12:00'],
    '80% of noise was logged between 23:00 and 01:00, mostly on weekends.',
  ],
  [
    ['07T00:10', '08T01:20', '03T01:30', '04T09:40', '05T12:00'],
    '60% of noise was logged between 00:00 and 02:00.',
  ],
])('events at %j read "%s"', (times, sentence) => expect(sentenceOf(at(...times))).toBe(sentence));

test('the period 1–7 March has 7 March 23:59:59, and not 8 March 00:00', () => {
  const events = [anEvent({ startedAt: '2026-03-07T23:59:59+09:00' }), ...at('08T00:00')];
  expect(eventsIn(events, { from: '2026-03-01', to: '2026-03-07' })).toEqual([events[0]]);
});

test('travel moves no date: Monday 2 March 00:30 in Seoul stays so in Los Angeles', () => {
  setTimeZone('America/Los_Angeles');
  const events = [anEvent({ startedAt: '2026-03-02T00:30+09:00' })];
  const words = wordingFor('en');
  expect(words.date(groupByDay(events)[0].date, 'weekday')).toBe('Mon, 2 Mar 2026');
  expect(words.dateTime(events[0].startedAt)).toBe('2 Mar 2026 00:30');
  expect(aReport({ events }).figures.byWeekdayHour[0][0]).toBe(1);
});

test('a day-long event counts once, where it started', () => {
  const { figures, days } = aReport({
    events: [anEvent({ source: 'manual', durationSec: 86_400 })],
  });
  expect([days.length, figures.byHour[22], figures.count]).toEqual([1, 1, 1]);
});

test.each([
  ['2026-03-22', 'day', 21],
  ['2026-03-23', 'week', 4],
  ['2027-02-28', 'week', 52],
  ['2027-03-01', 'month', 13],
])('from Monday 2 March 2026 to %s, the trend goes by %s and drops nothing', (to, unit, length) => {
  const { trend } = aReport({ period: { from: '2026-03-02', to } });
  expect([trend.unit, trend.bars.length, trend.bars[0].count]).toEqual([unit, length, 1]);
});

test('a start date in the wrong century makes no bars before the first event', () => {
  const { trend } = aReport({ period: { from: '0202-03-01', to: '2026-04-30' } });
  expect(trend.bars.map(({ count }) => count)).toEqual([1, 0]);
});
