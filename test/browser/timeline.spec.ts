import { anEvent, manyEvents } from '../support/builders';
import { expect, NOW, test } from './support/app';
import { print } from './support/pdf';

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

const events = [
  anEvent({ startedAt: '2026-03-17T14:00:00+09:00', type: 'pet', memo: 'Dog barking' }),
  anEvent({ startedAt: '2026-03-18T01:10:00+09:00', memo: '쿵쿵 소리' }),
  anEvent({ startedAt: '2026-03-18T02:20:00+09:00' }),
];

test('search and filters narrow the timeline, and say when nothing matches', async ({ app }) => {
  await app.beginWith({ events });
  await app.tab('timeline');
  await app.see('2 events · max ≈60.0 dB (reference)');
  await app.field('Search memos').fill(' dog');
  await expect(app.rows()).toHaveText([/14:00/]);
  await app.role('checkbox', 'Night').click();
  await app.see('No matching events');
  await app.tap('Clear filters');
  await expect(app.rows()).toHaveCount(3);
  await app.role('checkbox', 'Pet').click();
  await app.see('1 match');
});

test('the night’s untyped events get one type in the morning', async ({ app }) => {
  await app.beginWith({ events });
  await app.tab('timeline');
  await app.role('checkbox', 'No type yet').click();
  await app.tap('Select events');
  await app.tap('Select all');
  await app.tap('Set type');
  await app.choose('Footsteps');
  await app.tap('Save');
  await app.see('No matching events');
  expect(await app.storedEvents()).toMatchObject(
    ['pet', 'footsteps', 'footsteps'].map((type) => ({ type, edited: false })),
  );
});

test('a jump reaches an old date, with only the rows near it mounted', async ({ app }) => {
  await app.beginWith({ events: manyEvents(1400, (index) => ({ memo: `row ${index}` })) });
  await app.tab('timeline');
  await app.tap('Jump to a date');
  await app.field('Date').fill('2026-03-03');
  await app.tap('Go');
  // The last event of 3 March.
  await expect(app.text('row 254')).toBeInViewport();
  expect(await app.rows().count()).toBeLessThan(60);
});

test('the list keeps up with quick typing while it is scrolled', async ({ app, page }) => {
  await page.goto('/?sample=2000');
  await app.tab('timeline');
  await app.rows().nth(2).hover();
  for (const delay of [0, 10, 20, 30]) {
    await app.field('Search memos').fill('');
    await page.mouse.wheel(0, 9000);
    await app.field('Search memos').pressSequentially('ball bouncingz', { delay });
  }
  await app.see('No matching events');
});

test('an edit is marked with the first values, is not lost by going back, and can be deleted', async ({
  app,
}) => {
  await app.beginWith({ events: [events[1]] });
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
  await app.beginWith({ events: [events[1]] });
  await app.tab('timeline');
  await app.rows().click();
  await app.choose('Voices');
  await app.field('Memo').fill('');
  await app.tap('Save');
  await expect
    .poll(app.storedEvents)
    .toMatchObject([{ type: 'voices', memo: null, edited: false, startedAt: events[1].startedAt }]);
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
  await app.see(/^manual: entered 18 Mar 2026 23:3\d$/);
  expect(await app.storedEvents()).toMatchObject([
    { source: 'manual', durationSec: 7260, peakDb: null },
  ]);
});

test('a step shows in the timeline, gives a period, goes into the PDF and never counts as noise', async ({
  app,
  context,
}) => {
  await app.beginWith({ events });
  await app.tab('timeline');
  await app.tap('Steps taken');
  await app.tap('Add a step');
  await app.choose('Called the center');
  await app.field('Note').fill('Asked for a visit');
  await app.tap('Save');
  await app.tap('Back');
  await app.see('Asked for a visit');

  await app.tab('patterns');
  await app.choose('Since 18 Mar · Called the center');
  await app.see(/This period has 2\./);
  await app.tab('report');
  await app.choose('Since 18 Mar · Called the center');
  await app.tap('Options');
  await app.role('switch', 'Include steps taken').click();
  await app.tap('Create PDF');
  await app.tap('Share');
  const { text } = await print(context, await app.sharedReport());
  expect(text).toMatch(/2026-03-18 Called the center\s+Asked for a visit/);
  expect(text).toMatch(/Total events\s+2 events/);

  await app.tab('timeline');
  await app.tap(/Asked for a visit/);
  await app.tap('Delete step');
  await app.tap('Delete');
  await expect(app.role('dialog')).toHaveCount(0);
  await expect(app.text('Asked for a visit')).toBeHidden();
});
