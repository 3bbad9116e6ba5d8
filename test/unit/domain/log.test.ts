import fc from 'fast-check';
import { groupByDay } from '@/domain/days';
import { compareEvents } from '@/domain/event';
import { logWith } from '@/domain/log';
import { filterEvents, logRows, NO_FILTER, rowOfDate } from '@/domain/timeline';
import { anyLog } from '../../support/arbitraries';
import { anEvent, aStep } from '../../support/builders';

test('patching a log gives what sorting it afresh would', () => {
  fc.assert(
    fc.property(anyLog, anyLog, fc.nat(5), (events, others, edits) => {
      const saved = others.map((event, index) =>
        index < edits && events[index] ? { ...event, id: events[index].id } : event,
      );
      const wanted = [...new Map([...events, ...saved].map((event) => [event.id, event])).values()];
      expect(logWith({ events, since: null, unreadable: 0 }, saved).events).toEqual(
        wanted.sort(compareEvents),
      );
    }),
  );
});

test('within a date, events sort by instant and not by clock', () => {
  const [first, second] = ['2026-10-25T02:40+02:00', '2026-10-25T02:10+01:00'].map((startedAt) =>
    anEvent({ startedAt }),
  );
  expect([second, first].sort(compareEvents)).toEqual([first, second]);
});

const events = [
  anEvent({ startedAt: '2026-03-02T05:59:00+09:00', type: 'impact', memo: 'Ball (again) 쿵쿵' }),
  anEvent({ startedAt: '2026-03-02T06:00:00+09:00', type: 'pet', memo: 'dog with a ball' }),
  anEvent({ startedAt: '2026-03-05T22:00:00+09:00' }),
];

test.each([
  [{ search: ' BALL ' }, [0, 1]],
  [{ search: 'ball dog' }, [1]],
  [{ search: '(again' }, [0]],
  [{ search: '쿵쿵'.normalize('NFD') }, [0]],
  [{ nightOnly: true }, [0, 2]],
  [{ types: [null, 'pet'] }, [1, 2]],
  [{ types: ['pet'], nightOnly: true }, []],
])('the filter %j finds events %j', (filter, indices) => {
  expect(filterEvents(events, { ...NO_FILTER, ...filter })).toEqual(
    indices.map((index) => events[index]),
  );
});

test('the timeline is newest first, with steps under their dates, and a jump lands on or before its date', () => {
  const step = aStep();
  const listed = logRows(groupByDay(events), [step], 'newestFirst');
  expect(listed.rows.map((row) => row.id ?? row.date)).toEqual([
    '2026-03-05',
    events[2].id,
    '2026-03-03',
    step.id,
    '2026-03-02',
    events[1].id,
    events[0].id,
  ]);
  expect(['2026-04-01', '2026-03-04', '2026-01-01'].map((date) => rowOfDate(listed, date))).toEqual(
    [0, 2, 4],
  );
});
