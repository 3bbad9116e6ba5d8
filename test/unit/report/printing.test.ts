import fc from 'fast-check';
import { breakLines } from '@/report/pdf/lineBreaks';
import { printReport } from '@/report/pdf/printReport';
import { aReport, manyEvents } from '../../support/builders';

const YEAR = { from: '2026-01-01', to: '2026-12-31' };
const printer = { toPdf: async (html, name) => ({ html, name }) };
const pagesOf = ({ html }) => html.split('<footer>').length - 1;
const datesOf = ({ html }) => new Set(html.match(/(?<=<h3>)\w+, \d+ \w+/g));

test('breaking lines keeps every character in order, and splits none', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', size: 'medium' }),
      fc.integer({ min: 12, max: 50 }),
      (text, width) => {
        const lines = breakLines(text, width);
        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(lines.filter((line) => !line.isWellFormed())).toEqual([]);
      },
    ),
  );
});

test('lines break between words where they can', () => {
  expect(breakLines('거실에서 안방까지 계속 뛰어다님', 10)).toEqual([
    '거실에서 안방까지',
    '계속 뛰어다님',
  ]);
});

test('a report over 100 pages comes in named parts, split between dates', async () => {
  const files = await printReport(aReport({ events: manyEvents(6000), period: YEAR }), printer);
  expect(files.map(({ name }) => name)).toEqual(
    [1, 2].map((part) => `Noise-report_2026-01-01_2026-12-31_part-${part}-of-2.pdf`),
  );
  expect(pagesOf(files[0])).toBeLessThanOrEqual(100);
  expect([...datesOf(files[0])].filter((date) => datesOf(files[1]).has(date))).toEqual([]);
  const numbers = files.flatMap(({ html }) => html.match(/(?<=<p>)\d+/g)).map(Number);
  expect(numbers).toEqual(Array.from({ length: 6000 }, (_, index) => index + 1));
});

test('one date that fills more than a file is split too', async () => {
  const events = manyEvents(40, () => ({ memo: 'a\n'.repeat(249) + 'a' }));
  const files = await printReport(aReport({ events }), printer);
  expect(files.map(pagesOf)).toEqual([100, expect.any(Number)]);
});

test('prints run one at a time, and a cancelled job prints no further part', async () => {
  const controller = new AbortController();
  const calls = [];
  const slow = {
    toPdf: async (_html, name) => {
      calls.push(`start ${name.slice(0, 11)}`);
      controller.abort();
      await new Promise((resolve) => setTimeout(resolve, 5));
      calls.push('end');
    },
  };
  const cancelled = printReport(
    aReport({ events: manyEvents(6000), period: YEAR }),
    slow,
    controller,
  );
  const next = printReport(aReport({ layout: 'diary' }), slow);
  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' });
  await next;
  expect(calls).toEqual(['start Noise-repor', 'end', 'start Noise-diary', 'end']);
});

test('a dead renderer times out, and does not block the next report', async () => {
  jest.useFakeTimers();
  const outcome = printReport(aReport(), { toPdf: () => new Promise(() => undefined) }).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(90_000);
  jest.useRealTimers();
  expect(await outcome).toMatchObject({ code: 'printTimeout' });
  expect(await printReport(aReport(), printer)).toHaveLength(1);
});
