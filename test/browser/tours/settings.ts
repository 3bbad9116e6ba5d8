import type { App } from '../support/app';
import type { Look } from './look';

export async function tourSettings(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=500');
  await app.tab('settings');
  await look('settings');
  await app.tap(t('calibration.title'));
  await app.tap(t('calibration.start'));
  await look('calibration', t('calibration.title'));
  await look('settings-end', t('settings.display'));
  await app.tap(t('settings.notice'));
  await look('notice-again');
  await app.tap(t('action.back'));
  await app.tap(new RegExp(t('dispute.edit', { name: '.+' })));
  await look('edit-dispute');
  await app.tap(t('dispute.delete'));
  await look('delete-dispute');
  await app.tap(t('action.cancel'));
  await app.choose(t('dispute.statuses.closed'));
  await app.tap(t('action.save'));
  await app.see(t('dispute.closed'));
  await look('closed-dispute');
}
