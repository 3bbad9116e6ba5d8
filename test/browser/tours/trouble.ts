import { expect, type App } from '../support/app';
import type { Look } from './look';

/** Opens the sample again, with every read of those keys failing in both copies. */
async function reopenWithout(app: App, keys: string) {
  await app.page.evaluate((failing) => sessionStorage.setItem('failing', failing), keys);
  await app.page.goto('/?sample=500');
}

export async function tourTrouble(app: App, look: Look) {
  const { t, page } = app;
  app.expectsFailures = true;
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).includes(sessionStorage.failing)) throw new Error('read failed');
      return get.call(this, key);
    };
  });
  await page.goto('/events/none?sample=500');
  await app.see(t('state.gone'));
  await look('gone');
  await reopenWithout(app, ':settings');
  await app.see(t('state.resetSettings'));
  await look('settings-unreadable');
  await reopenWithout(app, ':dispute:');
  await app.see(t('state.unreadableDisputes', { count: 1 }));
  await look('dispute-unreadable');
  await reopenWithout(app, ':page:');
  await app.tab('timeline');
  await expect(app.button(t('action.retry'))).toBeVisible();
  await look('events-unreadable');
  await app.tab('settings');
  await app.tap(t('backup.save'));
  await app.see(t('share.title'));
  await look('backup-incomplete');
  await page.evaluate(() => (URL.createObjectURL = undefined));
  await app.tap(t('share.share'));
  await app.see(t('share.failed'));
  await look('share-failed');
  await app.tap(t('action.cancel'));

  await page.context().setOffline(true);
  await app.tap(t('help.title'));
  await app.tap(t('help.counseling'));
  await look('offline', t('help.offline'));
  await app.tap(t('action.back'));
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw 'Noise Log: broken on purpose';
      },
    });
  });
  await app.tab('patterns');
  await app.see(t('state.crashed'));
  await look('crash');
}
