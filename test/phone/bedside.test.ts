import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { hear, launch, quickAction, see, settle, tap, wait } from './support/app';
import { expoModules, isMicrophoneOn, phone, setAppState } from './support/natives';

async function begin() {
  const app = await launch();
  await tap('Bedside mode');
  return app;
}

test.each([2, 5, 12])(
  'a tap %d s late logs the thud itself, and not the tap, with no sheet or buzz',
  async (late) => {
    const app = await begin();
    see('Nothing is logged without a tap.');
    await hear(-65, 20_000);
    const thudMs = Date.now();
    await hear(-32, 300);
    await hear(-65, late * 1000);
    await hear(-10, 100);
    fireEvent(screen.getByLabelText('Log this noise'), 'touchStart');
    await tap('Log this noise');
    await hear(-10, 200);
    await hear(-65, 5000);

    const events = await app.events();
    expect(events).toMatchObject([{ source: 'measured', peakDb: 68, avgDb: 68, durationSec: 1 }]);
    expect(Math.abs(Date.parse(events[0].startedAt) - thudMs)).toBeLessThanOrEqual(100);
    see('23:30 · ≈68.0 dB (reference)');
    see('1 event so far');
    expect([phone.buzzes, screen.queryAllByText(/Noise logged|without a tap/)]).toEqual([[], []]);
  },
);

test('listening redraws nothing', async () => {
  await begin();
  await hear(-65, 1000);
  const drawn = () => screen.root.findAll(() => true).map(({ props }) => props);
  const before = new Set(drawn());
  await hear(-30, 3000);
  expect(drawn().filter((props) => !before.has(props))).toHaveLength(0);
});

test('leaving the app ends it, keeps the noise so far, and says why', async () => {
  const app = await begin();
  await hear(-65, 20_000);
  await hear(-40, 2000);
  await tap('Log this noise');
  await hear(-40, 5500);
  await act(async () => setAppState('background'));
  expect([isMicrophoneOn(), phone.wakeLocks.size]).toEqual([false, 0]);
  expect(await app.events()).toMatchObject([{ durationSec: 7 }]);
  await act(async () => setAppState('active'));
  await settle();
  see(/ended at 23:30, because you left the app/);
  expect(isMicrophoneOn()).toBe(false);
});

test('during a call taps log with no level, and afterwards it measures again', async () => {
  const app = await begin();
  await hear(-40, 3000);
  phone.openMicrophone = () => Promise.reject(new Error('in a call'));
  await wait(10_000);
  see(/Trying again/);
  await tap('Log this noise');
  phone.openMicrophone = async () => undefined;
  await hear(-65, 10_000);
  await hear(-40, 1000);
  await tap('Log this noise');
  expect(await app.events()).toMatchObject([{ source: 'no_mic', peakDb: null }, { peakDb: 60 }]);
  expect(screen.queryByText(/Trying again/)).toBeNull();
});

test('Undo removes a noise that is still being followed, for good', async () => {
  const app = await begin();
  await hear(-65, 10_000);
  await hear(-40, 1000);
  await tap('Log this noise');
  await tap('Undo');
  see('0 events so far');
  await hear(-40, 3000);
  await tap('End bedside mode');
  expect(await app.events()).toEqual([]);
});

test('its quick action works from any screen, and the system’s Back ends it', async () => {
  await launch({ url: '/steps' });
  await quickAction('bedside');
  expect([isMicrophoneOn(), phone.wakeLocks.size]).toEqual([true, 1]);
  see('Log this noise');
  await act(async () => router.back());
  expect([isMicrophoneOn(), phone.wakeLocks.size]).toEqual([false, 0]);
});

test('its quick action also works as the app launches', async () => {
  expoModules.ExpoQuickActions.emit('onQuickAction', { id: 'bedside' });
  await launch();
  see('Log this noise');
  expect(isMicrophoneOn()).toBe(true);
});

test('ending it above a half-filled form asks about the form', async () => {
  await launch({ url: '/events/new' });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Memo'), 'half'));
  await quickAction('bedside');
  await tap('End bedside mode');
  expect(screen).toHavePathname('/events/new');
  see('Discard your changes?');
});

test('ending it leads to Record, wherever it began', async () => {
  await launch({ url: '/steps' });
  await quickAction('bedside');
  await tap('End bedside mode');
  expect(screen).toHavePathname('/record');
});
