import { markup } from './html';

// Sizes in CSS pixels. A4 is 794×1,123 in Chromium but likely 744×1,052 on iOS, so the page is
// laid out for the smaller and its width is fluid.
const MARGIN = 40;
export const CONTENT_WIDTH = 744 - 2 * MARGIN;
export const BODY_HEIGHT = 930;
export const FONT_SIZE = 11;
export const LINE_HEIGHT = 15;
export const CELL_PADDING = 4;
/** A row's padding and rule. */
export const ROW_EXTRA = 4;
export const TITLE_HEIGHT = 34;
export const COLUMNS_HEIGHT = 30;
/** Cells sit on tab stops: one element a row prints twice as fast as a table. */
export const TAB = { narrow: 64, wide: 76 } as const;
export type TabStops = keyof typeof TAB;
export const FACT_LABEL_WIDTH = 96;
export const FACT_FONT_SIZE = 12;
export const FACT_LINE_HEIGHT = 18;
export const HEADLINE_HEIGHT = 50;
export const BLANK_HEIGHT = 36;

// Greys and one dark ink, so that nothing is lost on a black-and-white printer.
export const STYLES = markup`
@page{margin:0}
*{box-sizing:border-box;margin:0}
body{font:${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica,Arial,Roboto,"Apple SD Gothic Neo","Noto Sans CJK KR","Noto Sans KR","Malgun Gothic",sans-serif;font-kerning:none;font-variant-ligatures:none;color:#111;-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
.page{padding:${MARGIN}px ${MARGIN}px 0}
.page+.page{break-before:page;page-break-before:always}
.body{height:${BODY_HEIGHT}px}
footer{margin-top:8px;padding-top:5px;border-top:1px solid #111;font-size:9.5px;line-height:13px;color:#333}
footer div,h3{display:flex;justify-content:space-between;white-space:nowrap}
h1{height:${HEADLINE_HEIGHT - 10}px;margin-bottom:10px;font-size:24px;line-height:32px;border-bottom:2px solid #1e1b4b}
h2{padding:12px 0 4px;font-size:13px;line-height:18px}
h3{height:${TITLE_HEIGHT}px;padding:14px ${CELL_PADDING}px 0;font-size:13px;line-height:17px}
h2 span,h3 span{font-size:${FONT_SIZE}px;font-weight:400;color:#333}
p,h4{white-space:pre;padding:2px ${CELL_PADDING}px 1px;border-bottom:1px solid #ccc}
h4{height:${COLUMNS_HEIGHT}px;font-size:9.5px;line-height:12px;background:#eee;border-top:1px solid #111}
.narrow{tab-size:${TAB.narrow}px}
.wide{tab-size:${TAB.wide}px}
.wide h4{line-height:24px}
dl{display:flex;font-size:${FACT_FONT_SIZE}px;line-height:${FACT_LINE_HEIGHT}px}
dt{flex:none;width:${FACT_LABEL_WIDTH}px;color:#444}
dd{flex:1;white-space:pre}
.blank{height:${BLANK_HEIGHT}px;align-items:flex-end}
.blank dd{border-bottom:1px solid #111}
.grid{display:flex;flex-wrap:wrap}
.grid div{width:33.3%;white-space:nowrap}
.figures{border:1px solid #111;padding:3px 0}
.figures div{padding:4px 10px;color:#444}
.figures b{display:block;font-size:14px;line-height:20px;color:#111}
.sentence{margin-top:8px;padding:6px 10px;background:#eee;border-left:4px solid #1e1b4b;font-size:13px;line-height:18px;font-weight:700}
.types div{display:flex;justify-content:space-between;padding:1px 28px 1px 0}
.legend dl{font-size:10px;line-height:14px}
.legend dt{font-weight:700;color:#111}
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
