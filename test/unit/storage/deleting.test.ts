import { revised } from '@/domain/record';
import { aDispute, anEvent, aStep, DISPUTE_ID, manyEvents } from '../../support/builders';
import { silenceErrorLog } from '../../support/faults';
import { contentsOf, COPIES, MANIFEST, storeWith } from '../../support/phoneStore';

silenceErrorLog();

const events = manyEvents(1000, (index) => ({ memo: `secret-${index}.` }));
const keysIn = ({ main, spare }) => [...main.keys(), ...spare.keys()];

test('a delete is recorded by id and time only', async () => {
  const store = await storeWith(events);
  await store.launch().deleteEvents(DISPUTE_ID, [events[3]]);
  const at = expect.stringMatching(/^20\d\d-/);
  expect(JSON.parse(store.spare.get(MANIFEST)).deleted).toEqual([{ at, ids: [events[3].id] }]);
  await store.launch().deleteDispute(DISPUTE_ID);
  expect(JSON.parse(store.spare.get(MANIFEST))).toEqual({
    seal: expect.any(String),
    version: 2,
    deletedAt: at,
  });
  expect(store.allText()).not.toContain('secret');
});

test('one write deletes a dispute with its events and steps, and the next launch clears its pages', async () => {
  const store = await storeWith(events, [aStep()]);
  const repository = store.launch();
  store.mishap = { after: 2, isFatal: true };
  await repository.deleteDispute(DISPUTE_ID);
  expect(store.writes).toEqual([MANIFEST]);

  expect(await contentsOf(store.launch())).toEqual({
    disputes: [],
    events: [],
    steps: [],
    unreadable: 0,
  });
  await store.launch().maintain('quick');
  expect(store.allText()).not.toContain('secret');
});

describe('on a full store', () => {
  const everyOther = events.filter((_, index) => index % 2 === 0);

  test.each([
    ['one old event', [events[0]]],
    ['the last few', events.slice(-3)],
    ['events from every page', everyOther],
  ])('a save is refused and costs nothing; after deleting %s, it works', async (_which, gone) => {
    const store = await storeWith(events);
    const [before, repository, heard] = [store.snapshot(), store.launch(), anEvent()];
    store.freeBytes = 0;
    await expect(repository.saveEvent(heard)).rejects.toMatchObject({ code: 'storeFull' });
    expect(store.snapshot()).toEqual(before);

    await repository.deleteEvents(DISPUTE_ID, gone);
    await repository.saveEvent(heard);
    expect(store.allText()).not.toContain(gone[0].memo);
    const log = await store.launch().listEvents(DISPUTE_ID);
    expect([log.events.length, log.unreadable]).toEqual([1001 - gone.length, 0]);
  });

  test('20,000 events can be deleted at once', async () => {
    const many = manyEvents(20_000);
    const store = await storeWith(many);
    store.freeBytes = 0;
    await store.launch().deleteEvents(DISPUTE_ID, many);
    expect(await contentsOf(store.launch())).toMatchObject({ events: [], unreadable: 0 });
    expect(store.freeBytes).toBeGreaterThan(6_000_000);
  });

  test('a step, a dispute and everything can be deleted', async () => {
    const step = aStep();
    const store = await storeWith(events, [step]);
    const repository = store.launch();
    for (const remove of [
      () => repository.deleteStep(step),
      () => repository.deleteDispute(DISPUTE_ID),
      repository.deleteAll,
    ]) {
      store.freeBytes = 0;
      await remove();
    }
    expect(keysIn(store)).toEqual([]);
  });
});

describe('Delete all', () => {
  async function usedStore() {
    const store = await storeWith(events.slice(0, 300), [aStep()]);
    const repository = store.launch();
    await repository.saveSettings({ reporterLabel: '1103' });
    await repository.saveCheckpoint({ events: [anEvent()], drafts: [] });
    await repository.saveReceipt('kept', { exportedAt: events[0].startedAt });
    return { store, repository };
  }

  test('leaves nothing in either copy', async () => {
    const { store, repository } = await usedStore();
    await Promise.all([repository.maintain('full'), repository.deleteAll()]);
    expect(keysIn(store)).toEqual([]);
    expect((await repository.loadSettings()).reporterLabel).toBeNull();
    expect(await repository.loadCheckpoint()).toBeNull();
  });

  test.each([false, true])(
    'that fails part-way says so, and finishes at the next launch (crash: %s)',
    async (isFatal) => {
      for (let after = 2; after < 18; after++) {
        const { store, repository } = await usedStore();
        store.mishap = { after, isFatal };
        await expect(repository.deleteAll()).rejects.toMatchObject({ code: 'wipeUnfinished' });
        expect((await store.launch().listDisputes()).disputes).toEqual([]);
        expect(keysIn(store)).toEqual([]);
      }
    },
  );

  test.each(COPIES)(
    'that the %s copy refuses whole is finished at the next launch',
    async (stuck) => {
      const { store, repository } = await usedStore();
      store.failsToWrite = (_key, copy) => copy === stuck;
      await expect(repository.deleteAll()).rejects.toMatchObject({ code: 'wipeUnfinished' });
      store.failsToWrite = () => false;
      await store.launch().loadSettings();
      expect(keysIn(store)).toEqual([]);
    },
  );

  test('that can write nothing promises nothing', async () => {
    const { store, repository } = await usedStore();
    store.failsToWrite = () => true;
    await expect(repository.deleteAll()).rejects.toMatchObject({ code: 'wipeFailed' });
    expect((await contentsOf(repository)).events).toHaveLength(300);
  });
});

test('a move that is cut off at any write is all or none, and can be made again and taken back', async () => {
  const log = events.slice(0, 400);
  const moved = log
    .filter((_, index) => index % 2)
    .map((event) => revised(event, { disputeId: 'other' }));
  const counts = async (repository) => [
    await repository.countEvents(DISPUTE_ID),
    await repository.countEvents('other'),
  ];
  const outcomes = new Set();
  for (let after = 0; after < 20; after++) {
    const store = await storeWith(log);
    const repository = store.launch();
    await repository.saveDispute(aDispute({ id: 'other' }));
    store.mishap = { after, isFatal: true };
    await Promise.allSettled([repository.moveEvents(DISPUTE_ID, moved)]);
    const reopened = store.launch();
    outcomes.add((await counts(reopened)).join());

    await reopened.moveEvents(DISPUTE_ID, moved);
    await reopened.moveEvents(
      'other',
      moved.map((event) => revised(event, { disputeId: DISPUTE_ID })),
    );
    expect(await counts(store.launch())).toEqual([400, 0]);
  }
  expect(outcomes).toEqual(new Set(['400,0', '200,200']));
});

test('deletes hold through a bulk save while their list can’t be read', async () => {
  const events = manyEvents(400);
  const store = await storeWith(events);
  const repository = store.launch();
  await repository.listDisputes();
  store.failsToRead = () => true;
  await repository.deleteEvents(DISPUTE_ID, events);
  await expect(repository.saveEvents(DISPUTE_ID, manyEvents(2))).rejects.toThrow('storeUnreadable');
  const heard = anEvent();
  await repository.saveEvent(heard);
  store.failsToRead = () => false;
  expect((await contentsOf(store.launch())).events).toEqual([heard]);
});
