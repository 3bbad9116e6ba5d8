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

/** The peak and the energy average of a measurement; null when no sample is usable. */
export function loudnessOf(levelsDbfs: readonly number[], dbOffset: number): Loudness | null {
  const levels = levelsDbfs.filter(Number.isFinite).map((level) => approxDb(level, dbOffset));
  if (levels.length === 0) return null;
  const energy = levels.reduce((sum, db) => sum + 10 ** (db / 10), 0);
  return {
    peakDb: toTenth(Math.max(...levels)),
    avgDb: toTenth(Math.min(Math.max(...levels), 10 * Math.log10(energy / levels.length))),
  };
}

/** The offset that makes a reading taken with no offset match a reference meter. */
export const offsetToMatch = (referenceDb: number, readingDb: number): number =>
  toTenth(clamp(referenceDb - readingDb, -MAX_DB_OFFSET, MAX_DB_OFFSET));
