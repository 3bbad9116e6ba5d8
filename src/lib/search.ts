import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  hasBatchim,
  removeLastCharacter,
} from 'es-hangul';
import { MEMO_LIMIT } from '@/domain/event';

/** Anything but ASCII and Hangul. Most memos have none, and are searched as they are. */
const UNUSUAL = /[^\n -~ㄱ-ㅣ가-힣]+/g;
/** Accents, apostrophes, invisible marks, and the dots that a Cheonjiin keypad shows mid-vowel. */
const IGNORED = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[‘’‛ʼʻ′\u00ad\u200b-\u200f\u2060\u119e\u11a2]/g;
/** What may stand between two letters of a word that is found. */
const GAP = "[\\s'`]*";
const SYLLABLES_FOR_EACH_INITIAL = 588;

/** Takes away width and accents. Upper case makes one of "ß" and "ss", and of "ı" and "i". */
function createFolder(): (text: string) => string {
  const known = new Map<string, string>();
  const foldRun = (run: string): string => {
    const folded =
      known.get(run) ?? run.normalize('NFKD').replace(IGNORED, '').normalize('NFC').toUpperCase();
    known.set(run, folded);
    return folded;
  };
  return (text) => text.replace(UNUSUAL, foldRun);
}

const literal = (letter: string): string => letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');

/** A class of the letter itself, and each syllable that more keys would turn it into. */
function completionsOf(letter: string): string {
  const keys = disassemble(letter);
  const first = combineCharacter(keys[0], 'ㅏ').charCodeAt(0);
  const syllables = Array.from({ length: SYLLABLES_FOR_EACH_INITIAL }, (_, index) =>
    String.fromCharCode(first + index),
  );
  return `[${letter}${syllables.filter((other) => disassemble(other).startsWith(keys)).join('')}]`;
}

/** A Hangul letter may be unfinished, or hold the next one's first key: 바, 발 and 밠 lead to 발소. */
function unfinished(letter: string): string {
  const keys = disassemble(letter);
  if (!canBeChoseong(keys[0])) return literal(letter);
  if (!hasBatchim(letter)) return completionsOf(letter);
  const carried = removeLastCharacter(letter) + GAP + completionsOf(keys.slice(-1));
  return `(?:${completionsOf(letter)}|${carried})`;
}

/**
 * Tests whether a text has every word of a search. The search becomes patterns, and not the texts
 * an index, so the first key costs no more than the others.
 */
export function textMatcher(search: string): (text: string) => boolean {
  const fold = createFolder();
  const words = fold(search.normalize('NFC')).replace(/['`]/g, '').match(/\S+/g) ?? [];
  const patterns = words.map((word, place) => {
    // No text is longer, and a pattern has a size limit.
    const letters = Array.from(word).slice(0, MEMO_LIMIT + 1);
    const typing = place === words.length - 1 ? letters.length - 1 : -1;
    const parts = letters.map((letter, index) => (index === typing ? unfinished : literal)(letter));
    return new RegExp(parts.join(GAP), 'i');
  });
  return (text) => {
    const folded = fold(text);
    return patterns.every((pattern) => pattern.test(folded));
  };
}
