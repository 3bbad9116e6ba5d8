import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { aDispute, anEvent } from '../support/builders';
import { memoryRepository } from '../support/memoryRepository';
import { hear, launch, see, SET_UP, settle, tap, wait } from './support/app';
import { isMicrophoneOn, phone, setAppState } from './support/natives';

const notShown = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
async function lockFor(ms) {
  await act(async () => setAppState('background'));
  jest.setSystemTime(Date.now() + ms);
  await act(async () => setAppState('active'));
  await settle();
}

/** Starts again from only what is in the store at this moment. */
async function killAndRelaunch(app) {
  const repository = memoryRepository({
    disputes: [aDispute()],
    events: await app.events(),
    settings: SET_UP,
  });
  await repository.saveCheckpoint(await app.repository.loadCheckpoint());
  app.unmount();
  await settle();
  return launch({ repository });
}

test('calibration gives way to Keep measuring, and leaving Settings does not stop the meter', async () => {
  const app = await launch();
  await tap('Start measuring');
  await tap('Settings');
  await hear(null, 300_000);
  await tap('Calibration');
  await tap('Match a reference meter');
  await tap('Keep measuring');
  await hear(-60, 1000);
  await tap('Record');
  await hear(-20, 3000);
  await tap('Stop');
  expect(await app.events()).toMatchObject([{ durationSec: 300 }, { durationSec: 4, peakDb: 80 }]);
  expect(isMicrophoneOn()).toBe(false);
});

test('a failed start that answers after the next has begun has no effect', async () => {
  phone.openMicrophone = () =>
    new Promise((_resolve, reject) => setTimeout(reject, 2000, new Error('busy')));
  await launch();
  await tap('Start measuring');
  await tap('Stop');
  await tap('Skip');
  phone.openMicrophone = async () => undefined;
  await tap('Start measuring');
  await hear(-20, 3000);
  see('≈80.0 dB (reference)');
  notShown(/Timing only|didn’t start/);
  expect(phone.log).toEqual([expect.stringContaining('busy')]);
});

test('the offset is in the saved levels', async () => {
  const app = await launch({
    repository: memoryRepository({
      disputes: [aDispute()],
      settings: { ...SET_UP, dbOffset: 3.5 },
    }),
  });
  for (const [start, end] of [
    ['Start measuring', 'Stop'],
    ['Bedside mode', 'Log this noise'],
  ]) {
    await tap(start);
    await hear(-40, 2000);
    await tap(end);
    await lockFor(0);
  }
  expect(await app.events()).toMatchObject(
    Array(2).fill({ peakDb: 63.5, avgDb: 63.5, dbOffset: 3.5 }),
  );
});

test('when only zeros follow a sound, the screen says so within 2 s, and keeps the peak', async () => {
  await launch();
  await tap('Start measuring');
  await hear(-20, 3000);
  see('No sound is recorded');
  await hear(null, 1900);
  see('No sound is arriving');
  see('Peak so far ≈80.0 (reference)');
  notShown('≈80.0 dB (reference)');
});

test('the limit shows as it nears; Keep measuring outlasts the sheet and carries the type', async () => {
  const app = await launch();
  await tap('Start measuring');
  await hear(null, 230_000);
  notShown(/Stops at/);
  await hear(null, 50_000);
  see('Stops at 5 minutes, in 20 s');
  await hear(null, 20_000);
  await settle();
  await tap('Music / TV');
  await tap('Save');
  await lockFor(60_000);
  see('The measurement stopped at 5 minutes.');
  await tap('Keep measuring');
  await tap('Stop');
  expect(await app.events()).toMatchObject([{ type: 'music_tv' }, { type: 'music_tv' }]);
});

test('a day after a lock mid-measurement, Record has no stale line', async () => {
  await launch();
  await tap('Start measuring');
  await hear(-40, 2000);
  await lockFor(10 * 3_600_000);
  see('Today: 0');
  see('Last night, 23:30 · 1 event');
  notShown(/Logged at/);
});

test('Skip asks before it drops a type or Woke me up', async () => {
  await launch();
  await tap('Start measuring');
  await tap('Stop');
  await tap('Impact');
  await tap('Skip');
  await tap('Keep editing');
  await tap('Impact');
  await act(async () => fireEvent(screen.getByLabelText('Woke me up'), 'valueChange', true));
  await tap('Skip');
  see('Discard your changes?');
});

