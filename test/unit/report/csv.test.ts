import fc from 'fast-check';
import Papa from 'papaparse';
import { writeCsv } from '@/report/csv';
import { anyText } from '../../support/arbitraries';
import { anEvent, aReport } from '../../support/builders';
import { memoryFiles } from '../../support/memoryFiles';

async function csvOf(request) {
  const files = memoryFiles();
  return files.written.get((await writeCsv(aReport(request), files)).name);
}
const rowsOf = async (request) =>
  Papa.parse(await csvOf(request), { header: true, skipEmptyLines: true }).data;

test('it holds the report’s rows, and neither unticked events nor unasked memos', async () => {
  const events = [
    anEvent({ type: 'impact', room: 'bedroom', wokeMe: true, dbOffset: 3, memo: 'private' }),
    anEvent(),
  ];
  expect(
    await rowsOf({ events, excludedEventIds: new Set([events[1].id]), includeMemos: false }),
  ).toEqual([
    {
      'No.': '1',
      Date: '2026-03-02',
      Time: '22:30:00',
      'Duration (s)': '10',
      'Peak dB (reference)': '≈60.0',
      'Avg dB (reference)': '≈50.0',
      Type: 'Impact',
      Room: 'Bedroom',
      'Woke me up': 'yes',
      Marks: 'dB offset: +3 dB',
    },
  ]);
});

test('a tapped event reads "once"', async () => {
  const events = [anEvent({ source: 'manual', entry: 'tapped', durationSec: 1 })];
  expect(await rowsOf({ events })).toMatchObject([
    { 'Duration (s)': 'once', Marks: 'manual: tapped when heard' },
  ]);
});

test('it has the byte-order mark and line ends that Korean Excel needs', async () => {
  expect(await csvOf({ language: 'ko' })).toMatch(/^\ufeff"번호",.*\r\n.*\r\n$/);
});

test.each([
  ['쿵쿵, "또"', '쿵쿵, "또"'],
  ['two\nlines', 'two\nlines'],
  ['=1+1', '\u2060=1+1'],
])('the memo %j is the one text cell %j', async (memo, cell) => {
  expect((await rowsOf({ events: [anEvent({ memo })] }))[0].Memo).toBe(cell);
});

test('any memo comes back whole, and never starts a formula', () =>
  fc.assert(
    fc.asyncProperty(anyText.filter(Boolean), async (memo) => {
      const [{ Memo }] = await rowsOf({ events: [anEvent({ memo })] });
      expect([memo, `\u2060${memo}`]).toContain(Memo);
      expect(Memo).not.toMatch(/^[=+\-@\t\r]/);
    }),
  ));

test('a cancelled export leaves no file', async () => {
  const files = memoryFiles();
  await expect(writeCsv(aReport(), files, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(files.written.size).toBe(0);
});
