import { z } from 'zod';

/** Text as it is stored: trimmed, composed (NFC), with plain line feeds. */
export function cleanText(text: string): string {
  return text.trim().normalize('NFC').replace(/\r\n?/g, '\n');
}

/** The length that limits apply to: code points of the cleaned text. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}

export function limitedText(max: number): z.ZodString {
  return (
    z
      .string()
      .overwrite(cleanText)
      // A code point is one or two UTF-16 units, so only lengths in between need counting.
      .refine((text) => text.length <= max || (text.length <= 2 * max && textLength(text) <= max), {
        error: 'tooLong',
        params: { max },
      })
  );
}

/** Blank or missing text becomes null. */
export function optionalText(max: number): z.ZodType<string | null, string | null | undefined> {
  return limitedText(max)
    .nullable()
    .overwrite((text) => text || null)
    .default(null);
}

const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits from zero to nine in a row. */
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let below = 0;
  while (DIGIT.test(String.fromCodePoint(code - below - 1))) below++;
  return String(below % 10);
}

/** Writes the digits of any script, such as "３", "۵" and "३", as 0 to 9. */
export const withPlainDigits = (text: string): string =>
  text.replace(/(?![0-9])\p{Nd}/gu, valueOfDigit);

/** Reads "−3", "+ 3", "۵", "2,5" or "1,200" as people mean them. NaN for anything else. */
export function readTypedNumber(text: string): number {
  const plain = withPlainDigits(text.normalize('NFKC'))
    .trim()
    .replace(/^[−‐-―]/, '-')
    .replace(/^([+-])\s+/, '$1')
    // Commas group thousands only after one to three digits that do not begin with a zero.
    .replace(/^[+-]?[1-9]\d{0,2}([,٬]\d{3})+(?=[.٫]|$)/, (grouped) => grouped.replace(/[,٬]/g, ''))
    .replace(/[,٫]/, '.');
  // Adding zero turns "-0" into 0.
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) + 0 : NaN;
}

export const typedNumber = z
  .string()
  .transform(readTypedNumber)
  .pipe(z.number({ error: 'notNumber' }));
