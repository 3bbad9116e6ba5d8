import Papa from 'papaparse';
import type { Files, LocalFile } from '@/device/files';
import { writeFile } from '@/device/writeFile';
import { isOnce } from '@/domain/event';
import { dateOf, exactClockOf } from '@/domain/localTime';
import { marksOf, markText } from '@/i18n/marks';
import { approx, wordingFor } from '@/i18n/wording';
import { inBatches, pacer, type Job } from '@/lib/job';
import { fileStem } from './fileName';
import type { Report } from './model';
import { asText } from './spreadsheetText';

/** Without it, Korean Excel reads the file as CP949. */
const BYTE_ORDER_MARK = '\ufeff';

// Always quoted, so that a spreadsheet that splits at semicolons finds no new cell in a memo.
const lines = (rows: (string | number)[][]): string =>
  `${Papa.unparse(rows, { quotes: true })}\r\n`;

/** The report's rows as a spreadsheet. */
export function writeCsv(report: Report, files: Files, job: Job = {}): Promise<LocalFile> {
  const words = wordingFor(report.language);
  const { t } = words;
  const name = t('document.column', { returnObjects: true });
  const yes = t('document.value.yes');
  const header = [
    name.number,
    name.date,
    name.time,
    name.seconds,
    ...[name.peak, name.avg].map((column) => `${column} (${t('terms.reference')})`),
    name.type,
    name.room,
    t('terms.wokeMe'),
    name.marks,
    ...(report.includeMemos ? [name.memo] : []),
  ];

  return writeFile(files, { name: `${fileStem(report)}.csv`, mimeType: 'text/csv' }, (write) => {
    write(BYTE_ORDER_MARK + lines([header]));
    return inBatches(report.events, pacer(job), (batch, start) => {
      const rows = batch.map((event, index) => [
        start + index + 1,
        dateOf(event.startedAt),
        exactClockOf(event.startedAt),
        isOnce(event) ? words.length(event) : event.durationSec,
        approx(event.peakDb, ''),
        approx(event.avgDb, ''),
        event.type ? words.type(event.type) : '',
        event.room ? words.room(event.room) : '',
        event.wokeMe ? yes : '',
        marksOf(event, words).map(markText).join(' / '),
        ...(report.includeMemos ? [asText(event.memo ?? '')] : []),
      ]);
      write(lines(rows));
    });
  });
}
