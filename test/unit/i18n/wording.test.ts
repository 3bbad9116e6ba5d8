import * as en from '@/i18n/en';
import * as ko from '@/i18n/ko';
import { wordingFor } from '@/i18n/wording';

const phrasesOf = (catalogue, prefix = '') =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : phrasesOf(value, `${prefix}${key}.`),
  );

test('each Korean phrase takes the same values as its English one', () => {
  const slots = (catalogue) =>
    Object.fromEntries(
      phrasesOf(catalogue)
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key, new Set(text.match(/\{\{\w+/g))]),
    );
  expect(slots(ko)).toEqual(slots(en));
});

test.each([
  [0, 'under 1 minute'],
  [59, 'under 1 minute'],
  [89, '1 minute'],
  [90, '2 minutes'],
  [7140, '119 minutes'],
  [8100, '135 minutes (2 h 15 min)'],
  [90_000, '1,500 minutes (25 h)'],
])('a total of %i s is "%s"', (seconds, text) =>
  expect(wordingFor('en').minutes(seconds)).toBe(text),
);

test('Korean dates and lengths are in Korean order', () => {
  const words = wordingFor('ko');
  expect(words.date('2026-03-02', 'weekday')).toBe('2026년 3월 2일 (월)');
  expect(words.duration(3725)).toBe('1시간 2분 5초');
});

test('counts are worded rightly without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const fresh = jest.requireActual('../../../src/i18n/wording');
      const counts = (language) =>
        [1, 2].map((count) => fresh.wordingFor(language).t('terms.events', { count }));
      expect([...counts('en'), ...counts('ko')]).toEqual(['1 event', '2 events', '1건', '2건']);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
