import { wordingFor } from '@/i18n/wording';
import { pacer, type Job } from '@/lib/job';
import { fileStem } from '../fileName';
import type { Report } from '../model';
import { markup, text } from './html';
import { openingOf } from './opening';
import { Paginator, type Part } from './paginate';
import { STYLES } from './sheet';
import { tablesOf } from './tables';

export async function layOut(report: Report, job: Job = {}): Promise<Part[]> {
  const pace = pacer(job);
  const paginator = new Paginator();
  for (const block of openingOf(report)) paginator.addBlock(block);
  if (report.layout === 'full') paginator.closePage();

  let rows = 0;
  for (const table of tablesOf(report)) {
    paginator.addTable(table);
    rows += table.rows.length;
    await pace(rows / (report.figures.count + report.steps.length));
  }
  return paginator.parts;
}

export const pageCount = (parts: readonly Part[]): number =>
  parts.reduce((sum, pages) => sum + pages.length, 0);

/** One file of the report. Pages are numbered through all parts, so a missing one shows. */
export function documentOf(
  report: Report,
  parts: readonly Part[],
  index: number,
): { fileName: string; html: string } {
  const { t, period } = wordingFor(report.language);
  const position = { part: index + 1, parts: parts.length };
  const isSplit = parts.length > 1;
  const stem = fileStem(report) + (isSplit ? `_${t('document.fileName.part', position)}` : '');
  const name = [t(`document.title.${report.layout}`), period(report.period)]
    .concat(isSplit ? t('document.part', position) : [])
    .join(' · ');
  const disclaimer = text(t(`document.disclaimer.${report.layout}`));
  const before = pageCount(parts.slice(0, index));
  const total = pageCount(parts);

  const pages = parts[index].map((page, offset) => {
    const number = text(t('document.page', { page: before + offset + 1, pages: total }));
    return markup`<div class="page"><div class="body">${page}</div><footer>${disclaimer}<div>${text(name)} <b>${number}</b></div></footer></div>`;
  });
  return {
    fileName: `${stem}.pdf`,
    html: markup`<!doctype html><html lang="${text(report.language)}"><head><meta charset="utf-8"><title>${text(stem)}</title><style>${STYLES}</style></head><body>${pages}</body></html>`,
  };
}
