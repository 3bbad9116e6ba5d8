import { EPISODE_GAP_MINUTES } from '@/domain/episodes';
import type { Wording } from '@/i18n/wording';
import { factsOf, oneLine, SUBJECT_FACTS } from '../facts';
import type { Report } from '../model';
import {
  documentTitle,
  factList,
  gap,
  heading,
  NO_BLOCK,
  paragraph,
  stack,
  unreadableWarning,
  type Block,
} from './blocks';
import { hourlyChart, trendChart, typeCounts, weekdayGrid } from './charts';
import { markup, text } from './html';
import { stepsWithin } from './steps';
import { BODY_HEIGHT, FACT_LINE_HEIGHT, FIGURE_HEIGHT, SENTENCE_HEIGHT } from './styles';

/** A request with more lines than this runs on as one paragraph. */
const REQUEST_LINES = 6;

function mainFigures(report: Report, words: Wording): Block {
  const cells = factsOf(report, words, ['count', 'episodes', 'days', 'duration', 'median']).map(
    ({ label, value }) => markup`<div>${text(label)}<b>${text(value)}</b></div>`,
  );
  return { html: markup`<div class="grid figures">${cells}</div>`, height: FIGURE_HEIGHT };
}

function sentence({ figures: { pattern } }: Report, words: Wording): Block {
  if (!pattern) return NO_BLOCK;
  return {
    html: markup`<div class="sentence">${text(words.sentence(pattern))}</div>`,
    height: SENTENCE_HEIGHT,
  };
}

function summary(report: Report, words: Wording): Block {
  const { t } = words;
  return stack(
    heading(
      t('document.summary.title'),
      t('document.summary.method', { minutes: EPISODE_GAP_MINUTES }),
    ),
    mainFigures(report, words),
    gap(6),
    factList(factsOf(report, words, ['longest', 'types', 'room', 'night', 'woken', 'offset'])),
    unreadableWarning(report, words),
    sentence(report, words),
  );
}

function requestOf({ request }: Report, { t }: Wording): Block {
  const asTyped = paragraph(request);
  return stack(
    heading(t('document.summary.requestTitle')),
    asTyped.height > REQUEST_LINES * FACT_LINE_HEIGHT ? paragraph(oneLine(request)) : asTyped,
  );
}

interface FirstPage {
  blocks: Block[];
  /** The lesser charts that page one had no room for. */
  leftOver: Block[];
  /** False if the steps had to be shortened. */
  hasAllSteps: boolean;
}

/** A complaint that is complete by itself. The steps get the spare room first, then more charts. */
export function firstPageOf(report: Report, words: Wording): FirstPage {
  const blocks = [
    documentTitle(report, words),
    factList(factsOf(report, words, SUBJECT_FACTS)),
    summary(report, words),
    hourlyChart(report, words),
    trendChart(report, words),
  ];
  const request = requestOf(report, words);
  const spareRoom = (): number => BODY_HEIGHT - stack(...blocks, request).height;
  const steps = stepsWithin(spareRoom(), report, words);

  const leftOver: Block[] = [];
  for (const chart of [weekdayGrid(report, words), typeCounts(report, words)]) {
    (chart.height + steps.block.height <= spareRoom() ? blocks : leftOver).push(chart);
  }
  return { blocks: [...blocks, steps.block, request], leftOver, hasAllSteps: steps.isWhole };
}
