import { wordingFor, type Wording } from '@/i18n/wording';
import { inBatches, pacer, type Job, type Pace } from '@/lib/job';
import { fileStem } from '../fileName';
import type { Report } from '../model';
import { dateTables, marksLegend } from './dateTables';
import { diaryHead, diaryTable } from './diary';
import { firstPageOf } from './firstPage';
import { markup, text, type Html } from './html';
import { Paginator, type Page, type Part } from './paginate';
import { stepsTable } from './steps';
import { STYLES } from './styles';

type Layout = (report: Report, words: Wording, pages: Paginator, pace: Pace) => Promise<void>;

const layOutReport: Layout = async (report, words, pages, pace) => {
  const { blocks, leftOver, hasAllSteps } = firstPageOf(report, words);
  for (const block of blocks) pages.addBlock(block);
  if (report.layout === 'summary') return;

  pages.closePage();
  if (!hasAllSteps) pages.addTable(stepsTable(report, words));
  for (const block of [...leftOver, marksLegend(report, words)]) pages.addBlock(block);
  let rows = 0;
  for (const table of dateTables(report, words)) {
    pages.addTable(table);
    rows += table.rows.length;
    await pace(rows / report.figures.count);
  }
};

const layOutDiary: Layout = async (report, words, pages, pace) => {
  for (const block of diaryHead(report, words)) pages.addBlock(block);
  await inBatches(report.episodes, pace, (episodes) =>
    pages.addTable(diaryTable(episodes, report, words)),
  );
  if (report.steps.length > 0) pages.addTable(stepsTable(report, words));
};

export async function layOut(report: Report, job: Job = {}): Promise<Part[]> {
  const pages = new Paginator();
  const layout = report.layout === 'diary' ? layOutDiary : layOutReport;
  await layout(report, wordingFor(report.language), pages, pacer(job));
  return pages.parts;
}

export const pageCount = (parts: readonly Part[]): number =>
  parts.reduce((sum, pages) => sum + pages.length, 0);

/** Adds the footer to a part's pages. They are numbered through all parts, so a missing one shows. */
function withFooter(
  report: Report,
  parts: readonly Part[],
  index: number,
): (page: Page, offset: number) => Html {
  const { t, period } = wordingFor(report.language);
  const name = [t(`document.title.${report.layout}`), period(report.period)]
    .concat(parts.length > 1 ? t('document.part', { part: index + 1, parts: parts.length }) : [])
    .join(' · ');
  const disclaimer = t(`document.disclaimer.${report.layout === 'diary' ? 'diary' : 'full'}`);
  const before = pageCount(parts.slice(0, index));
  const pages = pageCount(parts);
  return (page, offset) => {
    const number = t('document.page', { page: before + offset + 1, pages });
    return markup`<div class="page"><div class="body">${page}</div><footer>${text(disclaimer)}<div>${text(name)} <b>${text(number)}</b></div></footer></div>`;
  };
}

const htmlOf = ({ language }: Report, title: string, pages: Html[]): Html =>
  markup`<!doctype html><html lang="${text(language)}"><head><meta charset="utf-8"><title>${text(title)}</title><style>${STYLES}</style></head><body>${pages}</body></html>`;

/** One file of the report. */
export function documentOf(
  report: Report,
  parts: readonly Part[],
  index: number,
): { fileName: string; html: string } {
  const { t } = wordingFor(report.language);
  const part = t('document.fileName.part', { part: index + 1, parts: parts.length });
  const stem = fileStem(report) + (parts.length > 1 ? `_${part}` : '');
  const pages = parts[index].map(withFooter(report, parts, index));
  return { fileName: `${stem}.pdf`, html: htmlOf(report, stem, pages) };
}

/** One page, counted from 0 through all parts, as a document for a screen. */
export function pageDocumentOf(report: Report, parts: readonly Part[], position: number): string {
  const page = parts.flat()[position];
  const index = parts.findIndex((pages) => pages.includes(page));
  const html = withFooter(report, parts, index)(page, parts[index].indexOf(page));
  return htmlOf(report, fileStem(report), [html]);
}
