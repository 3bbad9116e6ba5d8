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
      // UTF-16 length is never below the code point count, and is free to read.
      .refine((text) => text.length <= max || textLength(text) <= max, {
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

/** Reads "−3", "+ 3", "３", "2,5" or "1,200" as people mean them. NaN for anything else. */
export function readTypedNumber(text: string): number {
  const plain = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−‐-―]/, '-')
    .replace(/^([+-])\s+/, '$1')
    .replace(/,(?=\d{3}(\D|$))/g, '')
    .replace(',', '.');
  // Adding zero turns "-0" into 0.
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) + 0 : NaN;
}

export const typedNumber = z
  .string()
  .transform(readTypedNumber)
  .pipe(z.number({ error: 'notNumber' }));
