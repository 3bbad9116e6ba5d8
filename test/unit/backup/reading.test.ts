import fc from 'fast-check';
import { describeInvalidBackup, InvalidBackupError } from '@/backup/invalidBackup';
import { readBackup } from '@/backup/readBackup';
import { wordingFor } from '@/i18n/wording';
import frozen from '../../fixtures/backup-v1.json';
import { aBackup, aDispute, anEvent, aStep } from '../../support/builders';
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
  ['The backup is invalid: “events” is missing', holding({ events: undefined })],
  ['Dispute 1 is invalid: “name” is missing', holding({ disputes: [aDispute({ name: ' ' })] })],
  [
    'Step 1 is invalid: “date” is not a real date',
    holding({ steps: [aStep({ date: '2026-02-30' })] }),
  ],
  [
    'Event 2 is invalid: “startedAt” is not a real time',
    withEvent({ startedAt: '2026-03-02T22:30:00' }),
  ],
  ['Event 2 is invalid: “durationSec” is over 300 seconds', withEvent({ durationSec: 301 })],
  ['Event 2 is invalid: “peakDb” is over the limit of 120', withEvent({ peakDb: 121 })],
  [
    'Event 2 is invalid: “memo” is longer than 500 characters',
    withEvent({ memo: '쿵'.repeat(501) }),
  ],
  ['Event 2 is invalid: “type” is not one of: footsteps', withEvent({ type: 'ghost' })],
  [
    'Event 2 is invalid: “disputeId” names a dispute that is not in the file',
    withEvent({ disputeId: 'x' }),
  ],
])('a bad file is refused with "%s"', async (cause, contents) => {
  expect(await messageFor(aFile(contents))).toContain(cause);
});

test('a file over 100 MB is refused without being read', async () => {
  const text = jest.fn();
  expect(await messageFor({ size: 100_000_001, text })).toContain('larger than 100 MB');
  expect(text).not.toHaveBeenCalled();
});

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
          /undefined|transfer\.|\{\{/,
        );
        expect(store.writes).toEqual([]);
      },
    ),
    { numRuns: 1500, examples: [['{"format":"noise-log-backup","version":{"toString":1}}', 'en']] },
  );
  expect(outcomes.size).toBe(2);
});
