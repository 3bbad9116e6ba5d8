const encoder = new TextEncoder();

/**
 * A 32-bit check against accidental change. It takes four bytes at a step through xorshift, since
 * a CRC's byte-wise loop would cost more than the rest of a save where there is no JIT.
 */
export function checksum(text: string): string {
  // The padding brings the last bytes into a whole word.
  const { buffer, byteOffset, length } = encoder.encode(`${text}   `);
  const words = new Int32Array(buffer, byteOffset, length >> 2);
  let sum = length;
  for (let index = 0, end = words.length; index < end; index++) {
    sum ^= sum << 13;
    sum ^= sum >>> 17;
    sum ^= (sum << 5) ^ words[index];
  }
  return (sum >>> 0).toString(36);
}
