import { anEvent, manyEvents } from '../support/builders';
import { expect, NOW, test } from './support/app';

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

const thud = anEvent({ startedAt: '2026-03-18T01:10:00+09:00', memo: '쿵쿵 소리' });

test('an edit is marked with the first values, is not lost by going back, and can be deleted', async ({
  app,
}) => {
  await app.beginWith({ events: [thud] });
  await app.tab('timeline');
  await app.rows().click();
  await app.field('Start time').fill('00:55');
  await app.field('Seconds').fill(' ４５');
  await app.role('switch', 'Woke me up').click();
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save');
  await expect(app.rows()).toContainText('00:55 · 45 s · Woke me up · edited');

  await app.rows().click();
  await app.see('edited: first logged as 18 Mar 2026 01:10, 10 s');
  await app.tap('Delete event');
  await app.tap('Delete');
  await app.see('No records yet — tap the button on Record when you hear noise.');
});

test('a new type or memo does not mark an event as edited', async ({ app }) => {
  await app.beginWith({ events: [thud] });
  await app.tab('timeline');
  await app.rows().click();
  await app.choose('Voices');
  await app.field('Memo').fill('');
  await app.tap('Save');
  await expect
    .poll(app.storedEvents)
    .toMatchObject([{ type: 'voices', memo: null, edited: false, startedAt: thud.startedAt }]);
});

test('a manual event has no levels, and says when it was entered', async ({ app }) => {
  await app.begin();
  await app.tab('timeline');
  await app.tap('Add a past event');
  await app.field('Date').fill('2026-03-10');
  await app.field('Hours').fill('25');
  await app.tap('Save');
  await app.see('The duration must be from 1 s to 24 h.');
  await app.field('Hours').fill('2');
  await app.button('Save').dblclick();
  await app.rows().click();
  await app.see(/^manual: entered later, on 18 Mar 2026 23:3\d$/);
  expect(await app.storedEvents()).toMatchObject([
    { source: 'manual', durationSec: 7260, peakDb: null },
  ]);
});

test('a noise that would end in the future is refused, and a chip counts back from now', async ({
  app,
}) => {
  await app.begin();
  await app.tab('timeline');
  await app.tap('Add a past event');
  await app.field('Hours').fill('1');
  await app.field('Minutes').fill('30');
  await app.tap('Save');
  await app.see('The noise can’t end in the future. Shorten it, or start it earlier.');
  expect(await app.storedEvents()).toEqual([]);
  await app.choose('60 min');
  await app.tap('Save');
  await expect(app.rows()).toContainText(/22:3\d · 1 h/);
});

test('“Save and add another” keeps the date and type', async ({ app }) => {
  await app.begin();
  await app.tab('timeline');
  await app.tap('Add a past event');
  await app.choose('Yesterday');
  await app.field('Start time').fill('22:10');
  await app.choose('Once');
  await app.choose('Impact');
  await app.choose('Kitchen');
  await app.field('Memo').fill('first');
  await app.tap('Save and add another');
  await app.see('Saved: 17 Mar 2026 22:10');
  await app.field('Start time').fill('23:50');
  await app.field('End time').fill('00:20');
  await app.tap('Save');

  await expect(app.button('23:50 · 30 min · Impact, manual: entered later')).toBeVisible();
  await app.tap('22:10 · once · Impact · Kitchen, manual: entered later, first');
  await expect(app.role('radio', 'Once')).toBeChecked();
  await expect(app.field('Seconds')).toHaveValue('');
  expect(await app.storedEvents()).toMatchObject([
    { startedAt: '2026-03-17T22:10:00.000+09:00', durationSec: 1, room: 'kitchen' },
    { startedAt: '2026-03-17T23:50:00.000+09:00', durationSec: 1800, memo: null },
  ]);
});

test('an event added or moved to another month is shown, also under a filter', async ({ app }) => {
  await app.beginWith({ events: manyEvents(1400, () => ({ type: 'pet' })) });
  await app.tab('timeline');
  await app.role('checkbox', 'Pet').click();
  await app.tap('Add a past event');
  await app.field('Date').fill('2026-02-10');
  await app.field('Memo').fill('the new one');
  await app.tap('Save');
  await app.see(/^Saved: 10 Feb 2026/);
  await expect(app.text('the new one')).toBeInViewport();
  await expect(app.role('checkbox', 'Pet')).not.toBeChecked();

  await app.tap(/the new one/);
  await app.field('Date').fill('2026-03-09');
  await app.tap('Save');
  await app.see('Mon, 9 Mar 2026');
  await expect(app.text('the new one')).toBeInViewport();
});

test('Paste notes opens from the empty Timeline and from Past event', async ({ app }) => {
  await app.begin();
  await app.tab('timeline');
  await app.tap('Paste notes');
  await expect(app.field('Notes')).toBeVisible();
  await app.tap('Back');
  await app.tap('Add a past event');
  await app.field('Memo').fill('half done');
  await app.tap('Paste notes');
  await app.tap('Discard');
  await expect(app.field('Notes')).toBeVisible();
});
