import { expect, type App } from '../support/app';
import type { Look } from './look';

export async function tourRecord(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=500');
  await app.see(t('record.hint'));
  await look('record');
  await app.tap(new RegExp(t('dispute.switch')));
  await look('switcher');
  await app.tap(t('action.close'));
  await app.tap(t('record.start'));
  await app.see('00:03');
  await look('measuring');
  await app.tap(t('record.stop'));
  await app.choose(t('terms.type.impact'));
  await look('sheet');
  await app.tap(t('action.save'));
  await app.tap(t('record.heard'));
  await expect(app.button(t('record.undo'))).toBeVisible();
  await look('heard');
}
