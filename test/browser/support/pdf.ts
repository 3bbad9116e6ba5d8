import type { BrowserContext } from '@playwright/test';
import { extractText } from 'unpdf';

export const PAPERS = {
  A4: { width: 794, height: 1123 },
  'iOS’s A4': { width: 744, height: 1052 },
};

/** Runs in the page: whatever is drawn outside its page's body, or over its neighbour. */
function findSpills() {
  return [...document.querySelectorAll('.body, footer, footer div, .grid div, h3, dt, dd')]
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
  await page.setContent(html);
  const spills = await page.evaluate(findSpills);
  const { text } = await extractText(
    new Uint8Array(await page.pdf({ ...paper, printBackground: true })),
  );
  await page.close();
  return { pages: text, text: text.join('\n'), spills };
}
