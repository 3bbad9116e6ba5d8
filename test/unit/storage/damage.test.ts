import { revised } from '@/domain/record';
import { aBackup, aDispute, anEvent, aStep, DISPUTE_ID, manyEvents } from '../../support/builders';
import { silenceErrorLog } from '../../support/faults';
import { contentsOf, COPIES, MANIFEST, SETTINGS, storeWith } from '../../support/phoneStore';
import { restore } from '../../support/transfer';

silenceErrorLog();

const events = manyEvents(1500);
const steps = [aStep()];
const whole = { disputes: [aDispute()], events, steps, unreadable: 0 };
const fileWith = (some) => JSON.stringify(aBackup({ events: some, steps }));
const changing = (change) => (store, key, copies?) => store.damage(key, change, copies);
const LOSSES = {
  'cut off': changing((text) => text.slice(0, 30)),
  'not ours': changing(() => '{}'),
  missing: changing(() => undefined),
  unreadable: (store, key, copies: readonly string[] = COPIES) =>
    (store.failsToRead = (asked, copy) => asked === key && copies.includes(copy)),
};
const DAMAGE = {
  ...LOSSES,
  'valid JSON with one digit changed': changing((text) => text.replace(/(:1|"11)0/, '$17')),
  'changed in its seal': changing((text) => text.replace('seal', 'seat')),
};

describe.each(COPIES)('damage to the %s copy alone', (copy) => {
  test('when it comes back empty, everything is there, and it is filled again', async () => {
    const store = await storeWith(events, steps);
    await store.launch().saveSettings({ reporterLabel: '1103' });
    store[copy].clear();
    expect(await contentsOf(store.launch())).toEqual(whole);
    await store.launch().maintain('quick');
    store[COPIES.find((other) => other !== copy)].clear();
    expect(await contentsOf(store.launch())).toEqual(whole);
    expect((await store.launch().loadSettings()).reporterLabel).toBe('1103');
  });

  test.each(Object.keys(DAMAGE))(
    'a value that is %s loses nothing, and is repaired',
    async (kind) => {
      const store = await storeWith(events, steps);
      await store.launch().saveSettings({ reporterLabel: '1103' });
      for (const key of [MANIFEST, SETTINGS, store.pageKeys()[1]]) {
        const good = store[copy].get(key);
        DAMAGE[kind](store, key, [copy]);
        const repository = store.launch();
        expect(await contentsOf(repository)).toEqual(whole);
        expect((await repository.loadSettings()).reporterLabel).toBe('1103');
        await repository.maintain('full');
        expect(store[copy].get(key)).toBe(good);
      }
    },
  );

  test('when it falls back to an earlier state, no delete or edit is undone', async () => {
    const store = await storeWith(events, steps);
    const earlier = new Map(store[copy]);
    await store.launch().deleteEvents(DISPUTE_ID, [events[0]]);
    await store.launch().saveEvent(revised(events[1], { memo: 'later' }));
    earlier.forEach((value, key) => store[copy].set(key, value));
    expect((await contentsOf(store.launch())).events[0].memo).toBe('later');
  });
});

describe.each(Object.keys(LOSSES))('with both copies %s', (kind) => {
  test('a page costs only its events, and the count stays true through restores', async () => {
    const store = await storeWith(events, steps);
    const key = store.pageKeys()[1];
    const lost = store.eventsUnder(key);
    DAMAGE[kind](store, key);
    const counts = async () => {
      await Promise.allSettled([store.launch().maintain('full')]);
      const log = await store.launch().listEvents(DISPUTE_ID);
      return [log.events.length, log.unreadable];
    };
    await store.launch().saveEvent(anEvent({ startedAt: lost[9].startedAt }));
    await store.launch().deleteEvents(DISPUTE_ID, [events[1]]);
    expect(await counts()).toEqual([1500 - lost.length, lost.length]);

    await restore(store.launch(), fileWith(lost.map(({ startedAt }) => anEvent({ startedAt }))));
    expect(await counts()).toEqual([1500, lost.length]);
    await restore(store.launch(), fileWith(lost.slice(1)));
    expect(await counts()).toEqual([1499 + lost.length, 1]);
    await restore(store.launch(), fileWith(lost));
    expect(await counts()).toEqual([1500 + lost.length, 0]);
    expect(await store.launch().countEvents(DISPUTE_ID)).toBe(1500 + lost.length);
  });

  test('a dispute’s key costs no page, and a restore repairs the rest', async () => {
    const newer = events.with(0, revised(events[0], { memo: 'newer than the backup' }));
    const store = await storeWith(newer, steps);
    const paged = newer.slice(0, -store.eventsUnder(MANIFEST).length);
    DAMAGE[kind](store, MANIFEST);
    await Promise.allSettled([store.launch().maintain('full')]);
    const repository = store.launch();
    if (kind !== 'unreadable') {
      expect((await repository.listDisputes()).salvagedIds).toEqual([DISPUTE_ID]);
      expect((await contentsOf(repository)).events).toEqual(paged);
    }

    await restore(repository, fileWith(events));
    store.failsToRead = () => false;
    expect(await contentsOf(store.launch())).toEqual({ ...whole, events: newer });
    expect((await store.launch().listDisputes()).salvagedIds).toEqual([]);
  });
});

test.each([
  ['a field’s name', '"pages"', '"pagez"'],
  ['a page’s serial', '"serial":2', '"serial":9'],
  ['a bracket', '"events":[', '"events":x'],
])('a dispute’s key with %s changed in both copies is salvaged whole', async (_what, from, to) => {
  const tricky = events.with(-1, { ...events.at(-1), memo: '{"id":"x"} \\" }{' });
  const store = await storeWith(tricky, steps);
  store.damage(MANIFEST, (text) => text.replace(from, to));
  await store.launch().maintain('full');
  expect(await contentsOf(store.launch())).toEqual({ ...whole, events: tricky });
});

test('a page that can’t be read for a while keeps its newer memos through a restore, and its deletes hold', async () => {
  const newer = events.map((event) => revised(event, { memo: 'newer' }));
  const store = await storeWith(newer, steps);
  DAMAGE.unreadable(store, store.pageKeys()[0]);
  await restore(store.launch(), fileWith(events));
  await store.launch().deleteEvents(DISPUTE_ID, [events[0]]);

  store.failsToRead = () => false;
  expect(await contentsOf(store.launch())).toEqual({ ...whole, events: newer.slice(1) });
  await store.launch().maintain('quick');
  expect(await contentsOf(store.launch())).toEqual({ ...whole, events: newer.slice(1) });
  expect([MANIFEST, ...store.pageKeys()].flatMap(store.eventsUnder)).toHaveLength(1499);
});

test('an invalid entry costs only itself, outlives a rewrite of its page, and can be restored', async () => {
  const store = await storeWith(events, steps);
  store.damage(store.pageKeys()[0], (text) =>
    text.replace('"durationSec":10', '"durationSec":"odd"'),
  );
  await store.launch().deleteEvents(DISPUTE_ID, [events[5]]);

  const log = await store.launch().listEvents(DISPUTE_ID);
  expect([log.events.length, log.unreadable]).toEqual([1498, 1]);
  expect(store.allText()).toContain('"odd"');
  await restore(store.launch(), fileWith(events));
  expect(await contentsOf(store.launch())).toEqual({ ...whole, events: events.toSpliced(5, 1) });
});

test('a dispute’s key that can’t be read is counted, and left as it is', async () => {
  const store = await storeWith(events, steps);
  DAMAGE.unreadable(store, MANIFEST);
  const repository = store.launch();
  expect(await repository.listDisputes()).toMatchObject({ disputes: [], unreadable: 1 });
  for (const attempt of [
    () => repository.listEvents(DISPUTE_ID),
    () => repository.saveEvent(anEvent()),
    () => repository.maintain('full'),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code: 'storeUnreadable' });
  }
  expect(store.writes).toEqual([]);
  store.failsToRead = () => false;
  expect(await contentsOf(repository)).toEqual(whole);
});

test('a copy that won’t open is not taken for an empty one when the other is empty', async () => {
  const store = await storeWith(events);
  store.main.clear();
  store.failsToRead = (_key, copy) => copy === 'spare';
  const repository = store.launch();
  await expect(repository.listDisputes()).rejects.toMatchObject({ code: 'storeUnreadable' });
  store.failsToRead = () => false;
  expect((await contentsOf(repository)).events).toEqual(events);
});

test.each([MANIFEST, SETTINGS])(
  'a store is left untouched when %s is from a newer version',
  async (key) => {
    const store = await storeWith(events);
    store.damage(key, () => '{"version":99}');
    const repository = store.launch();
    for (const attempt of [
      repository.listDisputes,
      () => repository.saveSettings({ dbOffset: 1 }),
      () => repository.maintain('full'),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ code: 'storeNewer' });
    }
    expect(store.writes).toEqual([]);
  },
);

test.each(['cut off', 'unreadable'])(
  'settings that are %s can be reset, which keeps every record',
  async (kind) => {
    const store = await storeWith(events);
    await store.launch().saveSettings({ dbOffset: 2 });
    DAMAGE[kind](store, SETTINGS);
    const repository = store.launch();
    await expect(repository.loadSettings()).rejects.toMatchObject({ code: 'settingsDamaged' });
    await repository.resetSettings();
    expect((await repository.loadSettings()).dbOffset).toBe(0);
    expect((await contentsOf(repository)).events).toEqual(events);
  },
);

test('a dispute that only an unlisted copy has shows once that copy answers', async () => {
  const store = await storeWith(manyEvents(3));
  await store.launch().saveSettings({ dbOffset: 1 });
  store.damage(MANIFEST, () => undefined, ['main']);
  store.failsToRead = (_key, copy) => copy === 'spare';
  const repository = store.launch();
  await repository.listDisputes();
  store.failsToRead = () => false;
  expect((await contentsOf(repository)).events).toHaveLength(3);
});
