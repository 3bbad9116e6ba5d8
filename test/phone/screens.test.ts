import Constants from 'expo-constants';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { aDispute } from '../support/builders';
import { memoryRepository } from '../support/memoryRepository';
import { contentsOf } from '../support/phoneStore';
import { hear, launch, see, SET_UP, settle, tap } from './support/app';
import { expoModules, isMicrophoneOn, phone, setAppState } from './support/natives';
import { pick } from './support/pickers';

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
  await tap('Calibration');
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
  expect(phone.shortcuts).toMatchObject([
    { title: 'Start measuring' },
    { title: 'Just heard it' },
    { title: 'Bedside mode' },
  ]);
  for (const action of phone.shortcuts.slice(0, 2).toReversed()) {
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

test('with no dispute, Record is disabled and asks for one', async () => {
  await launch({ repository: memoryRepository({ settings: SET_UP }) });
  expect(screen.getByLabelText('Start measuring')).toBeDisabled();
  see('Create a dispute');
});
