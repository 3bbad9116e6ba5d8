import fc from 'fast-check';
import { disputeSchema } from '@/domain/dispute';
import { detailsSchema } from '@/domain/event';
import { cleanText, readTypedNumber } from '@/domain/text';

const name = disputeSchema.shape.name;

describe('text limits', () => {
  test('59 characters and a decomposed 층 make a whole 60-character name', () => {
    const typed = '가'.repeat(59) + '층'.normalize('NFD');
    expect(name.parse(typed)).toBe(`${'가'.repeat(59)}층`);
    expect(name.safeParse(`${typed}간`).error.issues[0].message).toBe('tooLong');
  });

  test('an emoji counts once', () => {
    expect(name.safeParse('😡'.repeat(60)).success).toBe(true);
    expect(name.safeParse('😡'.repeat(61)).success).toBe(false);
  });

  test('a name of spaces is missing', () => {
    expect(name.safeParse(' \u3000 ').error.issues[0].message).toBe('required');
  });

  test.each([[''], ['  \n'], [null], [undefined]])('the memo %j is stored as null', (memo) => {
    expect(detailsSchema.parse({ memo }).memo).toBeNull();
  });

  test('cleaning twice changes nothing', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(cleanText(cleanText(text))).toBe(cleanText(text));
      }),
    );
  });
});

describe('typed numbers', () => {
  test.each([
    [' 3 ', 3],
    ['+3', 3],
    ['−3', -3],
    ['– 3', -3],
    ['－３', -3],
    ['１２．５', 12.5],
    ['2,5', 2.5],
    ['1,200', 1200],
    ['1,200,000.5', 1200000.5],
    ['0,250', 0.25],
    ['-0,250', -0.25],
    [',250', 0.25],
    ['1200,250', 1200.25],
    ['۵', 5],
    ['३', 3],
    ['٢٫٥', 2.5],
    ['๑๐', 10],
    ['.5', 0.5],
    ['-0', 0],
  ])('%j is %d', (typed, value) => expect(readTypedNumber(typed)).toBe(value));

  test('a number in the digits of any script is the same number', () => {
    const written = Intl.supportedValuesOf('numberingSystem')
      .map((numberingSystem) =>
        (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false }),
      )
      .filter((digits) => /^\p{Nd}+$/u.test(digits));
    expect(written.length).toBeGreaterThan(50);
    expect(new Set(written.map(readTypedNumber))).toEqual(new Set([9876543210]));
  });

  test.each(['', '-', 'abc', '1e3', '0x10', '1.2.3', '1 2', '--3', '1,2,3', '1.200,5'])(
    '%j is no number',
    (typed) => expect(readTypedNumber(typed)).toBeNaN(),
  );
});
