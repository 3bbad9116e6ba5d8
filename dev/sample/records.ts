import type { Dispute } from '@/domain/dispute';
import { compareEvents, MEMO_LIMIT, NOISE_TYPES, type NoiseEvent } from '@/domain/event';
import { noonOf, shiftDate, toDateKey, toTimestamp, weekdayOf } from '@/domain/localTime';
import { toTenth } from '@/domain/loudness';
import type { Language } from '@/domain/settings';
import type { Step } from '@/domain/step';
import { v4 as uuid } from 'uuid';
import { SAMPLE_TEXT } from './memos';
import { seededRandom, type Random } from './random';

/** `typical` gives about a third of events a short memo; `full` gives each 500 characters. */
export const MEMO_MIXES = ['none', 'typical', 'full'] as const;

export interface SampleOptions {
  count: number;
  seed?: number;
  language?: Language;
  memos?: (typeof MEMO_MIXES)[number];
  now?: number;
}

export interface SampleRecords {
  dispute: Dispute;
  /** In order. */
  events: NoiseEvent[];
  steps: Step[];
}

const HOUR_MS = 3_600_000;
const HOUR_WEIGHTS = [9, 5, 2, 1, 0, 1, 3, 5, 2, 1, 1, 1, 1, 1, 1, 1, 2, 2, 3, 6, 9, 14, 26, 22];
const TYPE_WEIGHTS = [40, 22, 14, 5, 6, 7, 3, 3];

const idFrom = (random: Random): string =>
  uuid({ random: Uint8Array.from({ length: 16 }, () => random.below(256)) });

/** Noise comes in bouts: a few events minutes apart, mostly late, with quiet days between. */
function startTimes(random: Random, count: number, dates: string[], now: number): number[] {
  const dateWeights = dates.map((date, index) => {
    const quiet = random.chance(0.2) && index < dates.length - 2;
    return quiet ? 0 : (weekdayOf(date) < 5 ? 2 : 1) * (1 + random.below(3));
  });
  const times: number[] = [];
  while (times.length < count) {
    const noon = noonOf(dates[random.weighted(dateWeights)]).getTime();
    let time = noon + (random.weighted(HOUR_WEIGHTS) - 12) * HOUR_MS + random.below(HOUR_MS);
    for (let left = 1 + random.below(4); left > 0 && times.length < count; left--) {
      if (time < now - HOUR_MS) times.push(time);
      time += 310_000 + random.below(400_000);
    }
  }
  return times;
}

/** Months of a believable dispute. The same options give the same records. */
export function sampleRecords(options: SampleOptions): SampleRecords {
  const { count, seed = 1, language = 'en', memos = 'typical', now = Date.now() } = options;
  const random = seededRandom(seed);
  const text = SAMPLE_TEXT[language];
  const span = Math.round(Math.min(1460, Math.max(100, count / 40)));
  const dates = Array.from({ length: span }, (_, day) => shiftDate(toDateKey(now), day + 1 - span));
  const stamped = (time: Date | number): Pick<Dispute, 'id' | 'createdAt' | 'updatedAt'> => {
    const at = toTimestamp(time);
    return { id: idFrom(random), createdAt: at, updatedAt: at };
  };

  const dispute: Dispute = {
    ...stamped(noonOf(dates[0])),
    name: text.name,
    sourceDescription: text.source,
    startDate: dates[0],
    status: 'active',
  };

  const eventAt = (time: number): NoiseEvent => {
    const source = (['measured', 'manual', 'no_mic'] as const)[random.weighted([90, 8, 2])];
    const type = NOISE_TYPES[random.weighted(TYPE_WEIGHTS)];
    const phrase = text.memos[type][random.below(text.memos[type].length)];
    const durationSec = 3 + random.below(type === 'impact' || random.chance(0.5) ? 40 : 280);
    const peakDb = toTenth(46 + (random.below(140) + random.below(140)) / 10);
    const edited = random.chance(0.03);
    const startedAt = toTimestamp(time);
    const memo = {
      none: null,
      typical: random.chance(0.35) ? phrase : null,
      full: `${''.padEnd(MEMO_LIMIT - 1, `${phrase} `)}.`,
    }[memos];
    return {
      ...stamped(time + (source === 'manual' ? 1800 : durationSec) * 1000),
      disputeId: dispute.id,
      startedAt,
      durationSec,
      peakDb: source === 'measured' ? peakDb : null,
      avgDb: source === 'measured' ? toTenth(peakDb - 5 - random.below(80) / 10) : null,
      type: random.chance(0.86) ? type : null,
      memo,
      ...(new Date(time).getHours() < 6 && random.chance(0.4) && { wokeMe: true }),
      source,
      edited,
      ...(edited && { original: { startedAt, durationSec: durationSec + 1 + random.below(15) } }),
    };
  };

  const steps = text.steps.map(([kind, note], index): Step => {
    const date = dates[span - [60, 24, 5][index]];
    return { ...stamped(noonOf(date)), disputeId: dispute.id, date, kind, note };
  });
  const events = startTimes(random, count, dates, now)
    .sort((a, b) => a - b)
    .map(eventAt);
  return { dispute, events: events.sort(compareEvents), steps };
}
