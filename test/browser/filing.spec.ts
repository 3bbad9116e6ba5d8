import { readFile } from 'node:fs/promises';
import { aDispute, anEvent, aStep, manyEvents } from '../support/builders';
import { expect, NOW, test } from './support/app';
import { print } from './support/pdf';

test.describe(() => {
  test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

  test('a period that is reversed, empty or wholly unticked makes no report', async ({ app }) => {
    await app.beginWith({ events: manyEvents(1) });
    await app.tab('report');
    await app.rows('checkbox').click();
    await expect(app.text(/^Every event is unticked/)).toBeInViewport();
    await expect(app.button('Create PDF')).toBeDisabled();
    await expect(app.button('Copy summary')).toBeDisabled();
    await app.tap('Tick all');
    await expect(app.button('Create PDF')).toBeEnabled();

    await app.choose('7 days');
    await expect(app.text('No records in this period')).toBeInViewport();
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
    await app.choose('Mediation center');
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

  test('Patterns gives a chart’s value on tap, and counts the times woken', async ({ app }) => {
    await app.beginWith({ events: manyEvents(6, () => ({ wokeMe: true })) });
    await app.tab('patterns');
    await expect(app.role('group', 'Times woken: 6')).toBeVisible();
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
    await app.tap('Done');
    await app.see('1 part has not been shared');
    await app.tap('Keep sharing');
    await app.tap('Share part 1');
    await app.sharedReport();
    await app.tap('Done');
    await expect(app.role('dialog')).toBeHidden();
  });

  test('the preview scrolls on to its last event', async ({ app, page }) => {
    await app.beginWith({
      events: manyEvents(450, (index) => ({ type: index === 449 ? 'pet' : null })),
    });
    await app.tab('report');
    await app.choose('All');
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(app.role('checkbox', /Pet/)).toBeVisible({ timeout: 300 });
    }).toPass();
  });

  test('a toast that comes just as the last one goes is shown', async ({ app, page }) => {
    await app.beginWith({ events: manyEvents(1) });
    await app.tab('report');
    await expect(app.button('Copy summary')).toBeEnabled();
    await app.holdClock();
    for (const shownMs of [2350, 1000]) {
      await app.copiedSummary();
      await page.clock.runFor(shownMs);
    }
    await app.see(app.t('report.copied'));
  });

  test('choices belong to one dispute', async ({ app }) => {
    const disputes = [aDispute({ name: 'Above' }), aDispute({ id: 'other', name: 'Next door' })];
    await app.beginWith({
      disputes,
      events: [anEvent(), anEvent({ disputeId: 'other' })],
      steps: [
        aStep({ note: 'mine', date: '2026-03-02' }),
        aStep({ disputeId: 'other', note: 'private' }),
      ],
    });
    const openReportOf = async (name) => {
      await app.tab('settings');
      await app.choose(name);
      await app.tab('report');
    };
    await openReportOf(/Above/);
    await app.choose(/^Since 2 Mar/);
    await app.tap('Options');
    await app.role('switch', 'Include steps taken').click();

    await openReportOf(/Next door/);
    await expect(app.role('radio', '30 days')).toBeChecked();
    expect(await app.copiedSummary()).not.toContain('private');
    await openReportOf(/Above/);
    await app.see('mine');
  });

  test('the preview shows every word that will leave the phone', async ({ app }) => {
    const memo = `${'thud '.repeat(80)}end`;
    await app.beginWith({
      events: [anEvent({ memo })],
      steps: [aStep({ note: 'a private note' })],
    });
    await app.tab('report');
    await app.tap('Options');
    await app.role('switch', 'Include memos').click();
    await app.role('switch', 'Include steps taken').click();
    await app.see('a private note');
    await app.tap('Review the records');
    expect((await app.text(memo).boundingBox()).height).toBeGreaterThan(150);
  });

  test('unticked events show beside the totals after the period changes', async ({ app }) => {
    await app.beginWith({ events: manyEvents(3) });
    await app.tab('report');
    await app.rows('checkbox').first().click();
    await app.choose('All');
    await expect(app.text(/^2 events · .* pages$/)).toBeInViewport();
    await expect(app.text('1 unticked')).toBeInViewport();
  });

  test('a label typed past its limit leaves the earlier one', async ({ app, page }) => {
    await app.beginWith({ events: manyEvents(1) });
    await app.tab('report');
    await app.tap('Options');
    const label = app.field('Reporter label (optional)');
    await label.fill('Unit 1103');
    await app.see('Reported by: Unit 1103');
    await label.blur();
    await label.pressSequentially('x'.repeat(40));
    await expect(app.text(/^Shorten the reporter label/)).toBeInViewport();
    await expect.poll(async () => (await app.stored()).join()).not.toContain('xx');
    await page.reload();
    expect(await app.copiedSummary()).toContain('Reported by: Unit 1103\n');
  });

  test('what was reviewed before midnight is what is shared after it', async ({ app, page }) => {
    const events = ['12', '18'].map((day) =>
      anEvent({ startedAt: `2026-03-${day}T21:00:00+09:00` }),
    );
    await app.beginWith({ events });
    await app.tab('report');
    await app.choose('7 days');
    await app.tap('Create PDF');
    await page.clock.fastForward('31:00');
    await expect(page.getByText('13 Mar 2026 – 19 Mar 2026')).toBeAttached();
    await app.tap('Share');
    expect(await app.sharedReport()).toMatch(/12 Mar 2026 – 18 Mar 2026[^]*2 events/);
  });

  test('page one goes by itself with the person’s request, and can be noted as a step', async ({
    app,
    page,
  }) => {
    await app.beginWith({ events: manyEvents(6) });
    await app.tab('report');
    await app.tap('Request');
    await app.field('What you ask for').fill('Please speak to them.');
    await app.tap('Save');
    await app.see('Request: Please speak to them.');
    await page.reload();
    await app.tap('Share page one only');
    await app.tap('Share');
    expect(await app.sharedReport()).toMatch(/Please speak to them\.[^]*page 1 \/ 1</);

    await app.tap('Note a step');
    await app.field('Date').fill('2025-02-28');
    await app.tap('Save');
    await app.see(/^The earliest date is 1 Mar 2025/);
    await app.field('Date').fill('2026-03-18');
    await app.tap('Save');
    await expect(app.role('radio', 'Since 18 Mar · Told the office')).toBeVisible();
  });
});

// On the real clock: a fake one is a script, which the page's frame refuses with a console error.
test('the diary remembers the person’s details, and the office’s report has none', async ({
  app,
  page,
}) => {
  await app.beginWith({ events: manyEvents(6), steps: [aStep({ kind: 'visit' })] });
  await app.tab('report');
  await app.choose('All');
  await app.choose('Mediation center');
  await app.field('Address').fill('Block 101, unit 1103');
  await app.tap('Measurement application');
  await app.tap('Copy: Date of the visit');
  await app.see('Answer copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('3 Mar 2026');

  await page.reload();
  await app.choose('All');
  await app.tap('View pages');
  await expect(page.getByTitle('Page 1 of 2')).not.toHaveAttribute('srcdoc', /Block 101/);
  await app.tap('Back');
  await app.choose('Mediation center');
  await app.tap('View pages');
  await expect(page.getByTitle('Page 1 of 1')).toHaveAttribute('srcdoc', /Block 101/);
});
