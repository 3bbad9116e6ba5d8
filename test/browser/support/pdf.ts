import { readFileSync } from 'node:fs';
import type { BrowserContext } from '@playwright/test';
import { extractText } from 'unpdf';

export const PAPERS = {
  A4: { width: 794, height: 1123 },
  'iOS’s A4': { width: 744, height: 1052 },
};

// Every phone has Korean and emoji fonts, but not every computer does. These fill in, under the
// last two names in the report's font list.
const SPARE_FONTS = Object.entries({
  'Noto Sans KR': 'assets/fonts/Pretendard-Regular.otf',
  'Malgun Gothic': 'node_modules/@fontsource/noto-emoji/files/noto-emoji-emoji-400-normal.woff2',
})
  .map(
    ([name, path]) =>
      `@font-face{font-family:"${name}";src:url(data:;base64,${readFileSync(path, 'base64')})}`,
  )
  .join('');

/** Runs in the page: whatever is drawn outside its page's body, or over its neighbour. */
function findSpills() {
  return [
    ...document.querySelectorAll('.body, footer, footer div, .grid, .sentence, h1, h2, h3, dt, dd'),
  ]
    .filter(
      (box) =>
        box.scrollWidth > box.clientWidth + 1 ||
        (box.matches('.body') && box.scrollHeight > box.clientHeight + 1),
    )
    .map((box) => box.textContent.slice(0, 80));
}

/** Prints the HTML to a real PDF, and gives the text of each of its pages. */
export async function print(context: BrowserContext, html: string, paper = PAPERS.A4) {
  const page = await context.newPage();
  await page.setViewportSize(paper);
  await page.emulateMedia({ media: 'print' });
  await page.setContent(`${html}<style>${SPARE_FONTS}</style>`);
  await page.evaluate(() => document.fonts.ready);
  const spills = await page.evaluate(findSpills);
  const { text } = await extractText(
    new Uint8Array(await page.pdf({ ...paper, printBackground: true })),
  );
  await page.close();
  return { pages: text, text: text.join('\n'), spills };
}
