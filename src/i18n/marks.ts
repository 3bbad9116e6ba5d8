import type { NoiseEvent } from '@/domain/event';
import { signed, type Wording } from './wording';

const MARK_KINDS = ['tapped', 'manual', 'pasted', 'noMic', 'edited', 'offset'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** How an event differs from a plain, untouched measurement. */
export interface Mark {
  kind: MarkKind;
  label: string;
  detail?: string;
}

export function markKindsOf({ source, entry, edited, dbOffset }: NoiseEvent): MarkKind[] {
  const kinds: MarkKind[] = [];
  if (source === 'manual') kinds.push(entry ?? 'manual');
  if (source === 'no_mic') kinds.push('noMic');
  if (edited) kinds.push('edited');
  if (dbOffset) kinds.push('offset');
  return kinds;
}

/** The kinds that any of the events has, in the legend's order. */
export function markKindsIn(events: readonly NoiseEvent[]): MarkKind[] {
  const used = new Set(events.flatMap(markKindsOf));
  return MARK_KINDS.filter((kind) => used.has(kind));
}

function detailOf(kind: MarkKind, event: NoiseEvent, words: Wording): string | undefined {
  const { t, dateTime, length } = words;
  const { source, createdAt, original, dbOffset } = event;
  if (kind === 'manual' || kind === 'pasted') {
    return t('terms.mark.entered', { at: dateTime(createdAt) });
  }
  if (kind === 'edited' && original) {
    const duration = length({ source, ...original });
    return t('terms.mark.first', { at: dateTime(original.startedAt), duration });
  }
  return kind === 'offset' && dbOffset ? `${signed(dbOffset)} dB` : undefined;
}

/** The marks that the screens, the PDF and the CSV all show. */
export const marksOf = (event: NoiseEvent, words: Wording): Mark[] =>
  markKindsOf(event).map((kind) => ({
    kind,
    label: words.terms.mark[kind],
    detail: detailOf(kind, event, words),
  }));

export const markText = ({ label, detail }: Mark): string =>
  detail ? `${label}${label.includes(':') ? ',' : ':'} ${detail}` : label;