test('Undo says that it worked, falls back to the event before, and is soon withdrawn', async () => {
  const app = await launch();
  await wait(50_000);
  await tap('Just heard it');
  await wait(15_000);
  await tap('Just heard it');
  await tap('Undo');
  see('Undone. The 23:31 event was removed.');
  see('Logged at 23:30');
  await wait(30_000);
  notShown('Undo');
  expect(await app.events()).toMatchObject([{ entry: 'tapped' }]);
});

test('a failed save can be put aside, and saves once something is deleted; its toast then goes', async () => {
  const event = anEvent();
  const app = await launch({ events: [event] });
  app.repository.failsOnSave = true;
  await tap('Just heard it');
  await tap('Put aside for now');
  see('1 event is waiting. Keep the app open until it is saved.');
  see(/Couldn’t save/);
  notShown(/Logged at/);
  app.repository.failsOnSave = false;
  await act(async () => router.navigate(`/events/${event.id}`));
  await wait(100);
  await settle();
  await tap('Delete event');
  await tap('Delete');
  await wait(1000);
  expect(await app.events()).toMatchObject([{ entry: 'tapped' }]);
  notShown(/Couldn’t save|Not saved yet/);
});

test('behind a write that hangs, five noises are "Not saved yet" within 3 s, and then all kept', async () => {
  const app = await launch();
  const { saveEvent } = app.repository;
  const hang = new Promise((resolve) => setTimeout(resolve, 60_000));
  app.repository.saveEvent = (event) => hang.then(() => saveEvent(event));
  for (let count = 0; count < 5; count++) await tap('Just heard it');
  await wait(2900);
  see('Not saved yet');
  see(/^5 events are waiting/);
  await wait(60_000);
  expect(await app.events()).toHaveLength(5);
  notShown('Not saved yet');
});

test('a measurement killed after 4 minutes gives one event, within 5 s of its length', async () => {
  const app = await launch();
  await tap('Start measuring');
  await hear(-40, 2000);
  await hear(null, 239_500);
  const next = await killAndRelaunch(await killAndRelaunch(app));
  expect(await next.events()).toMatchObject([{ durationSec: 240, peakDb: 60, source: 'measured' }]);
  expect(await next.repository.loadCheckpoint()).toBeNull();
});

test('a half-typed memo outlives a kill', async () => {
  const app = await launch();
  await tap('Start measuring');
  await tap('Stop');
  await type('Memo', 'half a thou');
  await wait(2500);
  expect(await (await killAndRelaunch(app)).events()).toMatchObject([{ memo: 'half a thou' }]);
});

test('a checkpoint neither brings back a deleted event nor undoes a later change', async () => {
  const event = anEvent({ memo: 'later', updatedAt: '2026-03-03T00:00:00+09:00' });
  const repository = memoryRepository({
    disputes: [aDispute()],
    events: [event],
    settings: SET_UP,
  });
  await repository.saveCheckpoint({
    events: [{ ...event, memo: null, updatedAt: event.createdAt }],
    drafts: [{ eventId: 'deleted', disputeId: event.disputeId, entered: { memo: 'gone' } }],
  });
  expect(await (await launch({ repository })).events()).toEqual([event]);
});

test('an offset that was typed and not applied is gone on coming back', async () => {
  await launch({
    url: '/settings',
    repository: memoryRepository({ disputes: [aDispute()], settings: { ...SET_UP, dbOffset: 2 } }),
  });
  await tap('Calibration');
  await type('dB offset', '+9');
  await tap('Record');
  await tap('Settings');
  expect(screen.getByLabelText('dB offset')).toHaveDisplayValue('+2');
});

test('the warning that the offset is at its limit goes when the offset changes', async () => {
  await launch({ url: '/settings' });
  await tap('Calibration');
  await tap('Match a reference meter');
  await hear(-40, 2000);
  await type('Reference meter shows (dB)', '95');
  await tap('Set offset');
  see(/at its limit/);
  await type('dB offset', '3');
  await tap('Apply');
  notShown(/at its limit/);
});
