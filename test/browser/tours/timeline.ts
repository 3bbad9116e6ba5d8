import { expect, type App } from '../support/app';
import type { Look } from './look';

async function openTimeline(app: App) {
  await app.page.goto('/?sample=500');
  await app.tab('timeline');
  await expect(app.rows().first()).toBeVisible();
}

export async function tourTimeline(app: App, look: Look) {
  const { t } = app;
  await openTimeline(app);
  await look('timeline');
  await app.tap(t('timeline.jump'));
  await look('jump');
  await app.tap(t('action.cancel'));
  await app.tap(t('timeline.select'));
  await app.rows('checkbox').nth(1).click();
  await look('selecting');
  for (const action of ['timeline.setType', 'timeline.move', 'action.delete'] as const) {
    await app.tap(t(action));
    await look(action.split('.')[1]);
    await app.tap(t('action.cancel'));
  }
  await app.tap(t('timeline.stopSelecting'));
  await app.role('checkbox', t('terms.type.impact')).click();
  await look('filtered');
  await app.field(t('timeline.search')).fill('zzz');
  await app.see(t('timeline.noMatch'));
  await look('no-match');
}

export async function tourEpisode(app: App, look: Look) {
  const { t } = app;
  await openTimeline(app);
  await app.role('checkbox', t('terms.type.footsteps')).click();
  const heading = new RegExp(`^${t('timeline.episode.name')}, .*${t('terms.type.footsteps')}`);
  await app.role('button', heading).first().click();
  await look('episode');
  await app.tap(t('timeline.episode.until'));
  await look('until');
  await app.tap(t('timeline.episode.removeUntil'));
  await app.choose(t('terms.type.pet'));
  await app.tap(t('action.save'));
  await look('replace');
}

export async function tourEvent(app: App, look: Look) {
  const { t } = app;
  await openTimeline(app);
  await app.rows().filter({ hasText: '≈' }).first().click();
  await app.see(t('event.peak'));
  await look('event');
  await app.tap(t('event.delete'));
  await look('delete-event');
  await app.tap(t('action.cancel'));
  await app.tap(t('action.back'));
  await app.tap(t('timeline.add'));
  await look('past-event');
  await look('past-event-details', t('event.duration'));
  await app.choose(t('terms.type.pet'));
  await app.tap(t('action.back'));
  await app.see(t('state.leave'));
  await look('leave');
}
