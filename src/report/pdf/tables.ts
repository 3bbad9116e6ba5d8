import type { Day } from '@/domain/days';
import type { NoiseEvent } from '@/domain/event';
import { clockOf, exactClockOf, weekdayOf } from '@/domain/localTime';
import { sumOf } from '@/domain/pattern';
import { markText, marksOf, type MarkKind } from '@/i18n/marks';
import { approx, wordingFor, type Wording } from '@/i18n/wording';
import type { Report } from '../model';
import { markup, text, type Html } from './html';
import { breakLines } from './lineBreaks';
import type { Row, Table } from './paginate';
import { CELL_PADDING, CONTENT_WIDTH, FONT_SIZE, TAB, type TabStops } from './sheet';

/** The diary has no dB, so the marks about the microphone say nothing there. */
export const DIARY_MARKS: readonly MarkKind[] = ['manual', 'edited'];

/** "9 min 59 s" fits a narrow cell. Anything longer takes a line for each unit. */
const ONE_LINE_SEC = 600;

/** Cells on tab stops, then a last column of bold marks over plain text. */
function row(stops: TabStops, cells: string[], marks: string[], note: string | null): Row {
  const joined = cells.join('\t');
  if (marks.length === 0 && !note && !joined.includes('\n')) return [text(joined)];

  const widthEm = (CONTENT_WIDTH - 2 * CELL_PADDING - cells.length * TAB[stops]) / FONT_SIZE;
  const last = [
    ...marks
      .flatMap((mark) => breakLines(mark, widthEm))
      .map((line) => markup`<b>${text(line)}</b>`),
    ...(note ? breakLines(note, widthEm).map(text) : []),
  ];
  const columns = cells.map((cell) => cell.split('\n'));
  const length = Math.max(last.length, ...columns.map((lines) => lines.length));
  return Array.from({ length }, (_, line) => {
    const start = text(columns.map((lines) => lines[line] ?? '').join('\t'));
    return markup`${start}\t${last[line] ?? []}`;
  });
}

function headingOf(
  words: Wording,
  title: string,
  note: string,
  columns: string[],
): Table['heading'] {
  // A column's name may have a second line.
  const names = [0, 1]
    .map((line) => columns.map((name) => name.split('\n')[line] ?? '').join('\t'))
    .join('\n')
    .trimEnd();
  return (continued): Html => {
    const shown = continued ? words.t('document.continued', { title }) : title;
    return markup`<h3>${text(shown)} <span>${text(note)}</span></h3><h4>${text(names)}</h4>`;
  };
}

function stepsTable({ steps }: Report, words: Wording): Table {
  const { t } = words;
  const columns = [t('document.column.date'), t('document.column.step')];
  return {
    stops: 'wide',
    heading: headingOf(words, t('document.steps'), '', columns),
    rows: steps.map(({ date, kind, note }) => row('wide', [date], [t(`terms.step.${kind}`)], note)),
  };
}

function dayTotals({ events }: Day, { t, duration }: Wording): string {
  const totalSec = sumOf(events.map(({ durationSec }) => durationSec));
  return `${t('terms.events', { count: events.length })} · ${duration(totalSec)}`;
}

/** The steps, then a table for each date. Made one at a time, so that the caller can pace. */
export function* tablesOf(report: Report): Generator<Table> {
  const words = wordingFor(report.language);
  const { t } = words;
  const { includeMemos, figures } = report;
  const isDiary = report.layout === 'diary';
  const name = t('document.column', { returnObjects: true });
  const notes = includeMemos ? name.memoAndMarks : name.marks;
  const woke = t('terms.wokeMe');
  const levels = [name.peak, name.avg].map((level) => `${level}\n${t('terms.reference')}`);
  const fullColumns = [name.number, name.time, name.duration, ...levels, name.type, notes];
  const diaryHeading = headingOf(
    words,
    t('document.entries'),
    `${t('terms.events', { count: figures.count })} · ${words.minutes(figures.totalSec)}`,
    [name.number, name.date, name.time, name.type, name.duration, notes],
  );
  const stops = isDiary ? 'wide' : 'narrow';

  let number = 0;

  function eventRow(event: NoiseEvent, date: string, weekday: string): Row {
    const { startedAt, durationSec } = event;
    const length = words.duration(durationSec, durationSec < ONE_LINE_SEC ? ' ' : '\n');
    const type = event.type ? words.type(event.type) : '–';
    const cells = isDiary
      ? [date, `${weekday} ${clockOf(startedAt)}`, type, length]
      : [exactClockOf(startedAt), length, approx(event.peakDb), approx(event.avgDb), type];
    const marks = marksOf(event, words)
      .filter(({ kind }) => !isDiary || DIARY_MARKS.includes(kind))
      .map(markText);
    if (event.wokeMe) marks.push(woke);
    return row(stops, [String(++number), ...cells], marks, includeMemos ? event.memo : null);
  }

  if (report.steps.length > 0) yield stepsTable(report, words);
  for (const [index, day] of report.days.entries()) {
    const weekday = words.weekdays[weekdayOf(day.date)];
    yield {
      stops,
      heading: isDiary
        ? diaryHeading
        : headingOf(words, words.date(day.date, 'weekday'), dayTotals(day, words), fullColumns),
      runsOn: isDiary && index > 0,
      rows: day.events.map((event) => eventRow(event, day.date, weekday)),
    };
  }
}
