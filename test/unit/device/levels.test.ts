import fc from 'fast-check';
import { createLevelReader } from '@/device/pcm/levels';
import { tone } from '../../support/sound';

function levelsOf(buffers, sampleRate = 48_000) {
  const levels = [];
  const read = createLevelReader((level) => levels.push(level));
  for (const samples of buffers) read({ samples, sampleRate, channels: 1 });
  return levels;
}

test('a tone reads its level, whatever the rate, the DC offset and the buffers’ size', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -90, max: -6 }),
      fc.constantFrom(16_000, 44_100, 48_000),
      fc.constantFrom(0.0004, -0.02),
      fc.integer({ min: 64, max: 12_000 }),
      (dbfs, rate, dc, size) => {
        const sound = tone(dbfs, 300, rate, dc);
        const buffers = Array.from({ length: Math.ceil(sound.length / size) }, (_, index) =>
          sound.subarray(index * size, (index + 1) * size),
        );
        expect(levelsOf(buffers, rate)).toEqual(Array(3).fill(expect.closeTo(dbfs, 1)));
      },
    ),
  );
});

test.each([0, 0.0004, NaN])('a buffer stuck at %p is no sample', (value) => {
  expect(levelsOf([new Float32Array(4800).fill(value)])).toEqual([null]);
});

test('the zeros that pad a short read neither lower the level nor turn DC into sound', () => {
  const padded = new Float32Array(4800);
  padded.set(tone(-70, 50, 48_000, 0.02));
  expect(levelsOf([padded])).toEqual([expect.closeTo(-70, 1)]);
});

test('levels stay within −160 and 0', () => {
  expect(levelsOf([tone(-200, 100), tone(6, 100)])).toEqual([-160, 0]);
});
