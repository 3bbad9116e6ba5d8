import { test as base, expect, type Page } from '@playwright/test';
import type { Language } from '@/domain/settings';
import { wordingFor } from '@/i18n/wording';
import { aBackup } from '../../support/builders';

/** The preview, driven as a person would: by roles and visible words. */
export class App {
  readonly t;
  /** Set by a test that breaks something on purpose, so that the app may log it. */
  expectsFailures = false;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = wordingFor(language).t;
  }

  role = (role, name?) => this.page.getByRole(role, { name, exact: true });
  button = (name) => this.role('button', name).last();
  field = (name) => this.page.getByLabel(name, { exact: true }).filter({ visible: true }).last();
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  tap = (name) => this.button(name).click();
  choose = (name) => this.role('radio', name).last().click();
  /** Event rows start with their time. */
  rows = (role = 'button') => this.role(role, /^\d\d:\d\d · /);
  see = (text) => expect(this.text(text)).toBeVisible();

  /** Two taps on one spot, whatever is there by the second. */
  async doubleTap(target, gapMs = 150) {
    await target.click({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    // The page's clock is held, so that a busy machine can't stretch the gap.
    await this.holdClock();
    for (const wait of [gapMs, 600]) {
      await this.page.mouse.click(x + width / 2, y + height / 2);
      await this.page.waitForTimeout(200);
      await this.page.clock.runFor(wait);
    }
    await this.page.clock.resume();
  }

  async tab(name) {
    await this.role('tab', this.t(`${name}.title`)).click();
  }

  async createDispute(name = 'Upstairs') {
    await this.field(this.t('dispute.name')).fill(name);
    await this.field(this.t('dispute.source')).fill('unit above');
    await this.tap(this.t('action.save'));
    await expect(this.button(this.t('record.start'))).toBeEnabled();
  }

  /** From a fresh install to Record. */
  async begin(query = '') {
    await this.page.goto(`/${query}`);
    await this.tap(this.t('notice.accept'));
    await this.createDispute();
  }

  async pickBackup(text: string | Buffer, name = 'backup.json') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(this.t('restore.action'));
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
  }

  /** From a fresh install to Record, with these records. */
  async beginWith(records, query = '') {
    await this.page.goto(`/${query}`);
    await this.tap(this.t('notice.accept'));
    await this.pickBackup(JSON.stringify(aBackup(records)));
    await this.tap(this.t('restore.confirm'));
    await expect(this.button(this.t('record.start'))).toBeVisible();
  }

  async measure() {
    await this.tap(this.t('record.start'));
    await this.tap(this.t('record.stop'));
  }

  async copiedSummary() {
    await this.tap(this.t('report.copy'));
    await this.see(this.t('report.copied'));
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** The HTML that the share sheet was given. */
  async sharedReport() {
    const frame = this.page.frameLocator('iframe[title="Report"]');
    await expect(frame.locator('footer').first()).toBeAttached();
    const html = await frame
      .locator('html')
      .evaluate(() => fetch(location.href).then((file) => file.text()));
    await this.tap('Close');
    return html;
  }

  async download(action: string) {
    await this.tap(action);
    const download = this.page.waitForEvent('download');
    await this.tap(this.t('share.share'));
    return download;
  }

  /** What is really in the store, for fields that no screen shows by name. */
  stored(): Promise<string[]> {
    return this.page.evaluate(
      () =>
        new Promise((resolve) => {
          const opening = indexedDB.open('noise-log');
          opening.onsuccess = () => {
            const reading = opening.result.transaction('values').objectStore('values').getAll();
            reading.onsuccess = () => resolve(reading.result);
          };
        }),
    );
  }

  storedEvents = async () =>
    (await this.stored()).flatMap((value) => JSON.parse(value).events ?? []);

  /** Stops the page's fake clock, so that only `runFor` moves it. */
  async holdClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5000);
  }

  /** What a phone's largest text setting does to the text on screen. */
  async doubleText() {
    await this.page.locator('[dir="auto"]:not([aria-hidden])').evaluateAll((texts) => {
      for (const text of texts) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        Object.assign(text.style, {
          fontSize: `calc(${fontSize} * 2)`,
          lineHeight: `calc(${lineHeight} * 2)`,
        });
      }
    });
  }

  async setScreen(state: 'hidden' | 'visible') {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}

/** A Wednesday. */
export const NOW = new Date('2026-03-18T23:30:00+09:00');

/** Every test also fails on a console error, and on any request beyond the preview itself. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context, locale, baseURL }, provide) => {
    const problems: string[] = [];
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      // Chromium asks for the icon at each change of address, also when offline.
      if (message.type() === 'error' && !message.location().url.endsWith('/favicon.ico'))
        problems.push(message.text());
    });
    context.on('request', (request) => {
      const url = request.url();
      if (![baseURL, 'blob:', 'data:'].some((own) => url.startsWith(own))) problems.push(url);
    });
    const app = new App(page, locale.startsWith('ko') ? 'ko' : 'en');
    await provide(app);
    expect(
      problems.filter((text) => !(app.expectsFailures && text.startsWith('Noise Log:'))),
    ).toEqual([]);
  },
});

export { expect };
