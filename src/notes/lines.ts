import type { Passage } from './note';

export const MAX_LINES = 5000;
export const MAX_MEGABYTES = 1;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

export type PasteRefusal = 'empty' | 'tooManyLines' | 'tooLarge';

export const linesOf = (text: string): string[] => text.split(/\r{0,2}\n|[\r\v\f\x85\u2028\u2029]/);

export function refusalOf(text: string): PasteRefusal | undefined {
  // No text has fewer bytes than characters, so a huge one is refused without being encoded.
  if (text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES)
    return 'tooLarge';
  if (text.trim() === '') return 'empty';
  return linesOf(text.trimEnd()).length > MAX_LINES ? 'tooManyLines' : undefined;
}

/** The pasted text with one passage written anew. */
export function withPassage(pasted: string, { line, lastLine, text }: Passage): string {
  const lines = linesOf(pasted);
  lines.splice(line - 1, lastLine - line + 1, text);
  return lines.join('\n');
}
