import type { Dispute } from '@/domain/dispute';
import { compareEvents, MEMO_LIMIT, type EventSource, type NoiseEvent } from '@/domain/event';
import { noonOf, shiftDate, toDateKey, toTimestamp } from '@/domain/localTime';
import { toTenth } from '@/domain/loudness';
import type { Language } from '@/domain/settings';
import type { Step } from '@/domain/step';
import { v4 as uuid } from 'uuid';
import { sampleEpisodes, type SampleEpisode, type SampleNoise, type Way } from './episodes';
import { SAMPLE_TEXT } from './memos';
import { seededRandom, type Random } from './random';

/** `typical` gives most episodes a short memo or two; `full` gives each event 500 characters. */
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

const SOURCES: Record<Way, EventSource> = {
  bedside: 'measured',
  measured: 'measured',
  noMic: 'no_mic',
  tapped: 'manual',
  typed: 'manual',
};

const idFrom = (random: Random): string =>
  uuid({ random: Uint8Array.from({ length: 16 }, () => random.below(256)) });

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

  const eventOf = (episode: SampleEpisode, noise: SampleNoise): NoiseEvent => {
    const { type, room, isDescribed, levelDb } = episode;
    const { time, durationSec, way } = noise;
    const source = SOURCES[way];
    const isFirst = noise === episode.noises[0];
    const phrase = text.memos[type][random.below(text.memos[type].length)];
    const peakDb = toTenth(levelDb + (random.below(80) - random.below(80)) / 10);
    const avgDb = toTenth(peakDb - (way === 'bedside' ? 3 : 6) - random.below(60) / 10);
    const edited = way === 'measured' && random.chance(0.02);
    const startedAt = toTimestamp(time);
    const memo = {
      none: null,
      typical: random.chance(isFirst ? 0.8 : 0.1) && isDescribed ? phrase : null,
      full: `${''.padEnd(MEMO_LIMIT - 1, `${phrase} `)}.`,
    }[memos];
    return {
      ...stamped(time + (durationSec + (way === 'typed' ? 1800 : 0)) * 1000),
      disputeId: dispute.id,
      startedAt,
      durationSec,
      ...(source === 'measured' ? { peakDb, avgDb } : { peakDb: null, avgDb: null }),
      ...(isDescribed ? { type, room } : { type: null }),
      memo,
      ...(isDescribed && isFirst && way === 'bedside' && random.chance(0.6) && { wokeMe: true }),
      source,
      ...(way === 'tapped' && { entry: 'tapped' }),
      edited,
      ...(edited && { original: { startedAt, durationSec: durationSec + 1 + random.below(15) } }),
    };
  };

  const steps = text.steps.map(([kind, note], index): Step => {
    const date = dates[span - [60, 24, 5][index]];
    return { ...stamped(noonOf(date)), disputeId: dispute.id, date, kind, note };
  });
  const events = sampleEpisodes(random, count, dates, now).flatMap((episode) =>
    episode.noises.map((noise) => eventOf(episode, noise)),
  );
  return { dispute, events: events.sort(compareEvents), steps };
}
