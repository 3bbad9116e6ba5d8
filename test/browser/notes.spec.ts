import { expect, test } from './support/app';
import { print } from './support/pdf';

const NOTES = [
  '2026-11-03 23:10 발소리 20분',
  '4 Nov 2026 11:50pm-12:20am music',
  '11월 6일 11시 쿵쿵',
  '2026-11-07 22:00 left out',
  '어제 너무 시끄러움',
].join('\n');

async function review(app, notes) {
  await app.tab('timeline');
  await app.tap('Add a past event');
  await app.tap('Paste notes');
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), notes);
  await app.field('Notes').press('ControlOrMeta+V');
  await app.tap('Review');
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-08T15:00:00+09:00' });
  await app.begin();
});

test('pasted notes reach the diary as reviewed, also offline, and are not added twice', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await review(app, NOTES);
  await app.see(/“yesterday” doesn’t tell the date/);
  await app.choose(/23:00/);
  await app.role('checkbox', /left out/).click();
  await app.tap('Add 3 events');
  await expect(app.rows()).toHaveCount(3);
  await expect(app.rows().first()).toContainText('manual: copied from notes');

  await app.tab('report');
  await app.choose('Mediation center');
  await app.choose('All');
  await app.tap('Create PDF');
  await app.tap('Share');
  const { text } = await print(context, await app.sharedReport());
  expect(text).toMatch(/3 Nov 2026\s+23:10[^]*Footsteps[^]*20 min/);
  expect(text).toMatch(/4 Nov 2026\s+23:50[^]*Music \/ TV[^]*30 min[^]*6 Nov 2026\s+23:00/);
  expect(text).not.toContain('7 Nov');

  await review(app, NOTES);
  await app.see(/3 already added/);
  await expect(app.button('Add 1 event')).toBeEnabled();
});

test('a note is corrected, and a line that was not read is written anew', async ({ app }) => {
  await review(app, '2026-11-03 23:10 thud\nlast night again');
  await app.tap('Correct line 1');
  await app.choose('Impact');
  await app.tap('Done');
  await app.text(/last night again/).click();
  await app.field('Line 2').fill('2026-11-04 22:00 again');
  await app.tap('Read again');
  await app.tap('Add 2 events');
  await expect.poll(app.storedEvents).toMatchObject([
    { startedAt: expect.stringMatching(/^2026-11-03T23:10/), type: 'impact', entry: 'pasted' },
    { startedAt: expect.stringMatching(/^2026-11-04T22:00/), memo: 'again', entry: 'pasted' },
  ]);
});

test('over 5,000 lines are refused, and stay in the field', async ({ app }) => {
  const notes = 'x\n'.repeat(5001);
  await review(app, notes);
  await app.see('This is over 5,000 lines. Paste it in parts.');
  await expect(app.field('Notes')).toHaveValue(notes);
});
