import { aBackup, anEvent } from '../../support/builders';
import { expect, type App } from './app';

type Look = (name: string) => Promise<void>;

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

export async function tourLogging(app: App, look: Look) {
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
  await app.tap(t('steps.title'));
  await app.see(t('steps.help'));
  await look('steps');
  await app.tap(new RegExp(t('terms.step.center')));
  await look('step');
  await app.tap(t('steps.delete'));
  await look('delete-step');
}

export async function tourFiling(app: App, look: Look) {
  const { t, page } = app;
  const lookAt = async (text: string, name: string) => {
    await app.text(text).evaluate((element) => element.scrollIntoView());
    await look(name);
  };
  await page.goto('/?sample=500');
  await app.tab('patterns');
  await app.see(t('patterns.events'));
  await look('patterns');
  await lookAt(t('document.chart.byHour'), 'patterns-hours');
  await lookAt(t('document.chart.byWeekday'), 'patterns-grid');
  await lookAt(t('patterns.byWeek'), 'patterns-weeks');

  await app.tab('report');
  await app.see(t('patterns.events'));
  await look('report');
  await app.choose(t('period.custom'));
  await look('report-custom');
  await app.tap(t('report.options'));
  await lookAt(t('report.options'), 'report-options');
  await lookAt(t('report.preview'), 'report-preview');
  await app.tap(t('report.pdf'));
  await look('warning');
  await app.tap(t('action.cancel'));

  await app.tap(t('help.title'));
  await app.tap(t('help.call'));
  await look('help');
  await lookAt(t('help.usual'), 'help-steps');
  await app.tap(t('action.back'));
  await app.tab('settings');
  await look('settings');
  await app.pickBackup(JSON.stringify(aBackup({ events: [anEvent()] })));
  await app.see(t('restore.review'));
  await look('restore');
  await app.tap(t('action.cancel'));
  await app.pickBackup(JSON.stringify(aBackup({ events: [anEvent({ durationSec: 0 })] })));
  await app.see(t('restore.refused'));
  await look('restore-refused');
  await app.tap(t('action.close'));
  await app.tap(t('calibration.start'));
  await lookAt(t('calibration.title'), 'calibration');
  await lookAt(t('settings.display'), 'settings-end');
  await app.tap(t('wipe.action'));
  await look('delete-all');
}
