import { anEvent, DISPUTE_ID, manyEvents } from '../../support/builders';
import { silenceErrorLog, waitOut } from '../../support/faults';
import { contentsOf, MANIFEST, storeWith } from '../../support/phoneStore';

silenceErrorLog();

const events = manyEvents(5);
const draftOf = ({ id, disputeId }) => ({ eventId: id, disputeId, entered: { memo: 'half' } });
let store, repository;
const landHungWrites = () => waitOut(Promise.resolve(store.hung.forEach((land) => land())));

beforeEach(async () => {
  jest.useFakeTimers();
  store = await storeWith([]);
  repository = store.launch();
});
afterEach(() => jest.useRealTimers());

test('saving an event needs no timer, also when it fills a page, and leaves none running', async () => {
  for (const event of manyEvents(150)) await repository.saveEvent(event);
  expect([store.pageKeys().length, jest.getTimerCount()]).toEqual([1, 0]);
});

test('after one write hangs, five events are all kept, even when it lands late', async () => {
  store.mishap = { after: 0, hangs: true };
  const start = Date.now();
  await waitOut(Promise.all(events.map(repository.saveEvent)));
  expect(Date.now() - start).toBeLessThan(3000);
  await landHungWrites();
  expect(store.eventsUnder(MANIFEST)).toEqual(events);
});

test('a write that never answers is a failed save, and the next one works', async () => {
  store.mishap = { after: 0, repeats: 1, hangs: true };
  await expect(waitOut(repository.saveEvent(events[0]))).rejects.toMatchObject({
    code: 'storeWrite',
  });
  await repository.saveEvent(events[1]);
  expect((await contentsOf(store.launch())).events).toEqual([events[1]]);
});

test('a hung write that lands after Delete all leaves nothing', async () => {
  store.mishap = { after: 0, repeats: 1, hangs: true };
  await waitOut(Promise.allSettled([repository.saveCheckpoint({ events, drafts: [] })]));
  await repository.deleteAll();
  await landHungWrites();
  expect(store.allText()).toBe('');
});

describe('a checkpoint', () => {
  const checkpoint = { events, drafts: events.map(draftOf) };

  test.each(['main', 'spare'])('outlasts the %s copy, until it is removed', async (copy) => {
    await repository.saveCheckpoint(checkpoint);
    store[copy].clear();
    expect(await store.launch().loadCheckpoint()).toEqual(checkpoint);
    await store.launch().saveCheckpoint(null);
    expect(await store.launch().loadCheckpoint()).toBeNull();
  });

  test('does not wait for a hung save, and the last of several wins', async () => {
    store.mishap = { after: 0, hangs: true };
    void repository.saveEvent(anEvent());
    await waitOut(Promise.resolve());
    expect(store.hung).toHaveLength(1);
    await Promise.all(
      [{ events: [], drafts: [] }, null, checkpoint].map(repository.saveCheckpoint),
    );
    expect(await store.launch().loadCheckpoint()).toEqual(checkpoint);
  });

  test('reaches the spare copy while the main one is full', async () => {
    store.freeBytes = 0;
    await expect(repository.saveCheckpoint(checkpoint)).rejects.toMatchObject({
      code: 'storeFull',
    });
    expect(await store.launch().loadCheckpoint()).toEqual(checkpoint);
  });

  test('gives back nothing of a deleted event or dispute', async () => {
    await repository.saveEvent(events[0]);
    await repository.saveCheckpoint(checkpoint);
    await repository.deleteEvents(DISPUTE_ID, [events[0]]);
    expect(await store.launch().loadCheckpoint()).toEqual({
      events: events.slice(1),
      drafts: checkpoint.drafts.slice(1),
    });
    await store.launch().deleteDispute(DISPUTE_ID);
    expect(await store.launch().loadCheckpoint()).toEqual({ events: [], drafts: [] });
  });
});

test('a removal that never answers leaves no empty dispute after Delete all', async () => {
  const store = await waitOut(storeWith(manyEvents(400)));
  const repository = store.launch();
  store.mishap = { after: 2, repeats: 5, hangs: true };
  await waitOut(repository.deleteAll().catch(() => repository.deleteAll()));
  expect((await repository.listDisputes()).disputes).toEqual([]);
});
