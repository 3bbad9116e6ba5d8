import fc from 'fast-check';
import { editedEvent, eventFormSchema, toFormValues } from '@/domain/editing';
import { anyEvent, ZONES } from '../../support/arbitraries';
import { aDispute, anEvent } from '../../support/builders';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-11-01T12:00:30+09:00') }));

const submit = (typed, event?, dispute = aDispute()) =>
  eventFormSchema(dispute, event).safeParse({ ...toFormValues(event), ...typed });
const edit = (event, typed) => editedEvent(event, submit(typed, event).data);
const lasting = (hours, minutes, seconds) => ({ duration: { hours, minutes, seconds } });

test.each([
  [{ date: '2026-11-01', clock: '12:00' }, undefined],
  [{ date: '2026-11-01', clock: '12:01' }, 'future'],
  [{ date: '2025-03-01', clock: '00:00' }, undefined],
  [{ date: '2025-02-28', clock: '23:59' }, 'tooEarly'],
  [lasting('24', '', ''), undefined],
  [lasting('24', '0', '1'), 'durationRange'],
  [lasting('', '', ''), 'durationRange'],
  [lasting('0', '2', '-5'), 'notNumber'],
  [lasting('0', 'ten', '0'), 'notNumber'],
])('a manual event with %j breaks the rule %p', (typed, rule) => {
  expect(submit(typed).error?.issues[0].message).toBe(rule);
});

test('a duration is read as people type it', () => {
  expect(submit(lasting(' １ ', '1.5', '+90')).data.durationSec).toBe(3780);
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

test('type, memo and "woke me up" never move or mark an event, wherever the phone is', () => {
  fc.assert(
    fc.property(anyEvent, fc.constantFrom(...ZONES), (event, zone) => {
      setTimeZone(zone);
      const details = { type: 'pet', memo: 'again', wokeMe: true };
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
