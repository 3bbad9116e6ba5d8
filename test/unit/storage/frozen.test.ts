import { takeSnapshot } from '@/backup/snapshot';
import { loadLastBackup, missingFrom, recordsOf } from '@/backup/status';
import records from '../../fixtures/backup-v1.json';
import recordsV2 from '../../fixtures/backup-v2.json';
import frozen from '../../fixtures/store-v1.json';
import frozenV2 from '../../fixtures/store-v2.json';
import { contentsOf, PhoneStore } from '../../support/phoneStore';
import { restore } from '../../support/transfer';

// A version's fixtures hold the same records, as released. Never edit them: add one for a new version.
const { disputes, events, steps } = records;
const open = (replacer?) =>
  new PhoneStore(
    Object.fromEntries(
      Object.entries(frozen).map(([key, value]) => [key, JSON.stringify(value, replacer)]),
    ),
  );

test('a version 1 store opens whole, with no write', async () => {
  const store = open();
  const repository = store.launch();
  expect(await contentsOf(repository)).toEqual({ disputes, events, steps, unreadable: 0 });
  expect(await repository.loadSettings()).toMatchObject(frozen['noiselog:settings'].settings);
  expect(store.writes).toEqual([]);
});

test('a store with none of the optional fields opens whole', async () => {
  const optional =
    /^(steps|damaged|wokeMe|original|dbOffset|language|reportLanguage|appearance|microphoneOffered|lastBackupAt)$/;
  const without = (key, value) => (optional.test(key) ? undefined : value);
  const repository = open(without).launch();
  expect(await contentsOf(repository)).toEqual({
    disputes,
    events: JSON.parse(JSON.stringify(events, without)),
    steps: [],
    unreadable: 0,
  });
  expect(await repository.loadSettings()).toMatchObject({
    reporterLabel: '1103호',
    language: 'system',
  });
});

describe('version 2', () => {
  const held = {
    disputes: recordsV2.disputes,
    events: recordsV2.events,
    steps: recordsV2.steps,
    settings: recordsV2.settings,
    gaps: { unreadableRecords: 0, unreadableDisputes: 0, salvagedIds: [] },
  };

  test.each([
    ['both copies', frozenV2, frozenV2],
    ['its spare copy alone', {}, frozenV2],
  ])('a store opens whole from %s, with no write', async (_from, main, spare) => {
    const store = new PhoneStore(main, spare);
    const repository = store.launch();
    const snapshot = await takeSnapshot(repository);
    expect(snapshot).toMatchObject(held);
    expect(await missingFrom(await loadLastBackup(repository), recordsOf(snapshot))).toEqual([]);
    const { disputeIds, recordIds } = await repository.listDeleted();
    expect([disputeIds.size, recordIds.size]).toEqual([1, 102]);
    expect(await repository.loadCheckpoint()).toMatchObject({
      events: [{ durationSec: 240 }],
      drafts: [{ entered: { memo: '쓰다 만' } }],
    });
    expect(store.writes).toEqual([]);
  });

  test('a backup restores whole', async () => {
    const repository = new PhoneStore().launch();
    await restore(repository, JSON.stringify(recordsV2));
    expect(await takeSnapshot(repository)).toMatchObject(held);
  });
});
