import fc from 'fast-check';
import { compareEvents, NOISE_TYPES } from '@/domain/event';
import { cleanText } from '@/domain/text';
import { anEvent } from './builders';

/** With and without daylight saving, on both sides of the date line. Santiago's comes at midnight. */
export const ZONES = [
  'Asia/Seoul',
  'America/Los_Angeles',
  'Europe/Berlin',
  'America/Santiago',
  'Pacific/Kiritimati',
];

const FIRST_DAY = Date.UTC(2026, 2, 1);
const DAYS = 45;

export const anyDate = fc
  .nat(DAYS)
  .map((day) => new Date(FIRST_DAY + day * 86_400_000).toISOString().slice(0, 10));

const anyClock = fc.oneof(
  fc.noBias(fc.nat(86_399_999)).map((ms) => new Date(ms).toISOString().slice(11, 23)),
  fc.constantFrom('00:00:00.000', '23:59:59.999', '22:00:00', '05:59:59', '06:00:00'),
);

export const anyTimestamp = fc
  .tuple(anyDate, anyClock, fc.constantFrom('+09:00', '+09:00', '-08:00', '+05:45', 'Z'))
  .map(([date, clock, offset]) => `${date}T${clock}${offset}`);

export const anyText = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...'쿵 \n",=<&\\\ufffd'),
    ),
    maxLength: 30,
  })
  .map((text) => cleanText(text) || null);

const anyLevel = fc.nat(1200).map((tenths) => tenths / 10);

export const anyEvent = fc
  .tuple(
    fc.record({
      startedAt: anyTimestamp,
      updatedAt: anyTimestamp,
      durationSec: fc.integer({ min: 1, max: 300 }),
      type: fc.constantFrom(null, ...NOISE_TYPES),
      memo: anyText,
    }),
    fc.oneof(
      fc.record({
        peakDb: anyLevel,
        avgDb: fc.constant(0),
        dbOffset: fc.integer({ min: -20, max: 20 }),
      }),
      fc.record({ source: fc.constantFrom('manual', 'no_mic') }),
    ),
    fc.constantFrom(
      {},
      { wokeMe: true },
      { edited: true, original: { startedAt: '2026-03-01T01:02:03+09:00', durationSec: 7 } },
    ),
  )
  .map((parts) => anEvent(Object.assign({}, ...parts)));

export const anyLog = fc
  .array(anyEvent, { maxLength: 40, size: 'max' })
  .map((events) => events.sort(compareEvents));
