import { markup } from './html';

// Sizes in CSS pixels. A4 is 794×1,123 in Chromium but likely 744×1,052 on iOS, so the page is
// laid out for the smaller and its width is fluid.
export const PAPER = { width: 744, height: 1052 } as const;
const MARGIN = 40;
export const CONTENT_WIDTH = PAPER.width - 2 * MARGIN;
export const BODY_HEIGHT = 930;
export const FONT_SIZE = 11;
export const LINE_HEIGHT = 15;
export const CELL_PADDING = 4;
/** A row's padding and rule. */
export const ROW_EXTRA = 4;
export const TITLE_HEIGHT = 48;
export const HEADING_HEIGHT = 32;
export const DATE_HEIGHT = 26;
export const COLUMNS_HEIGHT = 30;
/** The space above a table's column names. */
export const COLUMNS_GAP = 8;
/** Cells sit on tab stops: one element a row prints twice as fast as a table. */
export const TAB = { dates: 64, diary: 216, steps: 14 } as const;
export type TableKind = keyof typeof TAB;
export const FACT_LABEL_WIDTH = 150;
export const FACT_LINE_HEIGHT = 16;
export const FIGURE_HEIGHT = 42;
export const SENTENCE_HEIGHT = 34;
export const FORM_LABEL_WIDTH = 64;
export const SIGNATURE_WIDTH = 220;
/** Room above a form's line to write in by hand. */
export const FORM_EXTRA = 16;

// Greys and one dark ink, so that nothing is lost on a black-and-white printer.
export const STYLES = markup`
@page{margin:0}
*{box-sizing:border-box;margin:0}
body{font:${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica,Arial,Roboto,"Apple SD Gothic Neo","Noto Sans CJK KR","Noto Sans KR","Malgun Gothic",sans-serif;font-kerning:none;font-variant-ligatures:none;color:#111;background:#fff;-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
.page{padding:${MARGIN}px ${MARGIN}px 0}
.page+.page{break-before:page;page-break-before:always}
.body{height:${BODY_HEIGHT}px;display:flow-root}
footer{margin-top:8px;padding-top:5px;border-top:1px solid #111;font-size:9.5px;line-height:13px;color:#333}
footer div,h1,h3{display:flex;justify-content:space-between;align-items:baseline;white-space:nowrap}
h1{height:${TITLE_HEIGHT - 8}px;margin-bottom:8px;font-size:24px;line-height:32px;border-bottom:2px solid #1e1b4b}
h2{height:${HEADING_HEIGHT}px;padding-top:11px;font-size:13px;line-height:17px;white-space:nowrap}
h3{height:${DATE_HEIGHT}px;padding:8px ${CELL_PADDING}px 0;font-size:12px;border-bottom:1px solid #777}
h1 span,h2 span,h3 span{font-size:10px;font-weight:400;color:#444}
p,h4{white-space:pre;padding:2px ${CELL_PADDING}px 1px;border-bottom:1px solid #ccc}
h4{height:${COLUMNS_HEIGHT}px;margin-top:${COLUMNS_GAP}px;font-size:9.5px;line-height:12px;background:#eee;border-top:1px solid #111}
i{font-style:normal;color:#666}
.dates{tab-size:${TAB.dates}px}
.steps{tab-size:${TAB.steps}px}
.diary{tab-size:${TAB.diary}px}
.diary h4{font-size:${FONT_SIZE}px;line-height:24px}
dl{display:flex;line-height:${FACT_LINE_HEIGHT}px}
dt{flex:none;width:${FACT_LABEL_WIDTH}px;color:#444;white-space:nowrap}
dd{flex:1;white-space:pre}
.text{white-space:pre;line-height:${FACT_LINE_HEIGHT}px}
.form{padding:${FORM_EXTRA - 6}px 0 3px;align-items:flex-end}
.form dt{width:${FORM_LABEL_WIDTH}px;padding-bottom:3px}
.form dd{padding-bottom:2px;border-bottom:1px solid #111}
.form dd+dt{width:${FORM_LABEL_WIDTH + 16}px;padding-left:16px}
.form dd+dt+dd{flex:none;width:${SIGNATURE_WIDTH - FORM_LABEL_WIDTH - 16}px}
.grid{display:flex;flex-wrap:wrap}
.grid div{white-space:nowrap}
.figures{justify-content:space-between;flex-wrap:nowrap;height:${FIGURE_HEIGHT}px;padding:0 10px;border:1px solid #111}
.figures div{padding-top:3px;color:#444}
.figures b{display:block;font-size:12px;line-height:18px;color:#111}
.sentence{height:${SENTENCE_HEIGHT - 6}px;margin-top:6px;padding:5px 10px;background:#eee;border-left:4px solid #1e1b4b;font-size:13px;line-height:18px;font-weight:700;white-space:nowrap}
.types div{width:33.3%;display:flex;justify-content:space-between;padding-right:28px}
svg{display:block;margin:0 auto;font-size:9px;text-anchor:middle}
`;

export const INK = {
  strong: markup`#1e1b4b`,
  plain: markup`#9896b4`,
  band: markup`#ececec`,
  text: markup`#111`,
  onStrong: markup`#fff`,
  ramp: [markup`#f5f5f5`, markup`#dddce9`, markup`#b0aecb`, markup`#5f5c8c`, markup`#1e1b4b`],
};
