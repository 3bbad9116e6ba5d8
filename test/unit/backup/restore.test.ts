import fc from 'fast-check';
import { tallyOf } from '@/backup/restore';
import frozen from '../../fixtures/backup-v1.json';
import { anyLog, anyText } from '../../support/arbitraries';
import { aBackup, aDispute, aStep, DISPUTE_ID, manyEvents } from '../../support/builders';
import { contentsOf, PhoneStore, storeWith } from '../../support/phoneStore';
import { backupOf, restore } from '../../support/transfer';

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
      expect(tallyOf(await restore(store.launch(), file), 'events')).toEqual(tally);
      const { events } = await contentsOf(store.launch());
      expect(events).toHaveLength(wanted.size);
      expect(new Map(events.map((event) => [event.id, event]))).toEqual(wanted);

      await restore(store.launch(), file);
      expect(store.writes).toEqual([]);
    }),
  ));

test('a restore that is cut off at any write is finished by running it again', async () => {
  const records = { disputes: [aDispute()], events: manyEvents(1200), steps: [aStep()] };
  const file = JSON.stringify(aBackup(records));
  const whole = new PhoneStore();
  await restore(whole.launch(), file);

  for (const after of whole.writes.keys()) {
    const store = new PhoneStore();
    const first = store.launch();
    store.mishap = { after, lands: after % 2 === 0, isFatal: true };
    await expect(restore(first, file)).rejects.toMatchObject({ code: 'storeWrite' });
    await restore(store.launch(), file);
    expect(await contentsOf(store.launch())).toEqual({ ...records, unreadable: 0 });
    expect((await store.launch().loadSettings()).activeDisputeId).toBe(DISPUTE_ID);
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
