import fc from 'fast-check';
import { editedEvent, eventFormSchema, formValuesAfter, toFormValues } from '@/domain/editing';
import {
  timingOf,
  withEnd,
  withQuickDuration,
  withStart,
  withTypedPart,
} from '@/domain/timingForm';
import { anyDate, anyEvent, ZONES } from '../../support/arbitraries';
import { aDispute, anEvent } from '../../support/builders';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-11-01T12:00:30+09:00') }));

function submit(typed, event?) {
  const values = toFormValues(event);
  const timing = { ...values.timing, ...typed };
  return eventFormSchema(aDispute(), event).safeParse({ ...values, ...typed, timing });
}
const edit = (event, typed) => editedEvent(event, submit(typed, event).data);
const lasting = (hours, minutes, seconds) => ({ duration: { hours, minutes, seconds } });

test.each([
  [{ date: '2026-11-01', clock: '12:00' }, undefined],
  [{ date: '2026-11-01', clock: '12:01' }, 'future'],
  [{ date: '2025-03-01', clock: '00:00' }, undefined],
  [{ date: '2025-02-28', clock: '23:59' }, 'tooEarly'],
  [{ date: '2026-10-31', ...lasting('24', '', '') }, undefined],
  [lasting('1', '30', ''), 'futureEnd'],
  [lasting('', '1', '30'), undefined],
  [lasting('', '1', '31'), 'futureEnd'],
  [lasting('24', '0', '1'), 'durationRange'],
  [lasting('', '', ''), 'durationRange'],
  [lasting('0', '2', '-5'), 'notNumber'],
  [lasting('0', 'ten', '0'), 'notNumber'],
])('a manual event with %j breaks the rule %p', (typed, rule) => {
  expect(submit(typed).error?.issues[0].message).toBe(rule);
});

test('a duration is read as people type it', () => {
  expect(submit({ clock: '09:00', ...lasting(' １ ', '1.5', '+90') }).data.durationSec).toBe(3780);
});

test.each(['measured', 'no_mic'])('a %s event stays within 300 s', (source) => {
  expect(submit(lasting('0', '5', '0'), anEvent({ source })).success).toBe(true);
  expect(submit(lasting('0', '5', '1'), anEvent({ source })).success).toBe(false);
});

test('a changed start or duration marks the event, and the first values outlast later edits', () => {
  const event = anEvent();
  expect(edit(edit(event, { clock: '21:00' }), lasting('0', '0', '20'))).toMatchObject({
    startedAt: '2026-03-02T21:00:00.000+09:00',
    durationSec: 20,
    peakDb: event.peakDb,
    edited: true,
    original: { startedAt: event.startedAt, durationSec: 10 },
  });
});

test('type, room, memo and "woke me up" never move or mark an event, wherever the phone is', () => {
  fc.assert(
    fc.property(anyEvent, fc.constantFrom(...ZONES), (event, zone) => {
      setTimeZone(zone);
      const details = { type: 'pet', room: 'kitchen', memo: 'again', wokeMe: true };
      expect(edit(event, details)).toEqual({ ...event, ...details, updatedAt: expect.any(String) });
    }),
  );
});

test.each(['2026-10-25T02:30+02:00', '2026-10-25T02:30+01:00'])(
  'in Berlin’s repeated hour, a memo leaves %s as it is',
  (startedAt) => {
    setTimeZone('Europe/Berlin');
    expect(edit(anEvent({ startedAt }), { memo: 'thud' })).toMatchObject({
      startedAt,
      edited: false,
    });
  },
);

test('a time edited abroad keeps its offset, and a date moved at home follows daylight saving', () => {
  setTimeZone('Europe/Berlin');
  expect(edit(anEvent(), { clock: '22:00' }).startedAt).toBe('2026-03-02T22:00:00.000+09:00');
  const local = anEvent({ startedAt: '2026-10-24T22:00:00+02:00' });
  expect(edit(local, { date: '2026-10-26' }).startedAt).toBe('2026-10-26T22:00:00.000+01:00');
});

