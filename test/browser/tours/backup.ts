import { aBackup, anEvent } from '../../support/builders';
import type { App } from '../support/app';
import type { Look } from './look';

export async function tourBackup(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=500');
  await app.tab('settings');
  await app.pickBackup(JSON.stringify(aBackup({ events: [anEvent()] })));
  await app.see(t('restore.review'));
  await look('restore');
  await app.tap(t('action.cancel'));
  await app.pickBackup(JSON.stringify(aBackup({ events: [anEvent({ durationSec: 0 })] })));
  await app.see(t('restore.refused'));
  await look('restore-refused');
  await app.tap(t('action.close'));
  await app.tap(t('wipe.action'));
  await look('delete-all');
}
