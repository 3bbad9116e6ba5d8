import { EPISODE_GAP_MINUTES, episodeStart, type Episode } from '@/domain/episodes';
import { clockOf, dateOf } from '@/domain/localTime';
import { markKindsIn, type MarkKind } from '@/i18n/marks';
import type { Wording } from '@/i18n/wording';
import { factsOf, oneLine, SUBJECT_FACTS } from '../facts';
import type { Report } from '../model';
import { DIARY_FIELDS } from '../sender';
import {
  documentTitle,
  factList,
  gap,
  grey,
  linesOf,
  paragraph,
  unreadableWarning,
  type Block,
} from './blocks';
import { join, markup, NOTHING, text, type Html } from './html';
import type { Row, Table } from './paginate';
import { columnNames, sideBySide, widthAfter } from './rows';
import * as size from './styles';

/** The diary has no dB, so it marks only what was not logged as it happened. */
const SIGNS = { manual: '*', pasted: '‡', edited: '†' } as const;
const hasSign = (kind: MarkKind): kind is keyof typeof SIGNS => kind in SIGNS;

const CELL_WIDTH = size.TAB.diary - 2 * size.CELL_PADDING;

const distinct = <T>(values: readonly (T | null | undefined)[]): T[] =>
  [...new Set(values)].filter((value) => value !== null && value !== undefined);

/** What was typed stands on its line. A blank line, and the signature's, are for a pen. */
function formLine(field: (typeof DIARY_FIELDS)[number], { sender }: Report, { t }: Wording): Block {
  const isSigned = field === 'diaryName';
  const width = size.CONTENT_WIDTH - size.FORM_LABEL_WIDTH - (isSigned ? size.SIGNATURE_WIDTH : 0);
  const lines = linesOf(oneLine(sender[field] ?? ''), width);
  const signature = isSigned
    ? markup`<dt>${text(t('document.diary.signature'))}</dt><dd></dd>`
    : NOTHING;
  return {
    html: markup`<dl class="form"><dt>${text(t(`document.diary.${field}`))}</dt><dd>${join(lines, '\n')}</dd>${signature}</dl>`,
    height: size.FORM_EXTRA + Math.max(1, lines.length) * size.FACT_LINE_HEIGHT,
  };
}

/** All that comes before the diary's rows. */
export function diaryHead(report: Report, words: Wording): Block[] {
  const { t } = words;
  const notes = [
    t('document.diary.method', { minutes: EPISODE_GAP_MINUTES }),
    ...markKindsIn(report.events)
      .filter(hasSign)
      .map((kind) => `${SIGNS[kind]} ${t(`document.diary.legend.${kind}`)}`),
  ];
  return [
    documentTitle(report, words),
    ...DIARY_FIELDS.map((field) => formLine(field, report, words)),
    gap(12),
    factList(factsOf(report, words, [...SUBJECT_FACTS, 'days', 'count', 'duration', 'woken'])),
    unreadableWarning(report, words),
    gap(8),
    paragraph(notes.join('\n'), grey),
  ];
}

/** The types, then in brackets where it was heard and whether it woke the person. */
function typeCell({ events, wokeMe }: Episode, words: Wording): Html[] {
  const types = distinct(events.map(({ type }) => type)).map(words.type);
  const details = distinct(events.map(({ room }) => room)).map(words.room);
  if (wokeMe) details.push(words.terms.wokeMe);
  const parts = [
    types.join(', ') || '–',
    ...(details.length > 0 ? [`(${details.join(', ')})`] : []),
  ];
  const together = linesOf(parts.join(' '), CELL_WIDTH);
  return together.length === 1 ? together : linesOf(parts.join('\n'), CELL_WIDTH);
}

function episodeRow(episode: Episode, { includeMemos }: Report, words: Wording): Row {
  const { events } = episode;
  const start = episodeStart(episode);
  const signs = markKindsIn(events)
    .filter(hasSign)
    .map((kind) => grey(text(` ${SIGNS[kind]}`)));
  const when = text(`${words.date(dateOf(start), 'weekday')} ${clockOf(start)}`);
  const length =
    events.length === 1
      ? words.length(events[0])
      : words.t('document.diary.onAndOff', { span: words.span(episode), count: events.length });
  const memos = includeMemos ? distinct(events.map(({ memo }) => memo)) : [];
  return [
    ...sideBySide([
      [markup`${when}${signs}`],
      typeCell(episode, words),
      linesOf(length, widthAfter('diary', 2)),
    ]),
    ...memos
      .flatMap((memo) => linesOf(memo, widthAfter('diary', 1)))
      .map((line) => markup`\t${line}`),
  ];
}

/** The center's three columns, with a row for each episode. */
export function diaryTable(episodes: readonly Episode[], report: Report, words: Wording): Table {
  const names = (['when', 'type', 'length'] as const).map((key) =>
    words.t(`document.diary.${key}`),
  );
  return {
    kind: 'diary',
    header: columnNames(names),
    rows: episodes.map((episode) => episodeRow(episode, report, words)),
  };
}
