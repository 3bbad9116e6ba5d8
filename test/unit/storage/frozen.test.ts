import records from '../../fixtures/backup-v1.json';
import frozen from '../../fixtures/store-v1.json';
import { contentsOf, PhoneStore } from '../../support/phoneStore';

// The fixtures hold the same records, as released. Never edit them: add one for a new version.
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
