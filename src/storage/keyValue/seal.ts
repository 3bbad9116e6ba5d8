import { checksum } from '@/lib/checksum';

const SEAL = /^\{"seal":"(\d+)-(\w+)",/;

export interface StoredValue {
  text: string;
  /** Version 1 wrote no seal. */
  seal: 'intact' | 'broken' | 'none';
  /** Higher for a later write. Zero unless the seal is intact. */
  revision: number;
}

/** Puts a revision and a checksum first in a JSON object, which stays JSON. */
export function withSeal(json: string, revision: number): string {
  const rest = json.slice(1);
  return `{"seal":"${revision}-${checksum(revision + rest)}",${rest}`;
}

export function checkSeal(text: string): StoredValue {
  const match = SEAL.exec(text);
  if (!match) return { text, seal: 'none', revision: 0 };
  const [head, revision, sum] = match;
  return checksum(revision + text.slice(head.length)) === sum
    ? { text, seal: 'intact', revision: Number(revision) }
    : { text, seal: 'broken', revision: 0 };
}
