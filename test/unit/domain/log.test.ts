import fc from 'fast-check';
import { compareEvents } from '@/domain/event';
import { logWith } from '@/domain/log';
import { anyLog } from '../../support/arbitraries';
import { anEvent } from '../../support/builders';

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
