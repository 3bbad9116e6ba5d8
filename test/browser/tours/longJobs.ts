import { aBackup, manyEvents } from '../../support/builders';
import { expect, type App } from '../support/app';
import type { Look } from './look';

/** Holds a job at its first pause, looks at its progress, and cancels it. */
async function cancelMidway(app: App, start: string, look: () => Promise<void>) {
  const release = await app.page.evaluateHandle(() => {
    const { setTimeout } = window;
    const held = [];
    window.setTimeout = (work, ms, ...rest) =>
      ms === 0 && /_expo/.test(new Error().stack) && /native code/.test(String(work))
        ? -held.push(work)
        : setTimeout(work, ms, ...rest);
    return () => {
      window.setTimeout = setTimeout;
      held.forEach((work) => work());
    };
  });
  await app.tap(start);
  await expect(app.role('dialog').getByRole('progressbar')).toBeVisible();
  await look();
  await app.tap(app.t('action.cancel'));
  await release.evaluate((run) => run());
  await expect(app.role('dialog')).toBeHidden();
}

export async function tourLongJobs(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=4000');
  await app.tab('report');
  await app.choose(t('period.all'));
  await app.see(/^4,000/);
  await app.tap(t('report.pdf'));
  await cancelMidway(app, t('share.share'), () => look('printing'));
  await app.tap(t('report.pdf'));
  await app.tap(t('share.share'));
  await app.see(t('share.partsHelp'));
  await look('parts');
  await app.tap(t('action.done'));
  await look('unshared');
  await app.tap(t('action.discard'));

  await app.tab('settings');
  await app.pickBackup(JSON.stringify(aBackup({ events: manyEvents(10_000) })));
  await app.see(t('restore.review'));
  await cancelMidway(app, t('restore.confirm'), () => look('restoring'));
  await app.tab('record');
  await app.see(t('restore.openSettings'));
  await look('restore-unfinished');
}
