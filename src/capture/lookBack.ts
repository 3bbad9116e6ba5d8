import { BLOCK_MS } from '@/device/pcm/levels';
import { MAX_MEASURED_SEC } from '@/domain/event';
import { NO_LEVELS, withLevel, type LevelTotals } from '@/domain/loudness';

export const LOOK_BACK_SEC = 15;
const HELD_MS = 60_000;
const QUIET_PERCENTILE = 0.2;
const ABOVE_QUIET_DB = 6;
const BELOW_LOUDEST_DB = 15;
const PAUSE_MS = 3000;
const SECOND_MS = 1000;
export const LIMIT_MS = MAX_MEASURED_SEC * SECOND_MS;

/** The level of 100 ms of sound. Times are on the monotonic clock. */
export interface Block {
  startMs: number;
  db: number;
}

export interface Noise {
  startMs: number;
  /** Of its last loud block so far. */
  endMs: number;
  levels: LevelTotals;
  /** What counts as loud. Null when nothing stood out, so that there is nothing to follow. */
  loudDb: number | null;
}

/** Adds a block, and lets go of those over a minute old. */
export function withBlock(blocks: readonly Block[], block: Block): Block[] {
  const all = blocks.concat(block);
  return all.slice(all.findIndex(({ startMs }) => startMs > block.startMs - HELD_MS));
}

const totalsOf = (blocks: readonly Block[], start: LevelTotals = NO_LEVELS): LevelTotals =>
  blocks.reduce((totals, { db }) => withLevel(totals, db), start);

const loudestOf = (blocks: readonly Block[]): Block =>
  blocks.reduce((loudest, block) => (block.db >= loudest.db ? block : loudest));

function secondAroundLoudest(blocks: readonly Block[], tapMs: number): Noise {
  const centred = loudestOf(blocks).startMs - SECOND_MS / 2;
  const startMs = Math.max(blocks[0].startMs, Math.min(centred, tapMs - SECOND_MS));
  const endMs = startMs + SECOND_MS;
  const inside = blocks.filter((block) => block.startMs >= startMs && block.startMs < endMs);
  return { startMs, endMs, levels: totalsOf(inside), loudDb: null };
}

/** The noise that a tap means. Null when no level is held from after the last event's end. */
export function lookBack(blocks: readonly Block[], tapMs: number, lastEndMs: number): Noise | null {
  const recent = blocks.filter(({ startMs }) => startMs >= tapMs - LOOK_BACK_SEC * SECOND_MS);
  const unlogged = recent.filter(({ startMs }) => startMs >= lastEndMs);
  if (unlogged.length === 0) return null;

  const held = blocks.filter(({ startMs }) => startMs >= tapMs - HELD_MS);
  const ranked = Float64Array.from(held, ({ db }) => db).sort();
  const quietDb = ranked[Math.floor((ranked.length - 1) * QUIET_PERCENTILE)];
  const loudDb = Math.max(quietDb + ABOVE_QUIET_DB, loudestOf(recent).db - BELOW_LOUDEST_DB);
  const isLoud = ({ db }: Block): boolean => db >= loudDb;

  const first = unlogged.findIndex(isLoud);
  if (first < 0) return secondAroundLoudest(unlogged, tapMs);
  const last = unlogged.findLastIndex(isLoud);
  return {
    startMs: unlogged[first].startMs,
    endMs: unlogged[last].startMs + BLOCK_MS,
    levels: totalsOf(unlogged.slice(first, last + 1)),
    loudDb,
  };
}

/** Stretches a noise up to the newest block, if that is loud and still belongs to it. */
export function follow(noise: Noise, blocks: readonly Block[]): Noise {
  const { loudDb } = noise;
  const newest = blocks[blocks.length - 1];
  if (loudDb === null || newest.db < loudDb || isOver(noise, newest.startMs)) return noise;
  // By place and not by time, since buffers held up by a busy thread arrive at one moment.
  const since = blocks.findLastIndex((block) => block !== newest && block.db >= loudDb) + 1;
  return {
    ...noise,
    endMs: newest.startMs + BLOCK_MS,
    levels: totalsOf(blocks.slice(since), noise.levels),
  };
}

export const isOver = ({ startMs, endMs, loudDb }: Noise, atMs: number): boolean =>
  loudDb === null || atMs - endMs >= PAUSE_MS || atMs - startMs >= LIMIT_MS;
