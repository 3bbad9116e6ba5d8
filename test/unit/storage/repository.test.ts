import { revised } from '@/domain/record';
import { anEvent, aStep, DISPUTE_ID, manyEvents } from '../../support/builders';
import { silenceErrorLog } from '../../support/faults';
import { contentsOf, MANIFEST, storeWith } from '../../support/phoneStore';

silenceErrorLog();

test('20,000 events with 500-character Korean memos reopen whole, though a read fails once', async () => {
  const events = manyEvents(20_000, () => ({ memo: '쿵'.repeat(500) }));
  const store = await storeWith(events);
  const failing = new Set([MANIFEST, store.pageKeys()[7]]);
  store.failsToRead = (key) => failing.delete(key);

  expect(await store.launch().listEvents(DISPUTE_ID)).toEqual({
    events,
    since: null,
    unreadable: 0,
  });
  expect(failing.size).toBe(0);
});

test('no value passes 128 KiB of events, also as memos grow', async () => {
  const events = manyEvents(1000);
  const store = await storeWith(events);
  const repository = store.launch();
  for (const event of events.slice(0, 200))
    await repository.saveEvent(revised(event, { memo: '😡'.repeat(500) }));

  for (const key of [MANIFEST, ...store.pageKeys()]) {
    expect(Buffer.byteLength(JSON.stringify(store.eventsUnder(key)))).toBeLessThanOrEqual(
      128 * 1024,
    );
  }
  expect((await contentsOf(store.launch())).events).toHaveLength(1000);
});

test('the first screen and a new event touch the dispute’s key, and at most one page', async () => {
  const store = await storeWith(manyEvents(5000));
  const repository = store.launch();
  await repository.listEvents(DISPUTE_ID, { since: '2027-01-01', atLeast: 20 });
  await repository.saveEvent(anEvent({ startedAt: '2027-01-01T02:00:00+09:00' }));
  expect(store.reads.filter((key) => key.includes(DISPUTE_ID)).length).toBeLessThanOrEqual(2);
  expect(store.writes).toEqual([MANIFEST]);
});

test('writes made at once all last, and a retry adds no second copy', async () => {
  const store = await storeWith([]);
  const repository = store.launch();
  const events = manyEvents(600);
  await Promise.all([...events, ...events].map((event) => repository.saveEvent(event)));
  expect((await contentsOf(store.launch())).events).toEqual(events);
});

test('a log that is read while its pages are rewritten comes back whole', async () => {
  const events = manyEvents(3000);
  const repository = (await storeWith(events)).launch();
  const [log] = await Promise.all([
    repository.listEvents(DISPUTE_ID),
    ...[2500, 2000, 1500].map((index) =>
      repository.saveEvent(revised(events[index], { type: 'pet' })),
    ),
  ]);
  expect(log.unreadable).toBe(0);
  expect(log.events.map(({ id }) => id)).toEqual(events.map(({ id }) => id));
});

test('after a delete or an edit, no key holds the old text', async () => {
  const events = manyEvents(1000, (index) => ({ memo: `secret-${index}.` }));
  const step = aStep({ note: 'secret-step.' });
  const store = await storeWith(events, [step]);
  const repository = store.launch();
  await repository.deleteEvents(DISPUTE_ID, [events[3]]);
  await repository.deleteEvents(DISPUTE_ID, [events[999]]);
  await repository.saveEvent(revised(events[500], { memo: null }));
  await repository.deleteStep(step);
  expect(store.allText()).not.toMatch(/secret-(3|999|500|step)\./);
  expect(store.allText()).toContain('secret-4.');
});

test('pages merge: twenty bulk changes of type leave about as many as before', async () => {
  let events = manyEvents(4000);
  const store = await storeWith(events);
  const before = store.pageKeys().length;
  const repository = store.launch();
  for (let run = 0; run < 20; run++) {
    const isChosen = (_, index) => index % (run * 37 + 3) === run;
    events = events.map((event, index) =>
      isChosen(event, index) ? revised(event, { type: 'pet' }) : event,
    );
    await repository.saveEvents(DISPUTE_ID, events.filter(isChosen));
  }
  expect(store.pageKeys().length).toBeLessThanOrEqual(before * 1.25);
  expect((await contentsOf(store.launch())).events).toEqual(events);

  await store.launch().deleteEvents(
    DISPUTE_ID,
    events.filter((_, index) => index % 10 > 0),
  );
  expect(store.pageKeys()).toHaveLength(2);
});

test('an event is refused once its dispute is gone', async () => {
  const repository = (await storeWith([])).launch();
  await repository.deleteDispute(DISPUTE_ID);
  await expect(repository.saveEvent(anEvent())).rejects.toMatchObject({ code: 'disputeGone' });
});

test('the 501st step is refused', async () => {
  const store = await storeWith(
    [],
    Array.from({ length: 500 }, () => aStep({ note: '😡'.repeat(200) })),
  );
  await expect(store.launch().saveSteps(DISPUTE_ID, [aStep()])).rejects.toMatchObject({
    code: 'tooManySteps',
  });
});
