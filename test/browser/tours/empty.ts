import type { App } from '../support/app';
import type { Look } from './look';

/** Every screen as a new user first meets it. */
export async function tourEmpty(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?meter=denied');
  await app.see(t('notice.tagline'));
  await look('notice');
  await app.tap(t('notice.accept'));
  await app.tap(t('action.save'));
  await app.see(t('invalid.required'));
  await look('create-dispute');
  await app.tap(t('action.back'));
  await look('record-no-dispute');
  await app.tab('report');
  await look('report-no-dispute');
  await app.tap(t('dispute.create'));
  await app.createDispute(t('dispute.intro').slice(0, 60));
  await look('record-denied');
  for (const [tab, text] of [
    ['timeline', 'timeline.empty'],
    ['patterns', 'patterns.tooFew'],
    ['report', 'report.empty'],
  ]) {
    await app.tab(tab);
    await app.see(t(text));
    await look(`${tab}-empty`);
  }
  await app.tab('timeline');
  await app.tap(t('steps.title'));
  await app.see(t('steps.empty'));
  await look('steps-empty');
  await app.tap(t('action.back'));
  await app.tab('record');
  await app.tap(t('record.start'));
  await look('measuring-denied');
  await app.tab('settings');
  await look('settings-measuring');
}
