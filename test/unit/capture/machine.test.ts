import fc from 'fast-check';
import { eventSchema } from '@/domain/event';
import { capture, dispatch } from '@/stores/capture.store';
import { captureRig, TARGET } from '../../support/captureRig';

beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

const inSheet = (act) => (rig) =>
  rig
    .state()
    .drafts.filter(({ isOpen }) => isOpen)
    .forEach(act);
const anyStream = (act) => (rig, pick) =>
  rig.streams.length && act(rig.streams.at(-1 - (pick % Math.min(2, rig.streams.length))));

const STEPS = {
  start: () => capture.start(TARGET),
  keepMeasuring: () => capture.keepMeasuring(TARGET),
  stop: () => capture.stop(),
  heard: () => capture.logHeard(TARGET),
  calibrate: () => capture.startCalibration(),
  endCalibration: () => capture.stopCalibration(),
  bedside: () => capture.startBedside(TARGET),
  bedsideTap: () => capture.tapBedside(),
  endBedside: () => capture.endBedside(),
  lock: () => dispatch({ type: 'left' }),
  unlock: () => dispatch({ type: 'returned' }),
  allow: (rig) => rig.answer('granted'),
  deny: (rig) => rig.answer('denied'),
  sample: anyStream((stream) => stream.onSample(-40)),
  interruption: anyStream((stream) => stream.onError(1500)),
  failedStart: anyStream((stream) => stream.reject(new Error('busy'))),
  second: (rig) => rig.wait(1000),
  limit: () => jest.advanceTimersByTime(300_000),
  breakStore: (rig) => (rig.failsToSave = true),
  mendStore: (rig) => (rig.failsToSave = false),
  type: (rig, pick) =>
    inSheet(({ eventId }) => {
      capture.enter(eventId, { memo: `memo ${pick}` });
      rig.memos.set(eventId, `memo ${pick}`);
    })(rig),
  save: inSheet(({ eventId }) => capture.saveDraft(eventId)),
  putAside: () => capture.flushDrafts(),
};

const anySteps = fc.array(
  fc.tuple(
    fc.oneof(
      fc.constantFrom(...Object.keys(STEPS)),
      fc.constantFrom('start', 'allow', 'stop', 'type', 'unlock'),
    ),
    fc.nat(9),
    // Whether promises settle before the next step.
    fc.boolean(),
  ),
  { maxLength: 60, size: 'max' },
);

test('each measurement gives exactly one event, and the microphone always ends released', () =>
  fc.assert(
    fc.asyncProperty(anySteps, async (steps) => {
      const rig = Object.assign(captureRig(), { memos: new Map() });
      const expected = new Set();
      try {
        for (const [name, pick, settles] of steps) {
          const done = STEPS[name](rig, pick);
          if (settles || done instanceof Promise)
            await Promise.resolve(done).then(() => rig.wait());
          const { measurement, receipts, isInBackground } = rig.state();
          if (measurement.status === 'measuring') expected.add(measurement.eventId);
          for (const { event } of receipts) expected.add(event.id);
          if (isInBackground || measurement.status === 'idle')
            expect(rig.isMicrophoneOn).toBe(false);
          expect(rig.isAwake).toBe(measurement.status !== 'idle');
        }
        await rig.answer();
        for (const name of ['mendStore', 'unlock', 'lock']) {
          STEPS[name](rig);
          await rig.wait();
        }
        expect(new Set(rig.events.keys())).toEqual(expected);
        for (const event of rig.events.values()) {
          expect(eventSchema.parse(event).memo).toBe(rig.memos.get(event.id) ?? null);
        }
        expect([rig.isMicrophoneOn, rig.isAwake, rig.checkpoint, rig.state().drafts]).toEqual([
          false,
          false,
          null,
          [],
        ]);
      } finally {
        rig.stop();
        await rig.wait();
      }
    }),
    { numRuns: Number(process.env.RUNS ?? 300) },
  ));

test('minutes spent away from the permission prompt are not measured noise', async () => {
  const rig = captureRig();
  capture.start(TARGET);
  await rig.wait(120_000);
  await rig.answer();
  await rig.hear(Array(30).fill(60));
  capture.stop();
  await rig.wait();
  rig.stop();
  expect([...rig.events.values()]).toMatchObject([{ durationSec: 3, peakDb: 60 }]);
});
