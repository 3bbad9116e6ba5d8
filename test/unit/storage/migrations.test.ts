import { revised } from '@/domain/record';
import { aBackup, aDispute, anEvent, DISPUTE_ID, manyEvents } from '../../support/builders';
import { silenceErrorLog } from '../../support/faults';
import { contentsOf, MANIFEST, PhoneStore } from '../../support/phoneStore';
import { restore } from '../../support/transfer';
import { versionOneValues } from '../../support/versionOne';

silenceErrorLog();

const at = (clock) => `2026-03-02T${clock}+09:00`;
const manual = (start, created, fields = {}) =>
  anEvent({
    source: 'manual',
    durationSec: 1,
    startedAt: at(start),
    createdAt: at(created),
    ...fields,
  });
const events = [
  manual('01:00:07.120', '01:00:07.123'),
  manual('02:00:00.000', '02:00:41.000'),
  manual('03:00:00.000', '03:00:00.400', { durationSec: 60 }),
  manual('04:00:00.000', '04:05:09.501', {
    durationSec: 600,
    edited: true,
    original: { startedAt: at('04:05:09.500'), durationSec: 1 },
  }),
];
const ENTRIES = ['tapped', undefined, undefined, 'tapped'];
const entriesIn = async (repository) =>
  (await contentsOf(repository)).events.map(({ entry }) => entry);

const versionOneStore = () =>
  new PhoneStore({
    [`noiselog:page:${DISPUTE_ID}:1`]: JSON.stringify(events.slice(0, 2)),
    [`noiselog:dispute:${DISPUTE_ID}`]: JSON.stringify({
      version: 1,
      dispute: aDispute(),
      pages: [{ serial: 1, from: '2026-03-02', to: '2026-03-02', count: 2 }],
      events: events.slice(2),
    }),
  });

test('taps in a version 1 store are told apart from typed events', async () => {
  expect(await entriesIn(versionOneStore().launch())).toEqual(ENTRIES);
});

test('taps in a version 1 backup are told apart from typed events', async () => {
  const repository = new PhoneStore().launch();
  await restore(repository, JSON.stringify(aBackup({ version: 1, events })));
  expect(await entriesIn(repository)).toEqual(ENTRIES);
});

test.each(
  [0, 1, 2, 3, 4, 5, 6].flatMap((after) => [true, false].map((lands) => ({ after, lands }))),
)('the first change to a version 1 store loses nothing when it is cut off: %j', async (mishap) => {
  const store = versionOneStore();
  const repository = store.launch();
  store.mishap = { ...mishap, isFatal: true };
  await Promise.allSettled([repository.saveEvent(revised(events[1], { type: 'pet' }))]);
  expect(await entriesIn(store.launch())).toEqual(ENTRIES);
});

describe('a long version 1 log', () => {
  const log = manyEvents(1500);
  const longStore = () => new PhoneStore(versionOneValues(aDispute(), log));

  test('gives the first screen without reading a page or writing', async () => {
    const store = longStore();
    await store.launch().listEvents(DISPUTE_ID, { since: '2027-01-01', atLeast: 20 });
    expect(store.reads.filter((key) => key.includes(':page:'))).toEqual([]);
    expect([store.writes, store.spare.size]).toEqual([[], 0]);
  });

  test('gains its spare copy, wherever that work is cut off', async () => {
    for (let after = 0; after < 24; after++) {
      const store = longStore();
      const repository = store.launch();
      store.mishap = { after, tears: true, isFatal: true };
      await Promise.allSettled([repository.maintain('quick')]);
      expect((await contentsOf(store.launch())).events).toHaveLength(1500);
      await store.launch().maintain('full');
      store.main.clear();
      expect((await contentsOf(store.launch())).events).toEqual(log);
    }
  });

  test.each([
    ['is gone', () => undefined, 1400],
    ['names a wrong page', (text) => text.replace('"serial":2', '"serial":9'), 1500],
  ])('keeps its pages when its key %s', async (_how, change, count) => {
    const store = longStore();
    store.damage(MANIFEST, change, ['main']);
    await store.launch().maintain('full');
    expect((await contentsOf(store.launch())).events).toEqual(log.slice(0, count));
  });

  test('counts a lost page until a restore brings it back', async () => {
    const store = longStore();
    const key = store.pageKeys()[1];
    store.damage(key, () => '[{"id', ['main']);
    const others = log.slice(200, 600).map(({ startedAt }) => anEvent({ startedAt }));
    await restore(store.launch(), JSON.stringify(aBackup({ events: others })));
    expect((await contentsOf(store.launch())).unreadable).toBe(280);
    await restore(store.launch(), JSON.stringify(aBackup({ events: log })));
    expect((await contentsOf(store.launch())).unreadable).toBe(0);
  });
});
