import { MARK_KINDS } from '@/i18n/marks';
import { hourLabel, wordingFor, type Wording } from '@/i18n/wording';
import type { Report } from '../model';
import { figureFacts, subjectFacts } from '../summary';
import { hourlyChart, weekdayGrid } from './charts';
import { markup, NOTHING, text, type Html } from './html';
import { breakLines } from './lineBreaks';
import type { Block } from './paginate';
import * as sheet from './sheet';
import { DIARY_MARKS } from './tables';

const LEGEND_LINE_HEIGHT = 14;
const FACT_WIDTH_EM = (sheet.CONTENT_WIDTH - sheet.FACT_LABEL_WIDTH) / sheet.FACT_FONT_SIZE;

const term = (label: string, value: string): Html =>
  markup`<dl><dt>${text(label)}</dt><dd>${text(value)}</dd></dl>`;

const heading = (title: string, note: string = ''): Html =>
  markup`<h2>${text(title)} &nbsp;<span>${text(note)}</span></h2>`;

function header(report: Report, words: Wording): Block {
  const generated = {
    label: words.t('document.fact.generated'),
    value: words.date(report.generatedOn),
  };
  const facts = [...subjectFacts(report), generated].map(({ label, value }) => ({
    label,
    lines: breakLines(value, FACT_WIDTH_EM),
  }));
  const terms = facts.map(({ label, lines }) => term(label, lines.join('\n')));
  return {
    html: markup`<h1>${text(words.t(`document.title.${report.layout}`))}</h1>${terms}`,
    height:
      sheet.HEADLINE_HEIGHT + facts.flatMap(({ lines }) => lines).length * sheet.FACT_LINE_HEIGHT,
  };
}

function legend({ layout }: Report, { t }: Wording): Block {
  const terms = (layout === 'diary' ? DIARY_MARKS : MARK_KINDS).map((kind) =>
    term(t(`terms.mark.${kind}`), t(`document.legend.${kind}`)),
  );
  return {
    html: markup`${heading(t('document.legend.title'))}<div class="legend">${terms}</div>`,
    height: sheet.TITLE_HEIGHT + terms.length * LEGEND_LINE_HEIGHT,
  };
}

function summary(report: Report, words: Wording): Block {
  const { pattern } = report.figures;
  const figures = figureFacts(report).map(
    ({ label, value }) => markup`<div>${text(label)}<b>${text(value)}</b></div>`,
  );
  const sentence = pattern
    ? markup`<div class="sentence">${text(words.sentence(pattern))}</div>`
    : NOTHING;
  return {
    html: markup`${heading(words.t('document.summary.title'), words.t('document.summary.nights'))}<div class="grid figures">${figures}</div>${sentence}`,
    height: 184,
  };
}

function charts({ figures }: Report, words: Wording): Block[] {
  const { t } = words;
  const { pattern } = figures;
  const busiest = pattern && {
    from: hourLabel(pattern.startHour),
    to: hourLabel(pattern.startHour + 2),
  };
  const key = [
    ...(busiest ? [t('document.chart.busiest', busiest)] : []),
    t('document.chart.band'),
  ];
  const types = figures.byType.map(
    ({ type, count }) =>
      markup`<div>${text(words.type(type))} <b>${text(words.number(count))}</b></div>`,
  );
  return [
    {
      html: markup`${heading(t('document.chart.byHour'), key.join(' · '))}${hourlyChart(figures, words)}`,
      height: 162,
    },
    {
      html: markup`${heading(t('document.chart.byWeekday'), t('document.chart.darker'))}${weekdayGrid(figures, words)}`,
      height: 169,
    },
    {
      html: markup`${heading(t('document.chart.byType'))}<div class="grid types">${types}</div>`,
      height: 87,
    },
  ];
}

/** Lines that the person fills in with a pen. */
function blanks({ t }: Wording): Block {
  const lines = (['name', 'address', 'contact', 'signature'] as const).map(
    (key) => markup`<dl class="blank"><dt>${text(t(`document.blank.${key}`))}</dt><dd></dd></dl>`,
  );
  return { html: markup`${lines}`, height: lines.length * sheet.BLANK_HEIGHT };
}

/** What comes before the tables. The full report's opening has page one to itself. */
export function openingOf(report: Report): Block[] {
  const words = wordingFor(report.language);
  const middle =
    report.layout === 'diary'
      ? [blanks(words)]
      : [summary(report, words), ...charts(report, words)];
  return [header(report, words), ...middle, legend(report, words)];
}
