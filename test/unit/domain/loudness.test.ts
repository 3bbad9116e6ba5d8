import fc from 'fast-check';
import { loudnessOf, offsetToMatch } from '@/domain/loudness';

test.each([
  [[-20], 0, { peakDb: 80, avgDb: 80 }],
  [[-40, -60], 0, { peakDb: 60, avgDb: 57 }],
  [[-40, -60], -3.5, { peakDb: 56.5, avgDb: 53.5 }],
  [[-160], -20, { peakDb: 0, avgDb: 0 }],
  [[5], 20, { peakDb: 120, avgDb: 120 }],
  [[-Infinity, NaN, -40, -40], 0, { peakDb: 60, avgDb: 60 }],
  [[NaN], 0, null],
  [[], 0, null],
])('%p with offset %p reads %j', (levels, offset, loudness) => {
  expect(loudnessOf(levels, offset)).toEqual(loudness);
});

test('the average lies between the peak and the peak spread over every sample', () => {
  const anyLevels = fc.array(fc.double({ min: -160, max: 0, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(anyLevels, fc.integer({ min: -20, max: 20 }), (levels, offset) => {
      const { peakDb, avgDb } = loudnessOf(levels, offset);
      expect(avgDb).toBeLessThanOrEqual(peakDb);
      expect(avgDb).toBeGreaterThanOrEqual(
        Math.max(0, peakDb - 10 * Math.log10(levels.length) - 0.11),
      );
    }),
  );
});

test.each([
  [63, 60.4, 2.6],
  [30, 60, -20],
  [90, 60, 20],
])(
  'a reference of %p against a reading of %p gives the offset %p',
  (reference, reading, offset) => {
    expect(offsetToMatch(reference, reading)).toBe(offset);
  },
);
