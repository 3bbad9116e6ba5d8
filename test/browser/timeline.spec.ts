import { aDispute, anEvent, aStep, DISPUTE_ID, manyEvents } from '../support/builders';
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

test('scrolling goes on to the oldest event', async ({ app, page }) => {
  await app.beginWith({ events: manyEvents(700, (index) => ({ memo: `row ${index}` })) });
  await app.tab('timeline');
  await app.rows().nth(2).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(app.text('row 0')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a search says how many of a date’s events it shows, and finds step notes', async ({
  app,
}) => {
  await app.beginWith({
    events: manyEvents(20, (index) => (index === 3 ? { memo: '층간 소음', peakDb: 59.1 } : {})),
    steps: [aStep({ note: '층간소음 안내문' }), aStep({ note: 'Nothing came of it' })],
  });
  await app.tab('timeline');
  await app.field('Search memos').fill('층간송');
  await app.see('1 of 20 events · max ≈60.0 dB (reference)');
  await app.see('2 matches');
  await app.see('층간소음 안내문');
  await expect(app.text('Nothing came of it')).toBeHidden();
});

test('events ticked under different searches all get the type', async ({ app }) => {
  const memos = ['ball', 'ball', 'door', 'drill'];
  await app.beginWith({ events: manyEvents(4, (index) => ({ memo: memos[index] })) });
  await app.tab('timeline');
  await app.tap('Select events');
  await app.field('Search memos').fill('door');
  await app.see('1 match');
  await app.rows('checkbox').click();
  await app.field('Search memos').fill('ball');
  await app.see('2 matches');
  await app.tap('Select all');
  await app.tap('Set type');
  await app.see('1 of them is hidden by the search or filters.');
  await app.choose('Impact');
  await app.tap('Save');
  await app.see('3 events saved');
  expect(await app.storedEvents()).toMatchObject(
    ['impact', 'impact', 'impact', null].map((type) => ({ type })),
  );
});

test('selected events are deleted, or moved to another open dispute, after a count', async ({
  app,
}) => {
  const others = [
    aDispute({ id: 'next-door', name: 'Next door' }),
    aDispute({ id: 'old', name: 'Old flat', status: 'closed' }),
  ];
  await app.beginWith({
    events: manyEvents(5),
    disputes: [aDispute(), ...others],
    settings: { activeDisputeId: DISPUTE_ID },
  });
  await app.tab('timeline');
  const tickTwo = async () => {
    await app.tap('Select events');
    for (const index of [0, 1]) await app.rows('checkbox').nth(index).click();
  };

  await tickTwo();
  await app.tap('Delete');
  await app.see('Delete 2 events?');
  await app.tap('Delete');
  await expect(app.rows()).toHaveCount(3);

  await tickTwo();
  await app.tap('Move');
  await app.see('Move 2 events to another dispute?');
  await expect(app.role('dialog').getByRole('radio')).toHaveText([/Next door/]);
  await app.tap('Move');
  await app.see('2 events moved to “Next door”');
  await expect(app.rows()).toHaveCount(1);
  expect((await app.storedEvents()).map(({ disputeId }) => disputeId).sort()).toEqual([
    DISPUTE_ID,
    'next-door',
    'next-door',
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
  expect(text).toMatch(/18 Mar 2026 · Called the center\s+Asked for a visit/);
  expect(text).toMatch(/Total events\s+2 events/);

  await app.tab('timeline');
  await app.tap(/Asked for a visit/);
  await app.tap('Delete step');
  await app.tap('Delete');
  await expect(app.role('dialog')).toHaveCount(0);
  await expect(app.text('Asked for a visit')).toBeHidden();
});

test('the date of the rows in view stays at the top', async ({ app, page }) => {
  const startedAt = (index) => `2026-03-${index < 30 ? 16 : 17}T22:${20 + (index % 30)}:00+09:00`;
  await app.beginWith({ events: manyEvents(60, (index) => ({ startedAt: startedAt(index) })) });
  await app.tab('timeline');
  await app.rows().first().hover();
  for (const [distance, date] of [
    [700, 'Tue, 17 Mar 2026'],
    [1200, 'Mon, 16 Mar 2026'],
  ]) {
    await page.mouse.wheel(0, distance);
    await expect(page.locator('[aria-hidden]').getByText(date)).toBeInViewport();
  }
});