test('an event stays valid after the dispute’s start date has moved past it', () => {
  const old = anEvent({ startedAt: '2024-01-01T10:00:00+09:00' });
  expect(submit({ memo: 'still fine' }, old).success).toBe(true);
});

test('an edit is later than the last one, even after the clock went back', () => {
  const event = anEvent({ updatedAt: '2030-01-01T00:00:00+09:00' });
  expect(Date.parse(edit(event, { memo: 'x' }).updatedAt)).toBeGreaterThan(
    Date.parse(event.updatedAt),
  );
});

test('a 22:15:47 event keeps its seconds on the day before, and at another time', () => {
  const event = anEvent({ startedAt: '2026-03-02T22:15:47.123+09:00' });
  expect(edit(event, { date: '2026-03-01' }).startedAt).toBe('2026-03-01T22:15:47.123+09:00');
  expect(edit(event, { clock: '21:05' }).startedAt).toBe('2026-03-02T21:05:47.123+09:00');
  expect(edit(event, { date: '2026-11-01', clock: '12:00' }).startedAt).toMatch('T12:00:00');
});

test('an event moved to another date and back starts at the same instant', () => {
  fc.assert(
    fc.property(anyEvent, anyDate, (event, date) => {
      const back = edit(edit(event, { date }), { date: event.startedAt.slice(0, 10) });
      expect(Date.parse(back.startedAt)).toBe(Date.parse(event.startedAt));
    }),
  );
});

test('an edit can’t make an event end in the future, but a stored one that does can get a memo', () => {
  const event = anEvent({ startedAt: '2026-11-01T11:50:00+09:00', source: 'manual' });
  expect(submit(lasting('', '20', ''), event).error.issues[0].message).toBe('futureEnd');
  expect(submit({ memo: 'still on' }, { ...event, durationSec: 5400 }).success).toBe(true);
});

describe('the timing of a new event', () => {
  const blank = () => toFormValues().timing;
  const read = (values) => {
    const { startedAt, durationSec } = timingOf(values);
    return [startedAt.slice(5, 16), durationSec];
  };

  test('a quick duration counts back from now until the start is set', () => {
    const hour = withQuickDuration(blank(), 3600);
    expect(read(hour)).toEqual(['11-01T11:00', 3600]);
    expect(read(withQuickDuration(hour, 300))).toEqual(['11-01T11:55', 300]);
    expect(read(withQuickDuration(hour, 1))).toEqual(['11-01T12:00', 1]);
    const set = withStart(hour, { clock: '09:00' });
    expect(read(withQuickDuration(set, 600))).toEqual(['11-01T09:00', 600]);
  });

  test('an end time may be on the next day, and holds while the start moves', () => {
    const night = withStart(withEnd(blank(), '00:20'), { date: '2026-10-30', clock: '23:50' });
    expect(read(night)).toEqual(['10-30T23:50', 1800]);
    const typed = withStart(withTypedPart(night, 'minutes', '5'), { clock: '22:00' });
    expect(read(typed)).toEqual(['10-30T22:00', 300]);
    expect(submit(withEnd(night, '23:50')).error.issues[0].message).toBe('durationRange');
  });

  test('an end time counts the hour that daylight saving skips as none', () => {
    setTimeZone('Europe/Berlin');
    const night = withStart(blank(), { date: '2026-03-29', clock: '01:30' });
    expect(read(withEnd(night, '03:30'))).toEqual(['03-29T01:30', 3600]);
  });

  test('the next form keeps the date and type, and no other detail', () => {
    const added = anEvent({ source: 'manual', type: 'pet', memo: 'dog', wokeMe: true });
    expect(formValuesAfter(added)).toMatchObject({
      type: 'pet',
      memo: '',
      wokeMe: false,
      timing: { date: '2026-03-02', isStartChosen: true },
    });
  });
});
