import fc from 'fast-check';
import { episodesOf } from '@/domain/episodes';
import { capture } from '@/stores/capture.store';
import { ZONES } from '../../support/arbitraries';
import { captureRig } from '../../support/captureRig';

const steady = (db, seconds) => Array(Math.round(seconds * 10)).fill(db);
const THUD = [68, 61, 55, 45];
const startOf = ({ startedAt }) => Date.parse(startedAt);

async function night(work, now?) {
  const rig = captureRig(now);
  try {
    await rig.startBedside();
    await work(rig);
    capture.endBedside();
    await rig.wait();
    return [...rig.events.values()];
  } finally {
    rig.stop();
  }
}

const anySound = fc
  .array(
    fc.tuple(
      fc.oneof(fc.integer({ min: 33, max: 37 }), fc.integer({ min: 30, max: 80 })),
      fc.integer({ min: 1, max: 60 }),
    ),
    { minLength: 1, maxLength: 30, size: 'max' },
  )
  .map((runs) => runs.flatMap(([db, blocks]) => Array(blocks).fill(db)));

/** The rule, on block numbers. The tap comes at the end of `before`. */
function plainLookBack(before, after) {
  const all = [...before, ...after];
  const held = before.slice(-600).sort((a, b) => a - b);
  const from = Math.max(0, before.length - 150);
  const loudest = Math.max(...before.slice(from));
  const isLoud = (db) => db >= held[Math.floor((held.length - 1) / 5)] + 6 && db >= loudest - 15;
  let first = before.findIndex((db, at) => at >= from && isLoud(db));
  let levels;
  if (first < 0) {
    first = Math.max(from, Math.min(before.lastIndexOf(loudest) - 5, before.length - 10));
    levels = before.slice(first, first + 10);
  } else {
    let end = before.findLastIndex(isLoud) + 1;
    for (let at = end; at < all.length && at - end < 30 && at - first < 3000; at++)
      if (isLoud(all[at])) end = at + 1;
    levels = all.slice(first, end);
  }
  const mean = levels.reduce((sum, db) => sum + 10 ** (db / 10), 0) / levels.length;
  return {
    startMs: first * 100,
    durationSec: Math.max(1, Math.floor(levels.length / 10)),
    peakDb: Math.max(...levels),
    avgDb: Math.round(100 * Math.log10(mean)) / 10,
  };
}

test.each(ZONES)('the look-back matches a plain reference, over midnight in %s', (zone) => {
  globalThis.setTimeZone(zone);
  const begin = new Date(2026, 2, 28, 23, 59, 30);
  return fc.assert(
    fc.asyncProperty(anySound, anySound, async (before, after) => {
      const events = await night(async (rig) => {
        await rig.hear(before);
        capture.tapBedside();
        await rig.hear(after);
      }, begin);
      const { startMs, ...reading } = plainLookBack(before, after);
      expect(events).toMatchObject([{ ...reading, source: 'measured', edited: false }]);
      expect(startOf(events[0]) - begin.getTime()).toBe(startMs);
      expect(events[0].startedAt).toContain(startMs < 30_000 ? '03-28T23:59' : '03-29T00:0');
    }),
    { numRuns: 40 },
  );
});

test('events never overlap, whatever the taps, undos and microphone failures', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anySound, fc.nat(80), fc.nat(9)), { maxLength: 20, size: 'max' }),
      async (turns) => {
        const events = await night(async (rig) => {
          for (const [sound, blocks, mishap] of turns) {
            await rig.hear(sound.slice(0, blocks));
            if (mishap === 1) rig.streams.at(-1).onError(1500);
            capture.tapBedside();
            if (mishap === 2) capture.undo(rig.state().receipts.at(-1).event.id);
            await rig.wait();
          }
        });
        events.slice(1).forEach((event, before) => {
          expect(startOf(event)).toBeGreaterThanOrEqual(
            startOf(events[before]) + events[before].durationSec * 1000,
          );
        });
      },
    ),
  ));

test('a noise is stored at the tap, takes no second tap, and stops at 300 s', async () => {
  const events = await night(async (rig) => {
    await rig.hear([...steady(35, 40), ...steady(60, 5)]);
    capture.tapBedside();
    await rig.wait();
    expect([...rig.events.values()]).toMatchObject([{ durationSec: 5 }]);
    await rig.hear(steady(62, 100));
    capture.tapBedside();
    await rig.wait(2000);
    expect(rig.checkpoint.events).toMatchObject([{ durationSec: 105 }]);
    await rig.hear(steady(62, 250));
  });
  expect(events).toMatchObject([{ durationSec: 300, peakDb: 62 }]);
});

test('a second tap does not log the tail that rounding left out of the first', async () => {
  const events = await night(async (rig) => {
    for (const sound of [
      [...steady(35, 20), ...steady(60, 2.9), ...steady(35, 4)],
      steady(35, 3),
    ]) {
      await rig.hear(sound);
      capture.tapBedside();
    }
  });
  expect(events).toMatchObject([{ durationSec: 2, peakDb: 60 }, { peakDb: 35 }]);
});

test('eight hours with no tap store nothing and hold one minute; at ten it ends', () =>
  night(async (rig) => {
    for (let minute = 0; minute < 8 * 60; minute++) await rig.hear([...steady(35, 59.6), ...THUD]);
    expect(rig.state().measurement.blocks).toHaveLength(600);
    jest.advanceTimersByTime(2 * 3_600_000);
    await rig.wait();
    expect(rig.state().notice).toMatchObject({ reason: 'timeUp' });
    expect([rig.writes, rig.isMicrophoneOn, rig.isAwake]).toEqual([0, false, false]);
  }).then(() => undefined));

test('forty minutes of thuds with 16 late taps are one episode, at the thuds’ level', async () => {
  const events = await night(async (rig) => {
    for (let tap = 0; tap < 16; tap++) {
      await rig.hear([...steady(35, 155.6), ...THUD, ...steady(35, 4)]);
      capture.tapBedside();
    }
  });
  expect(episodesOf(events)).toMatchObject([
    { spanSec: 2401, events: Array(16).fill({ peakDb: 68 }) },
  ]);
});

test('tapping again to make sure does not log the quiet room', async () => {
  const events = await night(async (rig) => {
    await rig.hear([...steady(35, 20), ...THUD, ...steady(35, 5)]);
    for (let taps = 0; taps < 3; taps++) {
      capture.tapBedside();
      await rig.hear(steady(35, 1.2));
    }
  });
  expect(events).toMatchObject([{ peakDb: 68 }]);
});
