import AsyncStorage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { Paths } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { spareStore } from '@/device/phone/spareStore';
import { createKeyValueRepository } from '@/storage/keyValue/keyValueRepository';
import { aDispute, manyEvents } from '../support/builders';
import { silenceErrorLog } from '../support/faults';
import { contentsOf, MANIFEST, SETTINGS, storeWith } from '../support/phoneStore';
import { filesIn, launch, see, SET_UP, settle, tap, wait } from './support/app';
import { expoModules, phone } from './support/natives';

silenceErrorLog();

async function deleteAll() {
  await tap('Delete all data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await tap('Delete');
}

test('a backup counts only once it reaches the share sheet, and Delete all removes its file', async () => {
  await launch({ url: '/settings' });
  phone.canShare = false;
  await tap('Save a backup');
  await tap('Share');
  see('No backup made yet');
  phone.canShare = true;
  await tap('Retry');
  see('Last backup made 18 Mar 2026 23:30');
  expect(filesIn()).toEqual(['noise-log-backup_2026-03-18.json']);
  await tap('I didn’t save it');
  see('No backup made yet');

  await deleteAll();
  see('I understand');
  expect(filesIn()).toEqual([]);
});

test('temporary files go at the next launch', async () => {
  await expoModules.ExpoPrint.printToFileAsync({ html: 'old' });
  await launch();
  expect(filesIn()).toEqual([]);
});

test('the files of the spare copy outlast AsyncStorage, and go with Delete all', async () => {
  jest.useRealTimers();
  const open = () => createKeyValueRepository(AsyncStorage, spareStore);
  const dispute = aDispute({ id: '../윗집 %2F.002f' });
  const events = manyEvents(300, () => ({ disputeId: dispute.id, memo: '쿵 😡' }));
  await open().saveDispute(dispute);
  await open().saveEvents(dispute.id, events);
  await AsyncStorage.clear();
  expect(await contentsOf(open())).toMatchObject({ disputes: [dispute], events });
  await open().deleteAll();
  expect(filesIn(Paths.document)).toEqual([]);
});

describe('on a store that fails', () => {
  let store;
  beforeEach(async () => {
    jest.useRealTimers();
    store = await storeWith(manyEvents(900));
    await store.launch().saveSettings(SET_UP);
  });

  test('Timeline and Report say how many records can’t be read, and recording goes on', async () => {
    const [key] = store.pageKeys();
    const lost = store.eventsUnder(key).length;
    store.damage(key, () => '[{"id');
    await launch({ repository: store.launch() });
    await tap('Just heard it');
    see('Today: 1');
    for (const tab of ['Timeline', 'Report']) {
      await tap(tab);
      await wait(500);
      await settle();
      see(`${lost} records can’t be read and are left out.`);
    }
  });

  test('a failed read is shown, and never the first-launch notice', async () => {
    store.failsToRead = () => true;
    await launch({ repository: store.launch() });
    see('Your records didn’t open');
    store.failsToRead = () => false;
    await tap('Retry');
    see('Start measuring');
  });

  test('settings that never read can be reset, and the records are there', async () => {
    store.failsToRead = (key) => key === SETTINGS;
    await launch({ repository: store.launch() });
    await tap('Retry');
    await tap('Reset settings');
    see('Start measuring');
    see('My private name');
  });

  test('Delete all that fails part-way says that data remains, and then finishes', async () => {
    await launch({ repository: store.launch(), url: '/settings' });
    store.failsToWrite = (key) => key === MANIFEST;
    await deleteAll();
    see('Deleting didn’t finish');
    see(/Some of your data is still on this phone/);
    store.failsToWrite = () => false;
    await tap('Retry');
    see('I understand');
    expect(store.allText()).toBe('');
  });

  test('a backup says what it will lack before it is shared, and so does its name', async () => {
    await store.launch().saveDispute(aDispute({ id: 'other' }));
    const [key] = store.pageKeys();
    store.failsToRead = (asked) => asked === key || asked.endsWith(':other');
    await launch({ repository: store.launch(), url: '/settings' });
    await tap('Save a backup');
    see(
      `${store.eventsUnder(key).length} records can’t be read and will be left out. 1 dispute can’t be read and will be left out, with all its records.`,
    );
    expect(phone.shares).toEqual([]);
    await tap('Share');
    expect(filesIn()).toEqual(['noise-log-backup_2026-03-18_incomplete.json']);
  });

  test('a newer store asks for an update', async () => {
    store.damage(SETTINGS, () => '{"version":99}');
    await launch({ repository: store.launch() });
    see(/Update the app/);
  });
});
