/** A 100 Hz tone whose RMS is that level. */
export function tone(dbfs: number, ms: number, sampleRate = 48_000, dc = 0) {
  const amplitude = Math.SQRT2 * 10 ** (dbfs / 20);
  return Float32Array.from(
    { length: (sampleRate * ms) / 1000 },
    (_, index) => dc + amplitude * Math.sin((2 * Math.PI * 100 * index) / sampleRate),
  );
}

/** 16-bit mono at 48 kHz. */
export function wavOf(samples: Float32Array) {
  const data = Buffer.from(
    Int16Array.from(samples, (sample) => Math.round(sample * 32_767)).buffer,
  );
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const format = words(16, 0x1_0001, 48_000, 96_000, 0x10_0002);
  return Buffer.concat(
    ['RIFF', words(36 + data.length), 'WAVEfmt ', format, 'data', words(data.length), data].map(
      (part) => Buffer.from(part),
    ),
  );
}
