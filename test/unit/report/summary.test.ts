import { summaryText } from '@/report/summary';
import { anEvent, aDispute, aReport, aStep, manyEvents } from '../../support/builders';

test('the summary gives each fact that the office needs, and closes with the reference line', () => {
  const events = manyEvents(7, (index) => ({
    durationSec: 25,
    peakDb: 60 + index,
    wokeMe: index < 2,
    type: index < 2 ? 'impact' : 'footsteps',
    room: 'bedroom',
    dbOffset: 3,
  }));
  expect(
    summaryText(aReport({ events, excludedEventIds: new Set([events[6].id]) })).split(/\n+/),
  ).toEqual([
    'I am writing to report inter-floor noise, which I have logged as follows.',
    '- Suspected source: unit above',
    '- Period: 1 Mar 2026 – 31 Mar 2026',
    '- Days with records: 1 of 31',
    '- Total events: 6 events',
    '- Total duration: 3 minutes',
    '- Episodes: 6',
    '- Longest episode: 1 Mar 2026 00:00, 25 s',
    '- Main types: Footsteps (4), Impact (2)',
    '- Main room: Bedroom (6)',
    '- Between 22:00 and 06:00: 6 events on 1 day',
    '- Woken by the noise: 2 times',
    '- Median peak: ≈62.5 dB (reference)',
    '- dB offset: +3 dB, already included in the levels measured with it',
    '100% of noise was logged between 00:00 and 02:00, mostly on weekends.',
    'Please look into this matter, and let me know the outcome.',
    'An episode is a run of events with no pause over 15 minutes. Overlapping time counts once.',
    'The dB values are phone-microphone references. They are not an official measurement or legal evidence.',
  ]);
});

test('a few unmeasured events give no level, no zero minutes and no sentence', () => {
  const text = summaryText(aReport({ events: [anEvent({ source: 'no_mic' })] }));
  expect(text).toContain('Median peak: not measured');
  expect(text).toContain('under 1 minute');
  expect(text).not.toContain('%');
});

test('the Korean summary has no English but the person’s own words and the unit', () => {
  expect(
    summaryText(aReport({ events: manyEvents(9), language: 'ko' })).replace(/unit above|dB/g, ''),
  ).not.toMatch(/[a-z]/i);
});

const at = (time, fields = {}) => anEvent({ startedAt: `2026-03-${time}:00+09:00`, ...fields });
const summaryOf = (request) => summaryText(aReport(request));
const WEEK = { from: '2026-03-01', to: '2026-03-07' };

test('waking at 11:50 and 12:10 is 2 times, and twice in one episode is 1', () => {
  const woken = (...times) =>
    summaryOf({ events: times.map((time) => at(time, { wokeMe: true })) });
  expect(woken('02T11:50', '02T12:10')).toContain('Woken by the noise: 2 times');
  expect(woken('02T23:55', '03T00:05')).toContain('Woken by the noise: 1 time\n');
});

test('a week holds at most 7 days of night noise, and none makes no line', () => {
  const events = [at('01T01:00'), ...[1, 2, 3, 4, 5, 6, 7].map((day) => at(`0${day}T23:00`))];
  expect(summaryOf({ events, period: WEEK, language: 'ko' })).toContain('7일에 걸쳐 8건');
  expect(summaryOf({ events: [at('02T12:00')] })).not.toMatch(/22:00|Woken|offset|Main/);
});

test('footsteps and music, both 22:00–24:00, are 120 minutes', () => {
  const events = ['footsteps', 'music_tv'].map((type) =>
    at('02T22:00', { type, source: 'manual', durationSec: 7200 }),
  );
  expect(summaryOf({ events })).toContain('Total duration: 120 minutes (2 h)');
});

test('the longest episode is "on and off", and one of over a day gives its end date', () => {
  expect(summaryOf({ events: [at('01T09:00'), at('02T02:00'), at('02T02:14')] })).toContain(
    'Longest episode: 2 Mar 2026 02:00–02:14, on and off, 2 events',
  );
  const events = [at('02T22:00', { source: 'manual', durationSec: 86_400 })];
  expect(summaryOf({ events })).toContain('2 Mar 2026 22:00–3 Mar 2026 22:00, 24 h');
});

test('it says when records could not be read', () => {
  expect(summaryOf({ unreadable: 281 })).toContain('281 records could not be read');
});

test('days outside the dispute are on neither side of a step', () => {
  const steps = [aStep({ date: '2026-03-15' })];
  const summaryFrom = (from) => summaryOf({ steps, allDates: { from, to: '2026-03-25' } });
  expect(summaryFrom('2026-03-07')).toMatch(/in the 8 days before, .* in the 10 days after/);
  expect(summaryFrom('2026-03-13')).not.toContain('Events a day');
});

test('it has the person’s request, and steps only when they are included', () => {
  const request = {
    dispute: aDispute({ request: 'Please visit <after> 22:00.' }),
    steps: [aStep({ date: '2026-03-11', note: 'Left a\nmessage' }), aStep({ date: '2026-04-01' })],
  };
  expect(summaryOf(request)).toContain(
    [
      'Steps taken',
      '1. 11 Mar 2026 · Told the office',
      '   Left a message',
      '   Events a day: 0.1 in the 10 days before, 0.0 in the 20 days after.',
      '',
      'Please visit <after> 22:00.',
    ].join('\n'),
  );
  expect(summaryOf({ ...request, includeSteps: false })).not.toMatch(/Steps|message/);
});
