import { revised } from '@/domain/record';
import { aDispute, anEvent, DISPUTE_ID, manyEvents } from '../../support/builders';
import { contentsOf, storeWith } from '../../support/phoneStore';

const MANIFEST = `noiselog:dispute:${DISPUTE_ID}`;
const events = manyEvents(1500);
const DAMAGE = {
  'cut off': (store, key) => store.values.set(key, store.values.get(key).slice(0, 999)),
  'not a list': (store, key) => store.values.set(key, '{}'),
  missing: (store, key) => store.values.delete(key),
  unreadable: (store, key) => (store.failsToRead = (asked) => asked === key),
};

test.each(Object.keys(DAMAGE))(
  'a page that is %s costs only that page, and is left as it is',
  async (kind) => {
    const store = await storeWith(events);
    const key = store.pageKeys()[1];
    const lost = JSON.parse(store.values.get(key)).events.length;
    DAMAGE[kind](store, key);
    const damaged = store.values.get(key);

    const repository = store.launch();
    await repository.saveEvent(anEvent({ startedAt: events[450].startedAt }));
    await repository.saveEvents(DISPUTE_ID, [revised(events[0], { type: 'pet' })]);
    await repository.deleteEvents(DISPUTE_ID, [events[1]]);

    const log = await store.launch().listEvents(DISPUTE_ID);
    expect(log.unreadable).toBe(lost);
    expect(log.events).toHaveLength(1500 - lost);
    expect(log.events[0].type).toBe('pet');
    expect(store.values.get(key)).toBe(damaged);
  },
);

test('a delete is not acknowledged while its page can’t be read', async () => {
  const store = await storeWith(events);
  DAMAGE.unreadable(store, store.pageKeys()[0]);
  await expect(store.launch().deleteEvents(DISPUTE_ID, [events[0]])).rejects.toMatchObject({
    code: 'storeUnreadable',
  });
});

test('an invalid entry costs only itself, and outlives a rewrite of its page', async () => {
  const store = await storeWith(events);
  for (const key of [MANIFEST, store.pageKeys()[0]]) {
    store.values.set(key, store.values.get(key).replace('"durationSec":10', '"durationSec":"odd"'));
  }
  await store.launch().deleteEvents(DISPUTE_ID, [events[5]]);

  const log = await store.launch().listEvents(DISPUTE_ID);
  expect([log.events.length, log.unreadable]).toEqual([1497, 2]);
  expect([...store.values.values()].join().match(/"odd"/g)).toHaveLength(2);
});

test('records that a restore brings back no longer count as unreadable', async () => {
  const store = await storeWith(events);
  for (const key of store.pageKeys().slice(1, 3)) DAMAGE['cut off'](store, key);
  store.values.set(
    MANIFEST,
    store.values.get(MANIFEST).replace('"durationSec":10', '"durationSec":0'),
  );

  await store.launch().saveEvents(
    DISPUTE_ID,
    events.filter((_, index) => index !== 450),
  );
  expect((await contentsOf(store.launch())).unreadable).toBe(1);
  await store.launch().saveEvents(DISPUTE_ID, [events[450]]);
  expect(await contentsOf(store.launch())).toMatchObject({ events, unreadable: 0 });
});

test.each(['cut off', 'unreadable'])(
  'a dispute’s key that is %s is counted, and never overwritten',
  async (kind) => {
    const store = await storeWith(events);
    DAMAGE[kind](store, MANIFEST);
    const before = store.snapshot();
    const repository = store.launch();

    expect(await repository.listDisputes()).toEqual({ disputes: [], unreadable: 1 });
    for (const attempt of [
      () => repository.listEvents(DISPUTE_ID),
      () => repository.saveEvent(anEvent()),
      () => repository.saveDispute(aDispute()),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ code: 'storeUnreadable' });
    }
    expect(store.snapshot()).toEqual(before);
  },
);

test('a store that won’t list its keys is not taken for an empty one, and opens on a retry', async () => {
  const store = await storeWith(events);
  const repository = store.launch();
  store.failsToRead = () => true;
  await expect(repository.listDisputes()).rejects.toMatchObject({ code: 'storeUnreadable' });
  store.failsToRead = () => false;
  expect((await contentsOf(repository)).events).toEqual(events);
});

test.each([MANIFEST, 'noiselog:settings'])(
  'a store is left untouched when %s is from a newer version',
  async (key) => {
    const store = await storeWith(events);
    store.values.set(key, '{"version":99}');
    const repository = store.launch();
    await expect(repository.listDisputes()).rejects.toMatchObject({ code: 'storeNewer' });
    await expect(repository.saveSettings({ dbOffset: 1 })).rejects.toMatchObject({
      code: 'storeNewer',
    });
    expect(store.writes).toEqual([]);
  },
);

test('resetting damaged settings keeps every record', async () => {
  const store = await storeWith(events);
  store.values.set('noiselog:settings', '{"vers');
  const repository = store.launch();
  await expect(repository.loadSettings()).rejects.toMatchObject({ code: 'settingsDamaged' });
  await repository.resetSettings();
  expect((await contentsOf(repository)).events).toEqual(events);
});
