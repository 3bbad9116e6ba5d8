import { fireEvent, screen } from 'expo-router/testing-library';
import { manyEvents } from '../support/builders';
import { storeWith } from '../support/phoneStore';
import { filesIn, launch, see, SET_UP, settle, tap, wait } from './support/app';
import { expoModules, phone } from './support/natives';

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

  await tap('Delete all data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await tap('Delete');
  see('I understand');
  expect(filesIn()).toEqual([]);
});

test('temporary files go at the next launch', async () => {
  await expoModules.ExpoPrint.printToFileAsync({ html: 'old' });
  await launch();
  expect(filesIn()).toEqual([]);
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
    const lost = JSON.parse(store.values.get(key)).events.length;
    store.values.set(key, '[{"id');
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

  test('a newer store asks for an update', async () => {
    store.values.set('noiselog:settings', '{"version":99}');
    await launch({ repository: store.launch() });
    see(/Update the app/);
  });
});
