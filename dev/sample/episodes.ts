import { NOISE_TYPES, ONCE_SEC, ROOMS, type NoiseEvent, type NoiseType } from '@/domain/event';
import { noonOf, weekdayOf, type DateKey } from '@/domain/localTime';
import type { Random } from './random';

/** How the person logged a noise. */
const WAYS = ['bedside', 'measured', 'noMic', 'tapped', 'typed'] as const;
export type Way = (typeof WAYS)[number];

export interface SampleNoise {
  time: number;
  durationSec: number;
  way: Way;
}

export interface SampleEpisode extends Pick<NoiseEvent, 'room'> {
  noises: SampleNoise[];
  type: NoiseType;
  /** False if the person has not added its details. */
  isDescribed: boolean;
  /** The level that its peaks lie around. */
  levelDb: number;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
/** With a free slot between them, two episodes stay apart. */
const SLOT_MS = 15 * MINUTE_MS;
/** A very large sample has too few free slots, and its episodes then run together. */
const MAX_TRIES = 8;

const HOUR_WEIGHTS = [9, 5, 3, 1, 0, 1, 3, 4, 2, 1, 1, 1, 1, 1, 1, 1, 2, 2, 3, 5, 8, 12, 30, 26];
const TYPE_WEIGHTS = [44, 22, 14, 4, 5, 6, 2, 3];
const THUD_WEIGHTS = TYPE_WEIGHTS.slice(0, 3);
const ROOM_WEIGHTS = [4, 12, 3, 1, 1];
/** For episodes of 1 to 16 events. */
const SIZE_WEIGHTS = [14, 4, 14, 14, 12, 10, 8, 6, 5, 4, 3, 3, 2, 2, 1, 1];

const midnightOf = (date: DateKey): number => noonOf(date).getTime() - 12 * HOUR_MS;
const isBedtime = (time: number): boolean => (new Date(time).getHours() + 1) % 24 < 7;

function noisesFrom(random: Random, start: number, count: number): SampleNoise[] {
  const weights = count === 1 ? [0, 3, 0, 3, 4] : isBedtime(start) ? [1] : [0, 78, 2, 20];
  let next = start;
  return Array.from({ length: count }, () => {
    const way = WAYS[random.weighted(weights)];
    const time = way === 'typed' ? next - (next % (5 * MINUTE_MS)) : next;
    const noise = { time, durationSec: durationOf(random, way), way };
    next += (noise.durationSec + 30) * 1000 + random.below(5 * MINUTE_MS);
    return noise;
  });
}

function durationOf(random: Random, way: Way): number {
  if (way === 'tapped') return ONCE_SEC;
  if (way === 'typed') return [5, 10, 10, 30][random.below(4)] * 60;
  if (way === 'bedside') return 1 + random.below(random.chance(0.8) ? 6 : 25);
  return 6 + random.below(random.chance(0.75) ? 50 : 200);
}

function episodeOf(random: Random, noises: SampleNoise[]): SampleEpisode {
  return {
    noises,
    type: NOISE_TYPES[random.weighted(noises[0].way === 'bedside' ? THUD_WEIGHTS : TYPE_WEIGHTS)],
    room: isBedtime(noises[0].time) ? 'bedroom' : ROOMS[random.weighted(ROOM_WEIGHTS)],
    isDescribed: random.chance(0.9),
    levelDb: 52 + random.below(12),
  };
}

function slotsOf(noises: SampleNoise[]): number[] {
  const last = noises[noises.length - 1];
  const first = Math.floor(noises[0].time / SLOT_MS);
  const length = Math.floor((last.time + last.durationSec * 1000) / SLOT_MS) - first + 1;
  return Array.from({ length }, (_, index) => first + index);
}

/** Episodes with `count` noises in all: mostly late, with quiet days between. */
export function sampleEpisodes(
  random: Random,
  count: number,
  dates: DateKey[],
  now: number,
): SampleEpisode[] {
  // A date is in this list once for each share that it has of the noise.
  const midnights = dates.flatMap((date) => {
    const shares = random.chance(0.15) ? 0 : (weekdayOf(date) < 5 ? 2 : 1) * (2 + random.below(2));
    return Array<number>(shares).fill(midnightOf(date));
  });
  const episodes: SampleEpisode[] = [];
  const taken = new Set<number>();
  let left = count;

  const add = (start: number, size: number, mayOverlap: boolean): SampleEpisode | undefined => {
    const noises = noisesFrom(random, start, Math.min(size, left));
    const slots = slotsOf(noises);
    const isCrowded = slots.some((slot) => [-1, 0, 1].some((step) => taken.has(slot + step)));
    const isTooRecent = slots[slots.length - 1] * SLOT_MS > now - HOUR_MS;
    if (isTooRecent || (isCrowded && !mayOverlap)) return undefined;
    for (const slot of slots) taken.add(slot);
    left -= noises.length;
    episodes.push(episodeOf(random, noises));
    return episodes.at(-1);
  };

  // Last night's runs past midnight, and still waits for its details.
  const lastNight =
    left > 0 && add(midnightOf(dates[dates.length - 1]) - 20 * MINUTE_MS, 12, false);
  if (lastNight) lastNight.isDescribed = false;

  for (let tries = 0; left > 0;) {
    const hour =
      midnights[random.below(midnights.length)] + random.weighted(HOUR_WEIGHTS) * HOUR_MS;
    const size = 1 + random.weighted(SIZE_WEIGHTS);
    tries = add(hour + random.below(HOUR_MS), size, tries >= MAX_TRIES) ? 0 : tries + 1;
  }
  return episodes;
}
