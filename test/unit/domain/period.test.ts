import fc from 'fast-check';
import { changeAround } from '@/domain/change';
import { eventsIn } from '@/domain/log';
import { lengthInDays, resolvePeriod } from '@/domain/period';
import { anyDate, anyLog, ZONES } from '../../support/arbitraries';
import { aDispute, anEvent, aStep } from '../../support/builders';

const on = (...dates) => dates.map((date) => anEvent({ startedAt: `${date}T22:00:00+09:00` }));
const MONTH = { kind: 'days', days: 30 };

function datesOf(
  choice,
  { today = '2027-01-08', events = [], since = null, steps = [], ...dispute },
) {
  const context = { today, dispute: aDispute(dispute), log: { events, since }, steps };
  return Object.values(resolvePeriod(choice, context));
}

test('a preset starts no earlier than the dispute or its first event', () => {
  const startDate = '2027-01-07';
  expect(datesOf(MONTH, { startDate })).toEqual(['2027-01-07', '2027-01-08']);
  expect(datesOf(MONTH, { startDate, events: on('2027-01-02') })[0]).toBe('2027-01-02');
});

test('older events that are not read yet keep a preset whole', () => {
  expect(datesOf(MONTH, { startDate: '2027-01-07', since: '2026-12-01' })[0]).toBe('2026-12-10');
});

test('a custom period ends no later than today or the last event', () => {
  const january = { kind: 'custom', from: '2027-01-01', to: '2027-01-31' };
  expect(datesOf(january, {})).toEqual(['2027-01-01', '2027-01-08']);
  expect(datesOf(january, { events: on('2027-01-09') })[1]).toBe('2027-01-09');
});

test('"All" for a closed dispute ends at its last event or step', () => {
  const closed = { status: 'closed', events: on('2026-03-02', '2026-03-10') };
  expect(datesOf({ kind: 'all' }, closed)).toEqual(['2026-03-01', '2026-03-10']);
  const steps = [aStep({ date: '2026-03-20' })];
  expect(datesOf({ kind: 'all' }, { ...closed, steps })[1]).toBe('2026-03-20');
});

test('"since this step" runs from its date to today, and falls back once the step is deleted', () => {
  const step = aStep();
  const choice = { kind: 'step', stepId: step.id };
  expect(datesOf(choice, { steps: [step] })).toEqual(['2026-03-03', '2027-01-08']);
  expect(datesOf(choice, {})).toEqual(datesOf(MONTH, {}));
});

test.each(ZONES)('in %s, a preset loses none of its events, and "All" none at all', (zone) => {
  setTimeZone(zone);
  const anyDispute = fc.record({ startDate: anyDate, status: fc.constantFrom('active', 'closed') });
  fc.assert(
    fc.property(
      anyLog,
      anyDate,
      anyDispute,
      fc.constantFrom(7, 30),
      (events, today, dispute, days) => {
        const context = { today, dispute, log: { events, since: null }, steps: [] };
        const preset = resolvePeriod({ kind: 'days', days }, context);
        const ageOf = ({ startedAt }) =>
          (Date.parse(today) - Date.parse(startedAt.slice(0, 10))) / 86_400_000;
        expect(lengthInDays(preset)).toBeLessThanOrEqual(days);
        expect(eventsIn(events, preset)).toEqual(
          events.filter((event) => ageOf(event) >= 0 && ageOf(event) < days),
        );
        expect(eventsIn(events, resolvePeriod({ kind: 'all' }, context))).toEqual(events);
      },
    ),
  );
});

describe('events a day around a step on 1 June', () => {
  const events = on(
    '2026-05-01',
    '2026-05-02',
    '2026-05-31',
    '2026-05-31',
    '2026-06-01',
    '2026-07-01',
    '2026-07-02',
  );
  const within = (from, to) => changeAround('2026-06-01', events, { from, to });

  test('cover 30 days on each side, without the step’s own date', () => {
    expect(within('2026-01-01', '2026-12-31')).toEqual({
      before: { days: 30, eventsPerDay: 3 / 30 },
      after: { days: 30, eventsPerDay: 1 / 30 },
    });
  });

  test('need 7 days on each side', () => {
    expect(within('2026-05-25', '2026-06-08')).toEqual({
      before: { days: 7, eventsPerDay: 2 / 7 },
      after: { days: 7, eventsPerDay: 0 },
    });
    expect(within('2026-05-26', '2026-06-08')).toBeNull();
    expect(within('2026-05-25', '2026-06-07')).toBeNull();
  });
});
