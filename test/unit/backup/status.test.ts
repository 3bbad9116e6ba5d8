import { takeSnapshot } from '@/backup/snapshot';
import {
  confirmBackup,
  isBackupDue,
  loadLastBackup,
  missingFrom,
  receiptFor,
  recordsOf,
} from '@/backup/status';
import { toDateKey } from '@/domain/localTime';
import { revised } from '@/domain/record';
import { aDispute, anEvent, DISPUTE_ID, manyEvents } from '../../support/builders';
import { storeWith } from '../../support/phoneStore';

async function share(store) {
  const repository = store.launch();
  await repository.saveReceipt('unconfirmed', await receiptFor(await takeSnapshot(repository)));
}

async function countMissing(store) {
  const repository = store.launch();
  const records = recordsOf(await takeSnapshot(repository));
  return (await missingFrom(await loadLastBackup(repository), records)).length;
}

test('the status counts what the last kept backup lacks, however old it is', async () => {
  const events = manyEvents(10);
  const store = await storeWith(events);
  await share(store);
  await confirmBackup(store.launch(), true);
  expect(await countMissing(store)).toBe(0);

  await store.launch().saveEvents(DISPUTE_ID, [anEvent(), revised(events[0], { type: 'pet' })]);
  await store.launch().saveDispute(revised(aDispute(), { name: 'Renamed' }));
  await store.launch().deleteEvents(DISPUTE_ID, [events[1]]);
  expect(await countMissing(store)).toBe(3);

  await share(store);
  await share(store);
  expect(await countMissing(store)).toBe(0);
  await confirmBackup(store.launch(), false);
  expect(await countMissing(store)).toBe(3);
});

test('a version 1 backup is taken to hold what is older than it', async () => {
  const events = manyEvents(10);
  const store = await storeWith(events);
  await store.launch().saveSettings({ lastBackupAt: '2026-03-02T00:00:00+09:00' });
  await store.launch().saveEvent(anEvent());
  expect(await countMissing(store)).toBe(1);
});

test.each([
  [0, '2027-01-01', false],
  [49, '2026-03-14', false],
  [50, '2026-03-01', true],
  [1, '2026-03-15', true],
])(
  'with %i records from 1 March in no backup, one is due on %s: %s',
  async (count, today, isDue) => {
    expect(await isBackupDue((await storeWith(manyEvents(count))).launch(), today)).toBe(isDue);
  },
);

test('50 changes to old events make a backup due, which is found without reading the log', async () => {
  const events = manyEvents(5000);
  const store = await storeWith(events);
  await share(store);
  const today = toDateKey(Date.now());
  expect(await isBackupDue(store.launch(), today)).toBe(false);
  await store.launch().saveEvents(
    DISPUTE_ID,
    events.slice(900, 950).map((event) => revised(event, { type: 'pet' })),
  );
  expect(await isBackupDue(store.launch(), today)).toBe(true);
  expect(store.reads.filter((key) => key.includes(':page:'))).toHaveLength(3);
});
