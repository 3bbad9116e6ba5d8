import type { Day } from '@/domain/days';
import { episodesOf } from '@/domain/episodes';
import type { NoiseEvent } from '@/domain/event';
import { totalSecOf } from '@/domain/figures';
import { exactClockOf } from '@/domain/localTime';
import { markKindsIn, marksOf, markText } from '@/i18n/marks';
import { approx, type Wording } from '@/i18n/wording';
import type { Report } from '../model';
import { factList, grey, heading, linesOf, NO_BLOCK, stack, type Block } from './blocks';
import { join, markup, text, type Html } from './html';
import { breakLines } from './lineBreaks';
import type { Row, Table } from './paginate';
import { columnNames, widthAfter } from './rows';
import { DATE_HEIGHT } from './styles';

/** "9 min 59 s" fits a cell. Anything longer takes a line for each unit. */
const ONE_LINE_SEC = 600;
const REMARKS_WIDTH = widthAfter('dates', 6);
/** By safe widths, which overstate Latin letters: of the type names, only a Korean one wraps. */
const TYPE_WIDTH_EM = 6.5;
const typeLines: Record<string, string[]> = {};

function remarksOf(event: NoiseEvent, includeMemos: boolean, words: Wording): Html[] {
  const { room, wokeMe, memo } = event;
  const lines = includeMemos ? linesOf(memo, REMARKS_WIDTH) : [];
  if (room || wokeMe) {
    const details = [room && words.room(room), wokeMe && words.terms.wokeMe];
    lines.unshift(text(details.filter(Boolean).join(' · ')));
  }
  for (const mark of marksOf(event, words)) {
    lines.push(...linesOf(markText(mark), REMARKS_WIDTH).map(grey));
  }
  return lines;
}

function eventRow(event: NoiseEvent, number: number, includeMemos: boolean, words: Wording): Row {
  const length = words.length(event, event.durationSec < ONE_LINE_SEC ? ' ' : '\n').split('\n');
  const name = event.type ? words.type(event.type) : '–';
  const type = (typeLines[name] ??= breakLines(name, TYPE_WIDTH_EM));
  const remarks = remarksOf(event, includeMemos, words);
  const levels = `${approx(event.peakDb)}\t${approx(event.avgDb)}`;

  const lines: Html[] = [];
  for (let line = 0; line < Math.max(length.length, type.length, remarks.length); line++) {
    const cells =
      line === 0
        ? `${number}\t${exactClockOf(event.startedAt)}\t${length[0]}\t${levels}\t${type[0]}`
        : `\t\t${length[line] ?? ''}\t\t\t${type[line] ?? ''}`;
    lines.push(remarks[line] ? join([text(cells), remarks[line]], '\t') : text(cells));
  }
  return lines;
}

function dateTitle({ date, events }: Day, words: Wording): Table['title'] {
  const { t } = words;
  const title = words.date(date, 'weekday');
  const totals = `${t('terms.events', { count: events.length })} · ${words.minutes(totalSecOf(episodesOf(events), 1))}`;
  return (continued) => ({
    html: markup`<h3>${text(continued ? t('document.continued', { title }) : title)} <span>${text(totals)}</span></h3>`,
    height: DATE_HEIGHT,
  });
}

/** Explains the marks that the tables use, and no others. */
export function marksLegend({ events }: Report, { t, terms }: Wording): Block {
  const facts = markKindsIn(events).map((kind) => ({
    label: terms.mark[kind],
    value: t(`document.legend.${kind}`),
  }));
  return facts.length > 0 ? stack(heading(t('document.legend.title')), factList(facts)) : NO_BLOCK;
}

/** A table for each date. They are made one at a time, so that the caller can pace. */
export function* dateTables({ days, includeMemos }: Report, words: Wording): Generator<Table> {
  const name = words.t('document.column', { returnObjects: true });
  const header = columnNames([
    name.number,
    name.time,
    name.duration,
    ...[name.peak, name.avg].map((level) => `${level}\n${words.terms.reference}`),
    name.type,
    includeMemos ? name.remarksAndMemo : name.remarks,
  ]);
  let number = 0;
  for (const day of days) {
    const rows = day.events.map((event) => eventRow(event, ++number, includeMemos, words));
    yield { kind: 'dates', header, title: dateTitle(day, words), rows };
  }
}
