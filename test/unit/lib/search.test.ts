import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { textMatcher } from '@/lib/search';
import { anyText } from '../../support/arbitraries';

test.each([
  ['층간소음', '층간 소음'],
  ['층간 소음', '층간소음'],
  ['ㅂ', '발소리'],
  ['바', '발소리'],
  ['밠', '발소리'],
  ['발솔', '발 소리'],
  ['발ㅅㆍ', '발소리'],
  ['으', '의자'],
  ['ㅠㅠ', '또 ㅠㅠ'],
  ['쿵쿵'.normalize('NFD'), '쿵쿵'],
  ["can't", 'can’t'],
  ['can’t', "can't"],
  ['cant', 'can´t'],
  ['cafe', 'café'],
  ['CAFÉ', 'cafe'],
  ['tv', 'ＴＶ'],
  ['ＴＶ소리', 'tv 소리'],
  ['iki', 'İki'],
  ['strasse', 'Straße'],
  ['шум', 'ШУМ'],
  [' ball  dog ', 'Dog with a\nball'],
  ['(again', 'Ball (again)'],
])('%j finds %j', (search, text) => {
  expect(textMatcher(search)(text)).toBe(true);
});

test.each([
  ['바소', '발소리'],
  ['밥', '발소리'],
  ['ㅂ', '윗집'],
  ['ball cat', 'dog with a ball'],
  ['.', 'thud'],
  ['\\w', 'thud'],
])('%j does not find %j', (search, text) => {
  expect(textMatcher(search)(text)).toBe(false);
});

test('a search longer than any memo finds nothing', () => {
  expect(textMatcher('쿵'.repeat(100_000))('쿵'.repeat(500))).toBe(false);
});

test('each stage of typing a Korean word finds it, however it is spaced', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.array(fc.noBias(syllable), { minLength: 1, maxLength: 4 }), (syllables) => {
      const keys = [...disassemble(syllables.join(''))];
      const missed = keys
        .map((_, index) => assemble(keys.slice(0, index + 1)))
        .filter((stage) => !textMatcher(stage)(syllables.join(' ')));
      expect(missed).toEqual([]);
    }),
  );
});

test('any part of any memo finds it', () => {
  fc.assert(
    fc.property(anyText.filter(Boolean), fc.nat(30), fc.nat(30), (memo, from, length) => {
      const part = [...memo].slice(from, from + length).join('');
      expect(textMatcher(part)(memo)).toBe(true);
    }),
  );
});
