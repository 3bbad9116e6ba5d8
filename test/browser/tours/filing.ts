import type { App } from '../support/app';
import type { Look } from './look';

export async function tourFiling(app: App, look: Look) {
  const { t, page } = app;
  await page.goto('/?sample=500');
  await app.tab('patterns');
  await app.see(t('patterns.events'));
  await look('patterns');
  await look('patterns-hours', t('document.chart.byHour'));
  await look('patterns-grid', t('document.chart.byWeekday'));
  await look('patterns-weeks', t('patterns.byWeek'));

  await app.tab('report');
  await app.see(t('patterns.events'));
  await look('report');
  await app.choose(t('period.custom'));
  await look('report-custom');
  await app.tap(t('report.options'));
  await look('report-options', t('report.options'));
  await look('report-preview', t('report.preview'));
  await app.tap(t('report.pdf'));
  await look('warning');
  await app.tap(t('action.cancel'));

  await app.tap(t('help.title'));
  await app.tap(t('help.call'));
  await look('help');
  await look('help-steps', t('help.usual'));
  await app.tap(t('action.back'));
  await app.tab('timeline');
  await app.tap(t('steps.title'));
  await app.see(t('steps.help'));
  await look('steps');
  await app.tap(new RegExp(t('terms.step.center')));
  await look('step');
  await app.tap(t('steps.delete'));
  await look('delete-step');
}
