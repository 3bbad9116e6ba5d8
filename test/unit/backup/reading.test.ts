import fc from 'fast-check';
import { describeInvalidBackup, InvalidBackupError } from '@/backup/invalidBackup';
import { readBackup } from '@/backup/readBackup';
import { revised } from '@/domain/record';
import { wordingFor } from '@/i18n/wording';
import frozen from '../../fixtures/backup-v1.json';
import { aBackup, aDispute, anEvent, aStep, manyEvents } from '../../support/builders';
import { aFile } from '../../support/memoryFiles';
import { contentsOf, storeWith } from '../../support/phoneStore';
import { restore } from '../../support/transfer';

const clean = JSON.stringify(frozen);
const eachObject = (change) =>
  JSON.stringify(frozen, (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value) ? change(value) : value,
  );
const messageFor = (file) =>
  readBackup(file).catch((error) => describeInvalidBackup(error, wordingFor('en')));

test.each([
  ['a byte-order mark', `\ufeff${clean}`],
  ['CRLF and tabs', JSON.stringify(frozen, null, '\t').replaceAll('\n', '\r\n')],
  ['another key order', eachObject((value) => Object.fromEntries(Object.entries(value).reverse()))],
  ['unknown keys', eachObject((value) => ({ ...value, extra: [1] }))],
  ['decomposed Hangul', clean.normalize('NFD')],
])('a file with %s reads like a clean one', async (_name, text) => {
  expect(await readBackup(aFile(text))).toEqual(await readBackup(aFile(clean)));
});

const holding = (fields) => JSON.stringify(aBackup(fields));
const withEvent = (fields) => holding({ events: [anEvent(), { ...anEvent(), ...fields }] });

test.each([
  ['This file is empty', ''],
  ['cut off', clean.slice(0, -40)],
  ['cut off', clean.slice(0, 14)],
  ['not a Noise Log backup', '{"format":"other","version":1}'],
  ['not a Noise Log backup', '%PDF-1.7'],
  ['not a Noise Log backup', 'null'],
  ['UTF-8', Buffer.from(`\ufeff${clean}`, 'utf16le')],
  ['other than UTF-8', Buffer.from(withEvent({ memo: 'café' }), 'latin1')],
  ['Update the app', '{"format":"noise-log-backup","version":99}'],
  ['The backup is invalid: its list of events is missing', holding({ events: undefined })],
  ['Dispute 1 is invalid: its name is missing', holding({ disputes: [aDispute({ name: ' ' })] })],
  [
    'Step 1 is invalid: its date is not a real date',
    holding({ steps: [aStep({ date: '2026-02-30' })] }),
  ],
  [
    'Event 2 is invalid: its start time is not a real time',
    withEvent({ startedAt: '2026-03-02T22:30:00' }),
  ],
  ['Event 2 is invalid: its duration in seconds is over 300', withEvent({ durationSec: 301 })],
  ['Event 2 is invalid: its peak level is over the limit of 120', withEvent({ peakDb: 121 })],
  [
    'Event 2 is invalid: its memo is longer than 500 characters',
    withEvent({ memo: '쿵'.repeat(501) }),
  ],
  [
    'Event 2 is invalid: its noise type is not one that this app knows',
    withEvent({ type: 'ghost' }),
  ],
  ['Event 2 is invalid: its dispute is not in the file', withEvent({ disputeId: 'x' })],
  ['its start time is too far in the past', withEvent({ startedAt: '0000-01-01T00:00:00+09:00' })],
  [
    'its start date is too far in the past',
    holding({ disputes: [aDispute({ startDate: '0000-01-01' })] }),
  ],
  ['Step 1 is invalid: its date is too far', holding({ steps: [aStep({ date: '9999-12-31' })] })],
  ['The backup is invalid: its date is too far', holding({ exportedAt: '0000-01-01T00:00Z' })],
  ['but the event was not measured', withEvent({ source: 'manual' })],
  ['its average level is above its peak level', withEvent({ peakDb: 50, avgDb: 60 })],
])('a bad file is refused with "%s"', async (cause, contents) => {
  expect(await messageFor(aFile(contents))).toContain(cause);
});

test('a file over 50 MB is refused without being read', async () => {
  const text = jest.fn();
  expect(await messageFor({ size: 50_000_001, text })).toContain('larger than 50 MB');
  expect(text).not.toHaveBeenCalled();
});

test('an event last changed in 9999 is restored, can be edited, and then keeps the edit', async () => {
  const file = holding({ events: [anEvent({ updatedAt: '9999-12-31T23:59:59.999Z' })] });
  const repository = (await storeWith([])).launch();
  await restore(repository, file);
  await repository.saveEvent(revised((await contentsOf(repository)).events[0], { memo: 'mine' }));
  await restore(repository, file);
  expect((await contentsOf(repository)).events).toMatchObject([{ memo: 'mine' }]);
});

test.each(['{}', '[]', '0'])(
  '30 MB of %s entries is refused without being parsed',
  async (entry) => {
    const entries = `${entry},`.repeat(30_000_000 / (entry.length + 1));
    const text = holding().replace('"events":[', `"events":[${entries}0`);
    expect(await messageFor(aFile(text))).toContain('far more entries');
  },
);

test('one memo of 45 MB is refused', async () => {
  expect(await messageFor(aFile(withEvent({ memo: 'a'.repeat(45_000_000) })))).toContain(
    'its memo is longer',
  );
});

test.each(['😡', '{', ','])(
  'a version 1 backup of 20,000 memos full of %s is read',
  async (char) => {
    const original = { startedAt: '2026-03-01T00:50:12.345+09:00', durationSec: 300 };
    const longest = {
      memo: char.repeat(500),
      type: 'footsteps',
      wokeMe: false,
      edited: true,
      original,
      dbOffset: -12.5,
      peakDb: 100.5,
      avgDb: 100.1,
      durationSec: 300,
    };
    const file = aFile(holding({ version: 1, events: manyEvents(20_000, () => longest) }));
    expect((await readBackup(file)).events).toHaveLength(20_000);
  },
);

test('a mutated file either restores to a readable store, or is refused in words and changes nothing', async () => {
  const spliced = fc
    .tuple(fc.noBias(fc.nat(clean.length)), fc.nat(6), fc.string({ unit: 'binary', maxLength: 3 }))
    .map(([at, cut, added]) => clean.slice(0, at) + added + clean.slice(at + cut));
  const retyped = fc
    .tuple(
      fc.noBias(fc.integer({ min: 1, max: 140 })),
      fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined }),
    )
    .map(([place, other]) => {
      let index = 0;
      return JSON.stringify(frozen, (_key, value) => (index++ === place ? other : value));
    });
  const outcomes = new Set();

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(spliced, retyped),
      fc.constantFrom('en', 'ko'),
      async (text, language) => {
        const store = await storeWith([anEvent()]);
        const error = await restore(store.launch(), text).then(
          () => null,
          (thrown) => thrown,
        );
        outcomes.add(error ? 'refused' : 'restored');
        if (!error) return expect((await contentsOf(store.launch())).unreadable).toBe(0);
        expect(error).toBeInstanceOf(InvalidBackupError);
        expect(describeInvalidBackup(error, wordingFor(language))).not.toMatch(
          /undefined|transfer\.|\{\{|[a-z]{2}[A-Z]/,
        );
        expect(store.writes).toEqual([]);
      },
    ),
    { numRuns: 1500, examples: [['{"format":"noise-log-backup","version":{"toString":1}}', 'en']] },
  );
  expect(outcomes.size).toBe(2);
});
