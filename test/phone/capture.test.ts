import { Paths } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { filesIn, hear, launch, settle, tap, wait } from './support/app';
import { isMicrophoneOn, phone, setAppState } from './support/natives';

let app;
async function start() {
  app = await launch();
  await tap('Start measuring');
}

async function expectOneEvent(fields) {
  await settle();
  expect(await app.events()).toMatchObject([fields]);
  expect(isMicrophoneOn()).toBe(false);
  expect(phone.wakeLocks.size).toBe(0);
  expect(screen.queryByLabelText('Stop')).toBeNull();
}

test('a measurement shows its level, keeps the screen awake, and leaves no file', async () => {
  await start();
  await hear(-20, 10_000);
  expect(screen.getByText('≈80.0 dB (reference)')).toBeOnTheScreen();
  expect(phone.wakeLocks.size).toBe(1);
  await tap('Stop');

  await expectOneEvent({ source: 'measured', durationSec: 10, peakDb: 80, avgDb: 80, dbOffset: 0 });
  expect(phone.streams).toMatchObject([
    { options: { sampleRate: 48_000, channels: 1, encoding: 'float32' } },
  ]);
  expect(phone.buzzes).toMatchObject([{ isHeard: false }, { isHeard: false }]);
  expect([...filesIn(Paths.cache), ...filesIn(Paths.document)]).toEqual([]);
});

test('a sample redraws only the live level', async () => {
  await start();
  await hear(-10, 1200);
  const texts = () => screen.getAllByText(/./);
  const before = new Set(texts().map(({ props }) => props));
  await hear(-20, 300);
  const redrawn = texts().filter(({ props }) => !before.has(props));
  expect(redrawn).toHaveLength(1);
  expect(screen.getByText('≈80.0 dB (reference)')).toContainElement(redrawn[0]);
});

test('the person’s own taps, at either end or between, are not the peak', async () => {
  await start();
  await hear(-10, 200);
  await hear(-55, 1500);
  await hear(-10, 100);
  fireEvent(screen.getByLabelText('Stop'), 'touchStart');
  await hear(-10, 100);
  await hear(-55, 1500);
  await hear(-10, 200);
  await tap('Stop');
  await expectOneEvent({ peakDb: 45 });
});

test('digital silence is no sample, and measuring goes on', async () => {
  await start();
  for (const dbfs of [null, -40, null, -40]) await hear(dbfs, 3000);
  await tap('Stop');
  await expectOneEvent({ durationSec: 12, peakDb: 60, avgDb: 60 });
});

test('nothing but digital silence gives no level', async () => {
  await start();
  await hear(null, 2000);
  await tap('Stop');
  await expectOneEvent({ source: 'no_mic', peakDb: null, avgDb: null });
});

test('a screen lock at 12 s gives one 12 s event, and a free button an hour later', async () => {
  await start();
  await hear(-40, 12_000);
  await act(async () => setAppState('background'));
  // Android runs no timer in the background, so the save must not need one.
  expect(await app.events()).toHaveLength(1);
  await wait(3_600_000);
  await act(async () => setAppState('active'));
  await expectOneEvent({ durationSec: 12, peakDb: 60 });
  expect(screen.queryByText('Noise logged')).toBeNull();
});

test('buffers that cease at 8 s give an 8 s event within 2 s', async () => {
  await start();
  await hear(-40, 8000);
  await wait(1990);
  await expectOneEvent({ durationSec: 8, peakDb: 60 });
});

test('a clock change does not change the duration', async () => {
  await start();
  await hear(-40, 2000);
  jest.setSystemTime(Date.now() - 3_600_000);
  await hear(-40, 3000);
  await tap('Stop');
  await expectOneEvent({ durationSec: 5, startedAt: expect.stringContaining('T23:30') });
});

test.each([
  ['throws', () => Promise.reject(new Error('busy'))],
  ['hangs', () => new Promise(() => undefined)],
])(
  'a start that %s shows the banner, and the event is timed to the limit',
  async (_how, opening) => {
    phone.openMicrophone = opening;
    await start();
    await wait(6000);
    expect(screen.getByText(/loudness will not be captured/)).toBeOnTheScreen();
    await wait(294_000);
    await expectOneEvent({ source: 'no_mic', durationSec: 300 });
  },
);

test('a Stop before the start has finished still releases the microphone', async () => {
  phone.openMicrophone = () => new Promise((resolve) => setTimeout(resolve, 2000));
  await start();
  await wait(500);
  await tap('Stop');
  await wait(2000);
  await expectOneEvent({ source: 'no_mic', durationSec: 1 });
});

test('a double tap starts one measurement', async () => {
  app = await launch();
  await tap('Start measuring', 500);
  await tap('Stop', 505);
  await hear(-40, 2000);
  await tap('Stop');
  await expectOneEvent({ durationSec: 2 });
});

test.each(['inactive', 'background'])(
  'a permission prompt that makes the app %s ends nothing',
  async (state) => {
    phone.permission = 'undetermined';
    phone.prompt = async () => {
      setAppState(state);
      await new Promise((resolve) => setTimeout(resolve, 1000));
      setAppState('active');
      return 'granted';
    };
    await start();
    await hear(-40, 4000);
    expect(await app.events()).toEqual([]);
    await tap('Stop');
    await expectOneEvent({ durationSec: 4, peakDb: 60 });
  },
);

test('a prompt left unanswered logs the tap, and not five minutes of noise', async () => {
  phone.permission = 'undetermined';
  phone.prompt = () => new Promise(() => undefined);
  await start();
  await wait(300_000);
  await expectOneEvent({ source: 'no_mic', durationSec: 1 });
});

test('a failed save shows the toast and keeps the values, and Retry stores one event', async () => {
  await start();
  await hear(-40, 3000);
  app.repository.failsOnSave = true;
  await tap('Stop');
  expect(screen.getAllByText(/Couldn’t save/)).toHaveLength(2);
  expect(screen.queryByLabelText('Skip')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Memo'), 'kept');
  await tap('Retry');
  await act(async () => setAppState('background'));
  await wait(600_000);

  app.repository.failsOnSave = false;
  await tap('Retry');
  await expectOneEvent({ durationSec: 3, peakDb: 60, memo: 'kept' });
  expect(screen.queryByText('Not saved yet')).toBeNull();
});

test('an unsaved event leaves only by a confirmed Discard', async () => {
  app = await launch();
  app.repository.failsOnSave = true;
  await tap('Just heard it');
  await tap('Discard');
  expect(screen.getByText('Discard this event?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await tap('Discard');
  expect(screen.queryByText('Not saved yet')).toBeNull();
});
