import fc from 'fast-check';
import { totalOf } from '@/backup/planRestore';
import { revised } from '@/domain/record';
import frozen from '../../fixtures/backup-v1.json';
import { anyLog, anyText } from '../../support/arbitraries';
import { aBackup, aDispute, aStep, DISPUTE_ID, manyEvents } from '../../support/builders';
import { silenceErrorLog } from '../../support/faults';
import { contentsOf, PhoneStore, storeWith } from '../../support/phoneStore';
import { backupOf, restore } from '../../support/transfer';

silenceErrorLog();

test('a version 1 backup restores whole, and selects its dispute', async () => {
  const repository = new PhoneStore().launch();
  await restore(repository, JSON.stringify(frozen));
  const { disputes, events, steps, settings } = frozen;
  expect(await contentsOf(repository)).toEqual({ disputes, events, steps, unreadable: 0 });
  expect(await repository.loadSettings()).toMatchObject(settings);
});

test('a new phone gets every timestamp, offset and mark', () =>
  fc.assert(
    fc.asyncProperty(anyLog, anyText, async (events, note) => {
      const steps = [aStep({ note })];
      const newPhone = new PhoneStore();
      await restore(newPhone.launch(), await backupOf((await storeWith(events, steps)).launch()));
      expect(await contentsOf(newPhone.launch())).toEqual({
        disputes: [aDispute()],
        events,
        steps,
        unreadable: 0,
      });
    }),
  ));

test('a merge deletes nothing, keeps the later of two copies, and changes nothing the second time', () =>
  fc.assert(
    fc.asyncProperty(anyLog, anyLog, fc.nat(20), async (ours, others, shared) => {
      const theirs = others.map((event, index) =>
        index < shared && ours[index] ? { ...event, id: ours[index].id } : event,
      );
      const wanted = new Map(ours.map((event) => [event.id, event]));
      const tally = { added: 0, updated: 0 };
      for (const event of theirs) {
        const rival = wanted.get(event.id);
        if (rival && new Date(rival.updatedAt) >= new Date(event.updatedAt)) continue;
        tally[rival ? 'updated' : 'added']++;
        wanted.set(event.id, event);
      }

      const store = await storeWith(ours);
      const file = JSON.stringify(aBackup({ events: theirs }));
      expect((await restore(store.launch(), file)).events).toMatchObject(tally);
      const { events } = await contentsOf(store.launch());
      expect(events).toHaveLength(wanted.size);
      expect(new Map(events.map((event) => [event.id, event]))).toEqual(wanted);

      await restore(store.launch(), file);
      expect(store.writes).toEqual([]);
    }),
  ));

test('a restore that is cut off at any write says so, and is finished by running it again', async () => {
  const records = { disputes: [aDispute()], events: manyEvents(500), steps: [aStep()] };
  const file = JSON.stringify(aBackup(records));
  const whole = new PhoneStore();
  await restore(whole.launch(), file);

  for (let after = 0; after < whole.writes.length * 2; after++) {
    const store = new PhoneStore();
    const first = store.launch();
    store.mishap = { after, lands: after % 3 === 0, isFatal: true };
    await expect(restore(first, file)).rejects.toMatchObject({ code: 'storeWrite' });
    const { disputes, events } = await contentsOf(store.launch());
    if (disputes.length > 0 && events.length === 0) {
      expect((await store.launch().loadSettings()).unfinishedRestores).toHaveLength(1);
    }
    await restore(store.launch(), file);
    expect(await contentsOf(store.launch())).toEqual({ ...records, unreadable: 0 });
    expect(await store.launch().loadSettings()).toMatchObject({
      activeDisputeId: DISPUTE_ID,
      unfinishedRestores: [],
    });
  }
});

test('another phone’s dB offset is not taken, nor is a choice made on this one replaced', async () => {
  const repository = new PhoneStore().launch();
  await repository.saveDispute(aDispute({ id: 'ours' }));
  await repository.saveSettings({ activeDisputeId: 'ours', reporterLabel: 'mine' });
  const settings = {
    dbOffset: 7,
    reporterLabel: 'theirs',
    includeMemosDefault: true,
    appearance: 'dark',
    activeDisputeId: DISPUTE_ID,
  };
  await restore(repository, JSON.stringify(aBackup({ settings })));
  expect(await repository.loadSettings()).toMatchObject({
    dbOffset: 0,
    includeMemosDefault: false,
    reporterLabel: 'mine',
    appearance: 'dark',
    activeDisputeId: 'ours',
  });
});

describe('a backup made before other changes', () => {
  const other = aDispute({ id: 'other', createdAt: '2026-03-02T09:00:00+09:00' });
  const events = manyEvents(600);
  const elsewhere = manyEvents(3, () => ({ disputeId: 'other' }));
  const step = aStep();
  let store, repository, file, before;
  beforeEach(async () => {
    store = await storeWith(events, [step]);
    repository = store.launch();
    await repository.saveDispute(other);
    await repository.saveEvents('other', elsewhere);
    await repository.saveSettings({ reporterLabel: '1103', activeDisputeId: DISPUTE_ID });
    file = await backupOf(repository);
    before = await contentsOf(repository);
  });

  test('brings back nothing deleted or cleared, unless it is asked to', async () => {
    await repository.deleteEvents(DISPUTE_ID, events.slice(0, 150));
    await repository.deleteEvents(DISPUTE_ID, [events[599]]);
    await repository.deleteStep(step);
    await repository.deleteDispute('other');
    await repository.saveSettings({ reporterLabel: null });

    expect(totalOf(await restore(store.launch(), file), 'deleted')).toBe(151 + 1 + 1 + 3);
    expect(store.writes).toEqual([]);

    await restore(store.launch(), file, { bringsBack: true });
    expect(await contentsOf(store.launch())).toEqual(before);
    expect((await store.launch().loadSettings()).reporterLabel).toBe('1103');
    expect((await store.launch().listDeleted()).recordIds.size).toBe(0);
  });

  test('leaves a cleared label empty, though it adds a dispute', async () => {
    await repository.saveSettings({ reporterLabel: null });
    await restore(repository, file.replaceAll('"other"', '"third"'));
    expect((await repository.listDisputes()).disputes).toHaveLength(3);
    expect((await repository.loadSettings()).reporterLabel).toBeNull();
  });

  test('brings back nothing while the list of deletes can’t be read', async () => {
    await repository.deleteEvents(DISPUTE_ID, events.slice(0, 150));
    store.failsToRead = (key) => key.includes(':deleted:');
    expect((await restore(store.launch(), file)).events).toMatchObject({ added: 0, deleted: 150 });
  });

  test('puts no moved event in two disputes, on either phone', async () => {
    const oldPhone = new PhoneStore(store.snapshot().main).launch();
    const moved = events.slice(0, 200).map((event) => revised(event, { disputeId: 'other' }));
    await repository.moveEvents(DISPUTE_ID, moved);
    const after = await contentsOf(repository);

    expect((await restore(repository, file)).withDeleted).toBeUndefined();
    expect(await contentsOf(repository)).toEqual(after);
    await restore(oldPhone, await backupOf(repository));
    expect(await contentsOf(oldPhone)).toEqual(after);
  });
});
