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
  await look('patterns-weeks', t('document.chart.trend.week'));
  await look('patterns-change', t('patterns.change.title'));

  await app.tab('report');
  await app.see(t('pages.view'));
  await look('report');
  await app.choose(t('period.custom'));
  await look('report-custom');
  await app.choose(t('period.all'));
  await app.tap(t('report.options'));
  await app.role('switch', t('report.memos')).click();
  await app.role('switch', t('report.steps')).click();
  await look('report-options', t('report.options'));
  await look('report-preview', t('report.preview'));
  await app.rows('checkbox').first().click();
  await look('report-unticked');
  await app.tap(t('document.summary.requestTitle'));
  await look('request');
  await app.tap(t('action.cancel'));
  await app.tap(t('pages.view'));
  await app.button(t('pages.next')).waitFor();
  await look('pages');
  await app.tap(t('pages.next'));
  await app.tap(t('pages.zoomIn'));
  await look('pages-zoomed');
  await app.tap(t('action.back'));

  await app.choose(t('report.recipients.diary'));
  await look('diary-details', t('report.details'));
  await app.tap(t('application.title'));
  await look('diary-application', t('application.title'));
  await app.tap(t('report.pdf'));
  await look('warning');
  await app.tap(t('share.share'));
  await app.sharedReport();
  await look('step-offer');

  await app.tap(t('help.title'));
  await app.tap(t('help.call'));
  await look('help');
  await look('help-steps', t('help.usual'));
  await look('help-facts', t('help.facts.forms.title'));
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
