import { applicationAnswers } from '@/report/application';
import { layOut, pageDocumentOf } from '@/report/pdf/document';
import { sampleRecords } from '../../../dev/sample/records';
import { anEvent, aReport, aStep, manyEvents } from '../../support/builders';

const pagesOf = async (request) =>
  (await layOut(aReport(request))).flat().map((page) => page.join(''));
const at = (time, fields = {}) => anEvent({ startedAt: `2026-03-${time}+09:00`, ...fields });

test('page one has the hourly chart, and the trend with each step marked and listed', async () => {
  const steps = [
    aStep({ note: 'Left a message' }),
    aStep({ date: '2026-03-20', kind: 'security' }),
  ];
  const [first, ...rest] = await pagesOf({ steps });
  expect(first).toMatch(/Events by hour.*<svg.*Events by week.*<svg/);
  expect(first.match(/\d(?=<\/text><path)/g)).toEqual(['1', '2']);
  expect(first).toMatch(/Left a message[^]*2\. 20 Mar 2026 · Told the security desk/);
  expect(rest.join('')).not.toContain('Steps taken');
  expect((await pagesOf({ steps, includeSteps: false })).join('')).not.toMatch(
    /Steps|message|<path/,
  );
});

test('steps that page one can’t hold follow it whole, and by itself it stays one page', async () => {
  const steps = Array.from({ length: 30 }, (_, index) => aStep({ note: `note ${index}#` }));
  const [first, ...rest] = await pagesOf({ steps });
  expect(first).toMatch(/The latest \d+ of 30/);
  expect(rest.join('').match(/note \d+#/g)).toEqual(steps.map(({ note }) => note));
  expect(await pagesOf({ steps, layout: 'summary' })).toEqual([
    expect.stringContaining('is in the full report'),
  ]);
});

test.each(['full', 'summary', 'diary'])(
  'the %s layout says when records could not be read',
  async (layout) => {
    expect((await pagesOf({ layout, unreadable: 281 }))[0]).toContain(
      '281 records could not be read',
    );
  },
);

test('column names come once a page, however many dates it holds', async () => {
  const events = manyEvents(2000).filter((_, index) => index % 20 === 0);
  const [, ...pages] = await pagesOf({ events });
  expect(pages.join('').match(/<h3>/g).length).toBeGreaterThan(20);
  expect(pages.map((page) => page.match(/<h4>/g).length)).toEqual(pages.map(() => 1));
});

test('a tap reads "once" with its room, and the legend has only the marks in use', async () => {
  const tapped = anEvent({ source: 'manual', entry: 'tapped', durationSec: 1, room: 'bedroom' });
  const text = (await pagesOf({ events: [tapped] })).join('');
  expect(text).toMatch(/\tonce\t.*Bedroom\s+<i>manual: tapped when heard<\/i>/);
  expect(text).toContain('<dt>manual: tapped when heard');
  expect(text).not.toMatch(/\b1 s\b|edited|entered later|offset/);
  expect((await pagesOf({})).join('')).not.toContain('Marks in the tables');
});

test.each(['full', 'diary'])('the %s layout writes every date one way', async (layout) => {
  const events = [anEvent({ source: 'manual' })];
  const text = (await pagesOf({ events, steps: [aStep()], layout, language: 'ko' })).join('');
  expect(new Set(text.match(/2026./g))).toEqual(new Set(['2026년']));
});

test('the diary has the center’s three columns, and a row for each episode', async () => {
  const events = Array.from({ length: 16 }, (_, index) =>
    at(`02T02:${String(Math.round((index * 38) / 15)).padStart(2, '0')}:00`, { type: 'footsteps' }),
  );
  const [page] = await pagesOf({
    events: [...events, at('02T09:00:00')],
    layout: 'diary',
    language: 'ko',
  });
  expect(page.match(/(?<=<(h4|p)>).*?(?=<)/g)).toEqual([
    '발생일시\t소음유형\t지속시간 또는 횟수',
    '2026년 3월 2일 (월) 02:00\t발소리\t02:00~02:38 간헐적 16회',
    '2026년 3월 2일 (월) 09:00\t–\t10초',
  ]);
});

test.each(['en', 'ko'])(
  'the diary of 500 sample events is at most 6 pages in %s',
  async (language) => {
    const records = sampleRecords({ count: 500, language, now: Date.UTC(2027, 0, 8) });
    const period = { from: records.dispute.startDate, to: '2027-01-08' };
    const pages = await pagesOf({
      ...records,
      period,
      language,
      layout: 'diary',
      includeMemos: false,
    });
    expect(pages.length).toBeLessThanOrEqual(6);
  },
);

test('a page shown by itself keeps its number and its part', async () => {
  const report = aReport({
    events: manyEvents(6000),
    period: { from: '2026-03-01', to: '2026-12-31' },
  });
  const parts = await layOut(report);
  const html = pageDocumentOf(report, parts, parts[0].length);
  expect(html).toContain(parts[1][0].join(''));
  expect(html.match(/Part .*? \//g)).toEqual([`Part 2 of 2 <b>page ${parts[0].length + 1} /`]);
});

test('the application’s answers count from the latest visit', () => {
  const events = [at('02T22:00:00', { type: 'impact' }), at('25T02:00:00', { wokeMe: true })];
  const steps = ['2026-03-01', '2026-03-22'].map((date) => aStep({ date, kind: 'visit' }));
  expect(applicationAnswers(aReport({ events }), steps)).toEqual({
    visit: '22 Mar 2026',
    since: expect.stringMatching(/^Period: 22 Mar.*\n.*1 of 10\n.*1 event\n.*\n.*1 time$/),
    source: 'Suspected source: unit above\nMain types: Impact (1)',
    hours: '02:00–03:00, 22:00–23:00\nBetween 22:00 and 06:00: 2 events on 2 days',
  });
  expect(applicationAnswers(aReport({ events }), []).visit).toBe('');
});

test('a period that starts after the visit gives no answer for the noise since', () => {
  const steps = [aStep({ date: '2026-02-10', kind: 'visit' })];
  expect(applicationAnswers(aReport(), steps).since).toBe('');
});

test('in the weekday grid, more events are darker', async () => {
  const events = [at('02T01:00:00'), ...[1, 2, 3, 4].map((minute) => at(`02T02:0${minute}:00`))];
  const [, grid] = (await pagesOf({ events })).join('').split('Darker means more');
  const [none, one, four] = grid
    .match(/(?<=<rect[^>]*fill="#)\w+/g)
    .map((fill) => parseInt(fill, 16));
  expect(one).toBeLessThan(none);
  expect(four).toBeLessThan(one);
});
