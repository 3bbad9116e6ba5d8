import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import Constants from 'expo-constants';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { aDispute, manyEvents } from '../support/builders';
import { memoryRepository } from '../support/memoryRepository';
import { contentsOf, storeWith } from '../support/phoneStore';
import { filesIn, hear, launch, SET_UP, settle, tap, wait } from './support/app';
import { expoModules, isMicrophoneOn, phone, setAppState } from './support/natives';

const see = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

/** Through the library's own component on iOS, and its own dialog code on Android. */
async function pick(label, moment) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(moment);
    return tap(label);
  }
  expect(screen.UNSAFE_getAllByType(DateTimePicker).length).toBeGreaterThan(0);
  fireEvent(screen.getByLabelText(label), 'change', {
    nativeEvent: { timestamp: moment.getTime() },
  });
  return settle();
}

test('first launch leads past the notice to a dispute, and only then offers the microphone', async () => {
  phone.permission = 'undetermined';
  const { repository } = await launch({ repository: memoryRepository(), url: '/record' });
  await tap('I understand');
  expect(screen.queryByLabelText('Allow microphone')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Name'), '  Upstairs ');
  await pick('Start date', new Date(2026, 1, 27, 0, 5));
  await tap('Save');
  expect((await repository.listDisputes()).disputes).toMatchObject([
    { name: 'Upstairs', startDate: '2026-02-27' },
  ]);

  await tap('Allow microphone');
  expect(phone.permission).toBe('granted');
  expect(phone.streams).toEqual([]);
  expect(screen.queryByLabelText('Allow microphone')).toBeNull();
});

test('the denied banner opens system settings, and clears once permission is given', async () => {
  phone.permission = 'denied';
  await launch();
  await tap('Open system settings');
  expect(phone.opened).toEqual(['settings']);
  phone.permission = 'granted';
  await act(async () => setAppState('active'));
  await settle();
  expect(screen.queryByText(/loudness will not be captured/)).toBeNull();
});

test('the system’s pickers set a manual event’s start, and a future one is refused', async () => {
  const app = await launch({ url: '/timeline' });
  await tap('Add a past event');
  await pick('Start time', new Date(2026, 0, 15, 23, 50));
  await tap('Save');
  see('The start time can’t be in the future.');
  await pick('Date', new Date(2026, 2, 10, 12));
  await tap('Save');
  expect(await app.events()).toMatchObject([
    { startedAt: expect.stringMatching(/^2026-03-10T23:50:00/) },
  ]);
  see('Tue, 10 Mar 2026');
});

test('Patterns and Report give the sentence, the summary and a shared PDF', async () => {
  await launch({ events: manyEvents(6) });
  await tap('Patterns');
  see('100% of noise was logged between 00:00 and 02:00, mostly on weekends.');
  await tap('Report');
  await tap('Copy summary');
  expect(phone.clipboard).toContain('6 events');
  await tap('Create PDF');
  expect(phone.prints).toEqual([]);
  await tap('Share');
  expect(phone.shares).toMatchObject([
    { uri: expect.stringMatching(/\/Noise-report_2026-02-17_2026-03-18\.pdf$/) },
  ]);
});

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

test('Help dials the configured number and opens the configured page', async () => {
  const named = { en: 'Center', ko: '센터' };
  const center = {
    phone: '1661-2642',
    url: 'https://center.example/',
    opens: '09:00',
    closes: '18:00',
    name: named,
    operator: named,
  };
  Object.assign(Constants.expoConfig, { extra: { center } });
  await launch({ url: '/help' });
  await tap('Call');
  await tap('Online counseling');
  expect(phone.opened).toEqual(['tel:16612642', center.url]);
});

test('calibration sets the offset from a reference meter, saves no event, and ends on leaving', async () => {
  const app = await launch({ url: '/settings' });
  await tap('Match a reference meter');
  await hear(-40, 2000);
  fireEvent.changeText(screen.getByLabelText('Reference meter shows (dB)'), '63,5');
  await tap('Set offset');
  see('≈63.5 dB (reference)');
  await tap('Record');
  expect(isMicrophoneOn()).toBe(false);
  expect((await app.repository.loadSettings()).dbOffset).toBe(3.5);
  expect(await app.events()).toEqual([]);
});

test('the quick actions log and measure, from any screen', async () => {
  const app = await launch({ url: '/settings' });
  expect(phone.shortcuts).toMatchObject([{ title: 'Start measuring' }, { title: 'Just heard it' }]);
  for (const action of phone.shortcuts.toReversed()) {
    await act(async () => expoModules.ExpoQuickActions.emit('onQuickAction', action));
    await settle();
  }
  await hear(-40, 2000);
  await tap('Stop');
  expect(await app.events()).toMatchObject([{ source: 'manual' }, { source: 'measured' }]);
});

test('a quick action logs to the dispute that is selected now', async () => {
  const disputes = [aDispute(), aDispute({ id: 'other', name: 'Next door' })];
  const app = await launch({
    repository: memoryRepository({ disputes, settings: SET_UP }),
    url: '/settings',
  });
  fireEvent.press(screen.getByText('Next door'));
  await settle();
  await act(async () => expoModules.ExpoQuickActions.emit('onQuickAction', { id: 'heard' }));
  await settle();
  expect((await contentsOf(app.repository)).events).toMatchObject([{ disputeId: 'other' }]);
});

test.each(['record?action=measure', 'heard', 'events/new'])(
  'the link noiselog://%s only opens Record',
  async (path) => {
    const app = await launch({
      link: `/${path}`,
    });
    see('Start measuring');
    expect([phone.streams, await app.events()]).toEqual([[], []]);
  },
);

describe('on a store with faults', () => {
  let store;
  beforeEach(async () => {
    jest.useRealTimers();
    store = await storeWith(manyEvents(900));
    await store.launch().saveSettings(SET_UP);
  });

  test('Timeline and Report say how many records can’t be read, and recording goes on', async () => {
    const [key] = store.pageKeys();
    const lost = JSON.parse(store.values.get(key)).length;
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
    store.values.set('noiselog:settings', '{"version":2}');
    await launch({ repository: store.launch() });
    see(/Update the app/);
  });
});

test('with no dispute, Record is disabled and asks for one', async () => {
  await launch({ repository: memoryRepository({ settings: SET_UP }) });
  expect(screen.getByLabelText('Start measuring')).toBeDisabled();
  see('Create a dispute');
});
