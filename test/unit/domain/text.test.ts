import fc from 'fast-check';
import { disputeFieldsSchema } from '@/domain/dispute';
import { detailsSchema } from '@/domain/event';
import { cleanText, readTypedNumber } from '@/domain/text';

const name = disputeFieldsSchema.shape.name;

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
    ['.5', 0.5],
    ['-0', 0],
  ])('%j is %d', (typed, value) => expect(readTypedNumber(typed)).toBe(value));

  test.each(['', '-', 'abc', '1e3', '0x10', '1.2.3', '1 2', '--3'])('%j is no number', (typed) =>
    expect(readTypedNumber(typed)).toBeNaN(),
  );
});
