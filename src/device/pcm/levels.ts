/** Interleaved samples from −1 to 1. */
export interface PcmBuffer {
  samples: Float32Array;
  sampleRate: number;
  channels: number;
}

export const BLOCK_MS = 100;
const FLOOR_DBFS = -160;
/** A block with less real sound than this share says too little about its level. */
const MIN_FILL = 0.2;

/**
 * Cuts a stream into 100 ms blocks and gives each one's unweighted RMS in dBFS, with DC removed.
 * A block of digital silence gives null.
 */
export function createLevelReader(
  onBlock: (levelDbfs: number | null) => void,
): (buffer: PcmBuffer) => void {
  let filled = 0;
  let count = 0;
  let sum = 0;
  let squares = 0;

  function add(samples: Float32Array, from: number, to: number): void {
    let partSum = 0;
    let partSquares = 0;
    for (let index = from; index < to; index++) {
      const sample = samples[index];
      partSum += sample;
      partSquares += sample * sample;
    }
    sum += partSum;
    squares += partSquares;
    count += Math.max(0, to - from);
  }

  function closeBlock(): void {
    const power = squares / count - (sum / count) ** 2;
    // A value stuck at the DC offset leaves only rounding error, which is no sound either.
    const isSound = count >= filled * MIN_FILL && power > (squares / count) * 1e-10;
    filled = count = sum = squares = 0;
    onBlock(isSound ? Math.min(0, Math.max(FLOOR_DBFS, 10 * Math.log10(power))) : null);
  }

  return ({ samples, sampleRate, channels }) => {
    // Zeros at either end are padding. Beside a DC offset they would read as a loud step.
    let soundStart = 0;
    let soundEnd = samples.length;
    while (soundStart < soundEnd && samples[soundStart] === 0) soundStart++;
    while (soundEnd > soundStart && samples[soundEnd - 1] === 0) soundEnd--;

    const blockSize = Math.round((sampleRate * BLOCK_MS) / 1000) * channels;
    for (let start = 0; start < samples.length;) {
      const end = Math.min(samples.length, start + Math.max(1, blockSize - filled));
      add(samples, Math.max(start, soundStart), Math.min(end, soundEnd));
      filled += end - start;
      start = end;
      if (filled >= blockSize) closeBlock();
    }
  };
}
