import { expect, type App } from '../support/app';
import type { Look } from './look';

export async function tourTimeline(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=500');
  await app.tab('timeline');
  await expect(app.rows().first()).toBeVisible();
  await look('timeline');
  await app.tap(t('timeline.jump'));
  await look('jump');
  await app.tap(t('action.cancel'));
  await app.tap(t('timeline.select'));
  await app.rows('checkbox').nth(1).click();
  await look('selecting');
  await app.tap(t('timeline.setType'));
  await look('set-type');
  await app.tap(t('action.cancel'));
  await app.tap(t('timeline.stopSelecting'));
  await app.rows().nth(1).click();
  await app.see(t('event.peak'));
  await look('event');
  await app.tap(t('event.delete'));
  await look('delete-event');
  await app.tap(t('action.cancel'));
  await app.tap(t('action.back'));
  await app.tap(t('timeline.add'));
  await look('manual-event');
  await app.tap(t('action.back'));
}
