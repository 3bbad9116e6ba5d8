import type { App } from '../support/app';
import type { Look } from './look';

export async function tourSettings(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=500');
  await app.tab('settings');
  await look('settings');
  await app.tap(t('calibration.start'));
  await look('calibration', t('calibration.title'));
  await look('settings-end', t('settings.display'));
}
