import { summaryText } from '@/report/summary';
import { anEvent, aReport, manyEvents } from '../../support/builders';

test('the summary gives each fact that the office needs, and closes with the reference line', () => {
  const events = manyEvents(7, (index) => ({ durationSec: 25, peakDb: 60 + index, wokeMe: true }));
  expect(
    summaryText(aReport({ events, excludedEventIds: new Set([events[6].id]) })).split(/\n+/),
  ).toEqual([
    'I am writing to report inter-floor noise, which I have logged as follows.',
    '- Noise source: unit above',
    '- Period: 1 Mar 2026 – 31 Mar 2026',
    '- Days with records / days in period: 1 / 31',
    '- Total events: 6 events',
    '- Total duration: 3 minutes',
    '- Median peak: ≈62.5 dB (reference)',
    '- Between 22:00 and 06:00: 6 events on 1 night',
    '- Woken by the noise: 1 night',
    '100% of noise was logged between 00:00 and 02:00, mostly on weekends.',
    'Please look into this matter. I can provide the full dated log.',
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
