import { readFile } from 'node:fs/promises';
import { manyEvents } from '../support/builders';
import { expect, NOW, test } from './support/app';
import { print } from './support/pdf';

test.describe(() => {
  test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

  test('a period that is reversed, empty or wholly unticked makes no report', async ({ app }) => {
    await app.beginWith({ events: manyEvents(1) });
    await app.tab('report');
    await app.rows('checkbox').click();
    await expect(app.button('Create PDF')).toBeDisabled();
    await expect(app.button('Copy summary')).toBeDisabled();
    await app.tap('Tick all');
    await expect(app.button('Create PDF')).toBeEnabled();

    await app.choose('7 days');
    await app.see('No records in this period');
    await app.choose('Custom');
    await app.field('End date').fill('2026-03-01');
    await app.see('The start date must be on or before the end date.');
    await expect(app.button('Create PDF')).toBeDisabled();
  });

  test('an English speaker hands in a Korean diary, with memos only on request', async ({
    app,
    page,
    context,
  }) => {
    await app.beginWith({ events: manyEvents(3, () => ({ memo: 'my own words' })) });
    await app.tab('report');
    await app.tap('Options');
    await app.field('Reporter label (optional)').fill('1103호 ');
    await app.choose('한국어');
    await app.choose('Diary sheet');
    await app.tap('Create PDF');
    await app.tap('Share');
    const { text } = await print(context, await app.sharedReport());
    expect(text).toMatch(/층간소음 발생일지[^]*1103호/);
    expect(text).not.toContain('my own words');

    await app.role('switch', 'Include memos').click();
    await app.see(/with memos/);
    await page.reload();
    await app.see(/한국어 · with memos/);
    const csv = await app.download('Export CSV');
    expect(await readFile(await csv.path(), 'utf8')).toMatch(
      /^\ufeff"번호".*\r\n(.*"my own words"\r\n){3}$/,
    );
  });

  test('Patterns gives a chart’s value on tap, and counts the nights woken', async ({ app }) => {
    await app.beginWith({ events: manyEvents(6, () => ({ wokeMe: true })) });
    await app.tab('patterns');
    await expect(app.role('group', 'Nights woken: 1')).toBeVisible();
    await app.role('img', /^00:00–01:00/).click({ position: { x: 3, y: 50 } });
    await app.see('00:00–01:00: 4 events');
  });

  test('a long report says its size, and is shared part by part', async ({ app }) => {
    await app.beginWith({ events: manyEvents(6000) });
    await app.tab('report');
    await app.choose('All');
    await app.see(/^6,000 events · .* pages in 2 files$/);
    await app.tap('Create PDF');
    await app.tap('Share');
    await app.tap('Share part 2');
    expect(await app.sharedReport()).toContain('Part 2 of 2');
  });
});
