import { sumOf } from '@/domain/pattern';
import type { Wording } from '@/i18n/wording';
import { factsOf, factText, missingNote, type Fact } from '../facts';
import type { Report } from '../model';
import { join, markup, NOTHING, text, type Html } from './html';
import { breakLines } from './lineBreaks';
import * as size from './styles';

/** Markup whose height is known, and which is never split between pages. */
export interface Block {
  html: Html;
  height: number;
}

export const NO_BLOCK: Block = { html: NOTHING, height: 0 };

export const stack = (...blocks: Block[]): Block => ({
  html: join(blocks.map(({ html }) => html)),
  height: sumOf(blocks.map(({ height }) => height)),
});

export const gap = (height: number): Block => ({
  html: markup`<div style="height:${height}px"></div>`,
  height,
});

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

const readsRightToLeft = (value: string): boolean =>
  RIGHT_TO_LEFT.test(value) && RIGHT_TO_LEFT.test(/\p{L}/u.exec(value)?.[0] ?? '');

/** Text broken to a width in pixels. As on a screen, its first letter sets its direction. */
export function linesOf(value: string | null | undefined, width: number): Html[] {
  if (!value) return [];
  const lines = breakLines(value, width / size.FONT_SIZE).map(text);
  return readsRightToLeft(value)
    ? lines.map((line) => markup`<bdi dir="rtl">${line}</bdi>`)
    : lines;
}

export const grey = (line: Html): Html => markup`<i>${line}</i>`;
export const bold = (line: Html): Html => markup`<b>${line}</b>`;

export function paragraph(value: string | null, style?: (line: Html) => Html): Block {
  const lines = linesOf(value, size.CONTENT_WIDTH);
  return {
    html: markup`<div class="text">${join(style ? lines.map(style) : lines, '\n')}</div>`,
    height: lines.length * size.FACT_LINE_HEIGHT,
  };
}

export const heading = (title: string, note: string = ''): Block => ({
  html: markup`<h2>${text(title)} &nbsp;<span>${text(note)}</span></h2>`,
  height: size.HEADING_HEIGHT,
});

export function factList(facts: readonly Fact[]): Block {
  const terms = facts.map(({ label, value }): Block => {
    const lines = linesOf(value, size.CONTENT_WIDTH - size.FACT_LABEL_WIDTH);
    return {
      html: markup`<dl><dt>${text(label)}</dt><dd>${join(lines, '\n')}</dd></dl>`,
      height: lines.length * size.FACT_LINE_HEIGHT,
    };
  });
  return stack(...terms);
}

export function documentTitle(report: Report, words: Wording): Block {
  const title = words.t(`document.title.${report.layout}`);
  const [generated] = factsOf(report, words, ['generated']).map(factText);
  return {
    html: markup`<h1>${text(title)} <span>${text(generated)}</span></h1>`,
    height: size.TITLE_HEIGHT,
  };
}

export const unreadableWarning = (report: Report, words: Wording): Block =>
  paragraph(missingNote(report, words), bold);
