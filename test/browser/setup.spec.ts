import { aDispute, anEvent } from '../support/builders';
import { expect, NOW, test } from './support/app';

test('no address gets past the notice', async ({ app, page }) => {
  for (const path of [
    'record',
    'timeline',
    'settings',
    'disputes/new',
    'events/new',
    'events/1',
    'help',
    'steps',
    'nowhere',
  ]) {
    await page.goto(`/${path}`);
    await expect(app.button('I understand')).toBeVisible();
    await expect(app.role('tab')).toHaveCount(0);
  }
});

test('the notice can be read again from Settings', async ({ app }) => {
  await app.begin();
  await app.tab('settings');
  await app.tap('Disclaimer');
  await app.see('No legal or medical advice');
  await app.tap('Back');
  await app.see('On this device only');
});

test('a closed dispute can be reported, takes no event, and can be reopened', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: NOW });
  await app.beginWith({ disputes: [aDispute({ name: 'Above' })], events: [anEvent()] });
  await app.tab('settings');
  await app.tap('Edit Above');
  await app.choose('Closed');
  await app.tap('Save');
  await expect(app.button('Start measuring')).toBeDisabled();
  await expect(app.button('Just heard it')).toBeDisabled();
  await app.tab('report');
  await expect(app.button('Create PDF')).toBeEnabled();
  await app.tab('timeline');
  await app.tap('Add a past event');
  await app.tap('Reopen');
  await expect(app.field('Start time')).toBeVisible();
});

test('the offset takes what people type, and applies to later measurements only', async ({
  app,
}) => {
  await app.beginWith({ events: [anEvent()] });
  await app.tab('settings');
  await app.tap('Calibration');
  await app.field('dB offset').fill('21');
  await app.tap('Apply');
  await app.see('Enter a number from −20 to +20.');
  await expect(app.field('dB offset')).toHaveValue('21');
  await app.field('dB offset').fill(' −３ ');
  await app.tap('Apply');
  await app.see('Offset set to −3 dB');

  await app.tab('record');
  await app.measure();
  await expect.poll(app.storedEvents).toMatchObject([{ peakDb: 60 }, { dbOffset: -3 }]);
});

test('language and appearance change at once, and outlast a restart', async ({ app, page }) => {
  await app.begin();
  await app.tab('settings');
  await app.choose('Dark');
  await app.choose('한국어');
  await app.see('화면 모드');
  await page.reload();
  await expect(app.text('화면')).toHaveCSS('color', 'rgb(241, 245, 249)');
});

test('a device that can’t call shows the number for copying', async ({ app, page }) => {
  await app.begin();
  await app.tap('Help');
  await app.tap('Call');
  await app.see(/can’t make calls/);
  await app.tap('Copy number');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('1661-2642');
});

test('a Hangul syllable composed at the limit stays whole', async ({ app, page, context }) => {
  await page.goto('/');
  await app.tap('I understand');
  await app.field('Name').fill('가'.repeat(59));
  const keyboard = await context.newCDPSession(page);
  for (const text of ['ㅊ', '츠', '층']) {
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  }
  await keyboard.send('Input.insertText', { text: '층' });
  await app.see('60 / 60');
  await app.tap('Save');
  await app.see(`${'가'.repeat(59)}층`);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('"I understand" can be reached at 200% text', async ({ app, page }) => {
    await page.goto('/');
    await app.see('Noise Log');
    await app.doubleText();
    await expect(app.button('I understand')).toBeInViewport({ ratio: 1 });
    await app.text(/may be defamatory/).scrollIntoViewIfNeeded();
    await expect(app.text(/may be defamatory/)).toBeInViewport();
  });

  test('the memo and Save stay visible in the room that a keyboard leaves', async ({
    app,
    page,
  }) => {
    await app.begin();
    await app.measure();
    await app.field('Memo').click();
    await page.setViewportSize({ width: 320, height: 300 });
    await expect(app.field('Memo')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
  });

  test('Report leads to its preview, and keeps its one field above the keyboard', async ({
    app,
    page,
  }) => {
    await page.goto('/?sample=500');
    await app.tab('report');
    await app.tap('Review the records');
    await expect(app.rows('checkbox').nth(1)).toBeInViewport();
    await app.tap('Options');
    await app.field('Reporter label (optional)').click();
    await page.setViewportSize({ width: 320, height: 300 });
    await expect(app.field('Reporter label (optional)')).toBeInViewport({ ratio: 1 });
  });

  test('a refused save scrolls to its cause', async ({ app }) => {
    await app.begin();
    await app.tab('timeline');
    await app.tap('Add a past event');
    await app.field('Minutes').fill('0');
    await app.field('Memo').click();
    await app.tap('Save');
    await expect(app.text(/^The duration must be/)).toBeInViewport();
  });
});

test('a launch mounts one set of tabs', async ({ app, page }) => {
  await page.goto('/?sample=0');
  await expect(app.button('Start measuring')).toBeEnabled();
  await expect(page.getByLabel('Start measuring')).toHaveCount(1);
});
