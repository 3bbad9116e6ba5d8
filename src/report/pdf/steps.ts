import type { Wording } from '@/i18n/wording';
import { stepTitle } from '../facts';
import type { Report, ReportStep } from '../model';
import { bold, grey, heading, linesOf, NO_BLOCK, stack, type Block } from './blocks';
import { markup, text } from './html';
import { rowsBlock, type Row, type Table } from './paginate';
import { widthAfter } from './rows';
import { HEADING_HEIGHT } from './styles';

const NOTE_WIDTH = widthAfter('steps', 1);

function stepRow(step: ReportStep, words: Wording): Row {
  const details = [
    ...linesOf(step.note, NOTE_WIDTH),
    ...linesOf(step.change && words.change(step.change), NOTE_WIDTH).map(grey),
  ];
  return [bold(text(stepTitle(step, words))), ...details.map((line) => markup`\t${line}`)];
}

export const stepsTable = ({ steps }: Report, words: Wording): Table => ({
  kind: 'steps',
  header: heading(words.t('steps.title')),
  rows: steps.map((step) => stepRow(step, words)),
});

/** The steps in that much height: all with their notes, or else the latest that fit, without. */
export function stepsWithin(
  room: number,
  report: Report,
  words: Wording,
): { block: Block; isWhole: boolean } {
  const { t } = words;
  const { steps, layout } = report;
  if (steps.length === 0) return { block: NO_BLOCK, isWhole: true };
  const { header, rows } = stepsTable(report, words);
  const whole = stack(header, rowsBlock('steps', rows));
  if (whole.height <= room) return { block: whole, isWhole: true };

  let latest: Row[] = [];
  for (const step of [...steps].reverse()) {
    const more = [stepRow({ ...step, note: null }, words), ...latest];
    if (HEADING_HEIGHT + rowsBlock('steps', more).height > room) break;
    latest = more;
  }
  const count = t('document.steps.latest', { shown: latest.length, all: steps.length });
  const rest = t(`document.steps.${layout === 'summary' ? 'listedInFull' : 'listedAfter'}`);
  const note = latest.length > 0 && latest.length < steps.length ? `${count} ${rest}` : rest;
  return {
    block: stack(heading(t('steps.title'), note), rowsBlock('steps', latest)),
    isWhole: false,
  };
}
