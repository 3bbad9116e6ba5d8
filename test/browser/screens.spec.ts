import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/app';
import * as tours from './tours';

const SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const ALL = SIZES.flatMap((viewport) =>
  ['en-US', 'ko-KR'].flatMap((locale) =>
    (['light', 'dark'] as const).map((colorScheme) => ({ viewport, locale, colorScheme })),
  ),
);
// The first and last differ in every way. SCREENSHOTS names a folder to picture all eight in.
const folder = process.env.SCREENSHOTS;

for (const setting of folder ? ALL : [ALL[0], ALL.at(-1)]) {
  const label = `${setting.viewport.width}-${setting.locale}-${setting.colorScheme}`;
  test.describe(label, () => {
    test.use(setting);

    for (const tour of Object.values(tours)) {
      test(`axe finds nothing serious, and no key shows, on ${tour.name}`, async ({
        app,
        page,
      }) => {
        test.slow();
        let stop = 10;
        await tour(app, async (name, scrollTo) => {
          if (scrollTo) await app.text(scrollTo).evaluate((element) => element.scrollIntoView());
          // Contrast is judged once fades have ended.
          await page.waitForTimeout(400);
          if (folder)
            await page.screenshot({
              path: `${folder}/${label}/${tour.name}-${stop++}-${name}.png`,
            });
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(
              ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
            );
          expect.soft(serious, name).toEqual([]);
          expect
            .soft(await page.locator('body').innerText(), name)
            .not.toMatch(/\{\{|undefined|NaN|\b[a-z]{4,}\.[a-z]{3}/);
        });
      });
    }
  });
}
