import fc from 'fast-check';
import Papa from 'papaparse';
import { compareEvents } from '@/domain/event';
import { writeCsv } from '@/report/csv';
import { documentOf, layOut } from '@/report/pdf/document';
import { summaryText } from '@/report/summary';
import { anyEvent, anyLog } from '../../support/arbitraries';
import { aReport } from '../../support/builders';
import { memoryFiles } from '../../support/memoryFiles';

/** Three days full of long, overlapping noise. */
const anyCrowdedLog = fc
  .array(fc.tuple(anyEvent, fc.nat(2), fc.constantFrom(1, 600, 7200, 86_400)), { maxLength: 20 })
  .map((rows) =>
    rows.map(([event, day, durationSec]) => ({
      ...event,
      ...{ source: 'manual', peakDb: null, avgDb: null, durationSec },
      startedAt: `2026-03-0${day + 1}${event.startedAt.slice(10)}`,
    })),
  );
const anyPeriod = fc
  .tuple(fc.constantFrom('01', '02'), fc.constantFrom('03-02', '03-03', '03-31', '04-15'))
  .map(([from, to]) => ({ from: `2026-03-${from}`, to: `2026-${to}` }));

/** Sums each stretch between two edges that some event covers. */
function coveredMinutes(events) {
  const spans = events.map(({ startedAt, durationSec }) =>
    [0, durationSec * 1000].map((ms) => Date.parse(startedAt) + ms),
  );
  const edges = spans.flat().sort((a, b) => a - b);
  const isCovered = (at) => spans.some(([start, end]) => start <= at && at < end);
  return (
    edges.reduce((ms, at, index) => (isCovered(at) ? ms + edges[index + 1] - at : ms), 0) / 60_000
  );
}

test('the preview, summary, PDF and CSV agree, and no figure exceeds what the period holds', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(anyLog, anyCrowdedLog),
      anyPeriod,
      fc.nat(5),
      async (log, period, nth) => {
        const excludedEventIds = new Set(
          log.filter((_, index) => index % 4 === nth).map(({ id }) => id),
        );
        const dateOf = ({ startedAt }) => startedAt.slice(0, 10);
        const wanted = log
          .filter((event) => dateOf(event) >= period.from && dateOf(event) <= period.to)
          .filter(({ id }) => !excludedEventIds.has(id))
          .sort(compareEvents);
        fc.pre(wanted.length > 0);

        const report = aReport({ events: log, period, excludedEventIds });
        const files = memoryFiles();
        const csv = files.written.get((await writeCsv(report, files)).name);
        const { html } = documentOf(report, await layOut(report), 0);
        const diary = (await layOut({ ...report, layout: 'diary', includeMemos: false }))
          .flat(2)
          .join('');

        const clocks = wanted.map(({ startedAt }) => startedAt.slice(11, 19));
        expect(report.days.flatMap(({ events }) => events)).toEqual(wanted);
        expect(html.match(/(?<=<p>\d+\t)[\d:]{8}/g)).toEqual(clocks);
        expect(
          Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map(({ Time }) => Time),
        ).toEqual(clocks);

        const facts = [...summaryText(report).matchAll(/^- (.+?): (.+)$/gm)];
        const pageOne = html.split('<footer>')[0].replace(/<[^>]+>/g, '');
        for (const [, label, value] of facts) expect(pageOne).toContain(label + value);

        const numbers = (label) =>
          facts
            .find((fact) => fact[1] === label)?.[2]
            .replace(/,/g, '')
            .match(/\d+/g)
            .map(Number) ?? [0, 0];
        const days = (Date.parse(period.to) - Date.parse(period.from)) / 86_400_000 + 1;
        const [episodes] = numbers('Episodes');
        const diaryCounts = diary
          .match(/<p>[^]*?<\/p>/g)
          .map((row) => Number(/off,\s+(\d+)/.exec(row)?.[1] ?? 1));
        expect(numbers('Total events')).toEqual([wanted.length]);
        expect(numbers('Days with records')).toEqual([new Set(wanted.map(dateOf)).size, days]);
        expect(diaryCounts).toHaveLength(episodes);
        expect(diaryCounts.reduce((sum, count) => sum + count)).toBe(wanted.length);
        expect(numbers('Total duration')[0]).toBe(
          Math.min(days * 1440, Math.max(1, Math.round(coveredMinutes(wanted)))),
        );
        expect(numbers('Between 22:00 and 06:00')[1]).toBeLessThanOrEqual(
          numbers('Days with records')[0],
        );
        expect(numbers('Woken by the noise')[0]).toBeLessThanOrEqual(episodes);
      },
    ),
  ));
