import { z } from 'zod';

export const MAX_DB = 120;
export const MAX_DB_OFFSET = 20;

export const dbSchema = z.number().min(0, 'levelRange').max(MAX_DB, 'levelRange');
export const dbOffsetSchema = z
  .number()
  .min(-MAX_DB_OFFSET, 'offsetRange')
  .max(MAX_DB_OFFSET, 'offsetRange');

export interface Loudness {
  peakDb: number;
  avgDb: number;
}

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export const toTenth = (db: number): number => Math.round(db * 10) / 10 + 0;

export const approxDb = (levelDbfs: number, dbOffset: number): number =>
  clamp(levelDbfs + 100 + dbOffset, 0, MAX_DB);

/** All that the peak and the average need, so that no sample has to be kept. */
export interface LevelTotals {
  count: number;
  maxDb: number;
  energy: number;
}

export const NO_LEVELS: LevelTotals = { count: 0, maxDb: 0, energy: 0 };

export const withLevel = ({ count, maxDb, energy }: LevelTotals, db: number): LevelTotals => ({
  count: count + 1,
  maxDb: Math.max(maxDb, db),
  energy: energy + 10 ** (db / 10),
});

/** The peak and the energy average; null with no sample. */
export function loudnessOfTotals({ count, maxDb, energy }: LevelTotals): Loudness | null {
  if (count === 0) return null;
  const avgDb = Math.min(maxDb, 10 * Math.log10(energy / count));
  return { peakDb: toTenth(maxDb), avgDb: toTenth(avgDb) };
}

export function loudnessOf(levelsDbfs: readonly number[], dbOffset: number): Loudness | null {
  const levels = levelsDbfs.filter(Number.isFinite).map((level) => approxDb(level, dbOffset));
  return loudnessOfTotals(levels.reduce(withLevel, NO_LEVELS));
}

/** The offset that makes a reading taken with no offset match a reference meter. */
export const offsetToMatch = (referenceDb: number, readingDb: number): number =>
  toTenth(clamp(referenceDb - readingDb, -MAX_DB_OFFSET, MAX_DB_OFFSET));
