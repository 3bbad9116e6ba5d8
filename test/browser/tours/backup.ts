import { aBackup, anEvent } from '../../support/builders';
import type { App } from '../support/app';
import type { Look } from './look';

export async function tourBackup(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=500');
  await app.tab('settings');
  await app.download(t('backup.save'));
  await app.see(t('backup.check'));
  await look('backup-made', t('backup.title'));

  const file = JSON.stringify(aBackup({ events: [anEvent()] }));
  await app.pickBackup(file);
  await app.see(t('restore.review'));
  await look('restore');
  await app.tap(t('restore.confirm'));
  await app.see(t('restore.switch'));
  await look('restored');
  await app.tap(t('restore.switch'));

  await app.tab('timeline');
  await app.rows().first().click();
  await app.tap(t('event.delete'));
  await app.tap(t('action.delete'));
  await app.tab('settings');
  await app.pickBackup(file);
  await app.role('checkbox', t('restore.bringBack', { count: 1 })).click();
  await look('restore-deleted');
  await app.tap(t('action.cancel'));
  await app.pickBackup(JSON.stringify(aBackup({ events: [anEvent({ durationSec: 0 })] })));
  await app.see(t('restore.refused'));
  await look('restore-refused');
  await app.tap(t('action.close'));
  await app.tap(t('wipe.action'));
  await look('delete-all');
}
