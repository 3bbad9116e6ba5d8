import { expect, type App } from '../support/app';
import type { Look } from './look';

export async function tourRecord(app: App, look: Look) {
  const { t, page } = app;
  await page.clock.install();
  await page.goto('/?sample=500');
  await expect(app.button(t('record.start'))).toBeEnabled();
  await look('record');
  await app.tap(new RegExp(t('dispute.switch')));
  await look('switcher');
  await app.tap(t('action.close'));
  await app.tap(t('record.start'));
  await page.clock.runFor(3000);
  await look('measuring');
  await app.tap(t('record.stop'));
  await app.choose(t('terms.type.impact'));
  await look('sheet');
  await app.tap(t('sheet.skip'));
  await look('discard');
  await app.tap(t('action.discard'));
  await app.tap(t('record.heard'));
  await expect(app.button(t('record.undo'))).toBeVisible();
  await look('heard');

  await app.tap(t('record.start'));
  await page.clock.fastForward(245_000);
  await look('near-limit');
  await page.clock.fastForward(60_000);
  await app.see(t('sheet.limit'));
  await look('limit');
  await app.tap(t('sheet.skip'));
  await look('keep-measuring');
}

export async function tourBedside(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=500');
  await app.tap(t('bedside.title'));
  await app.see(t('bedside.points.place'));
  await look('bedside');
  await app.tap(t('bedside.log'));
  await look('bedside-logged');
  await app.tap(t('bedside.end'));
  await look('bedside-ended');
  await page.goto('/?sample=500&meter=denied');
  await app.tap(t('bedside.title'));
  await look('bedside-denied');
  await page.context().clearPermissions();
  await page.goto('/?sample=500&meter=microphone');
  await app.see(t('microphone.allow'));
  await look('microphone-offer');
}

export async function tourFailedSave(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=0');
  await expect(app.button(t('record.start'))).toBeEnabled();
  app.expectsFailures = true;
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('the disk is full');
    };
  });
  await app.tap(t('record.heard'));
  await app.see(t('sheet.later'));
  await look('not-saved');
  await app.tap(t('action.discard'));
  await look('discard-event');
  await app.tap(t('action.keepEditing'));
  await app.tap(t('sheet.later'));
  await look('put-aside');
}
