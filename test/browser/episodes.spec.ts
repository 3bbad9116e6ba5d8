import { aDispute, anEvent } from '../support/builders';
import { thuds } from '../support/thuds';
import { expect, NOW, test } from './support/app';

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

const HEADING = /^Episode, /;

test('16 thuds in forty minutes are one episode, and one sheet gives them all a type', async ({
  app,
}) => {
  await app.beginWith({ events: thuds(16, undefined, (index) => ({ peakDb: 53 + index })) });
  await app.tab('timeline');
  await app.see('02:00–02:38 · on and off · 16 events · max ≈68.0');
  await expect(app.rows().first()).toContainText('02:38 · 4 s≈68.0 / ≈50.0');
  expect((await app.rows().first().boundingBox()).height).toBe(44);

  await app.role('button', HEADING).click();
  await app.choose('Footsteps');
  await app.choose('Bedroom');
  await app.role('switch', 'Woke me up').click();
  await app.field('Memo').fill('Back and forth');
  await app.tap('Cancel');
  await app.tap('Keep editing');
  await app.tap('Save');
  await app.see('Footsteps · Bedroom');
  const stored = await app.storedEvents();
  expect(stored).toMatchObject(
    Array(16).fill({ type: 'footsteps', room: 'bedroom', edited: false }),
  );
  expect(stored.filter(({ memo, wokeMe }) => memo || wokeMe)).toMatchObject([
    { memo: 'Back and forth', wokeMe: true },
  ]);
});

test('the sheet asks before it replaces a type', async ({ app }) => {
  await app.beginWith({
    events: thuds(3, undefined, (index) => (index === 1 ? { type: 'pet' } : {})),
  });
  await app.tab('timeline');
  for (const [answer, types] of [
    ['Only fill in blanks', ['impact', 'pet', 'impact']],
    ['Replace', ['impact', 'impact', 'impact']],
  ]) {
    await app.tap(HEADING);
    await app.choose('Impact');
    await app.tap('Save');
    await app.see('1 event has another type.');
    await app.tap(answer);
    await expect.poll(app.storedEvents).toMatchObject(types.map((type) => ({ type })));
  }
});

test('“It went on until…” adds a manual event from the episode’s end', async ({ app }) => {
  await app.beginWith({
    events: thuds(2, '2026-03-18T22:00:26+09:00', () => ({ type: 'voices' })),
  });
  await app.tab('timeline');
  await app.tap(HEADING);
  await app.tap('It went on until…');
  await app.field('It went on until…').fill('23:45');
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText('That time has not come yet. Choose an earlier one.');
  await app.field('It went on until…').fill('23:00');
  await app.tap('Save');
  await app.see('22:00–23:00 · on and off · 3 events · max ≈60.0');
  await expect(app.button('22:03 · 57 min · Voices, manual: entered later')).toBeVisible();
});

test('an episode past midnight stands under both dates, and either heading reaches all of it', async ({
  app,
}) => {
  await app.beginWith({
    events: thuds(5, '2026-03-17T23:53:00+09:00'),
    disputes: [aDispute({ status: 'closed' })],
  });
  await app.tab('timeline');
  await expect(app.role('button', HEADING)).toHaveText([
    /23:53–00:03 · on and off · 2 of 5 events.*Began on 17 Mar/s,
    /23:53–00:03 · on and off · 3 of 5 events.*Went on past midnight/s,
  ]);
  await app.tap('Select events');
  await app.role('checkbox', HEADING).last().click();
  await app.see('3 selected');
  await app.tap('End selection');

  await app.tap(HEADING);
  await app.choose('Furniture');
  // A closed dispute takes no new event.
  await expect(app.button('It went on until…')).toBeHidden();
  await app.tap('Save');
  await expect.poll(app.storedEvents).toMatchObject(Array(5).fill({ type: 'furniture' }));
});

test('a tap reads “once”, and says that it was tapped when heard', async ({ app }) => {
  await app.beginWith({ events: [anEvent({ source: 'manual', entry: 'tapped', durationSec: 1 })] });
  await app.tab('timeline');
  await app.tap('22:30 · once, manual: tapped when heard');
  await app.see('Marks shown in reports');
  await app.see('manual: tapped when heard');
});
