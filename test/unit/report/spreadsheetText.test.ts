import fc from 'fast-check';
import { asText, withoutTextMark } from '@/report/spreadsheetText';

test.each([
  ...['=1+1', '+82', '- running', '@SUM(A1)', '＝1', '\t=A', '#N/A', "'quoted"],
  ...[
    '0101',
    '3/4',
    '１２３',
    '۵',
    'Mar 3',
    '2026-03-02T22:30:00',
    '오후 3시',
    'USD 5',
    'TRUE',
    '거짓',
  ],
])('%j follows a mark with no width, so that it stays text', (memo) =>
  expect(asText(memo)).toBe(`\u2060${memo}`),
);

test.each(['', '쿵쿵, "또"', 'two\nlines', 'true story'])(
  'the plain words %j are left alone',
  (memo) => expect(asText(memo)).toBe(memo),
);

test('any memo comes back whole, and no cell begins with a sign or a digit', () =>
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (memo) => {
      expect(withoutTextMark(asText(memo))).toBe(memo);
      expect(asText(memo)).toMatch(/^(?:$|[\p{L}\u2060])/u);
    }),
  ));
