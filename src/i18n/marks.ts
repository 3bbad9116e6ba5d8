import type { NoiseEvent } from '@/domain/event';
import { signed, type Wording } from './wording';

export type MarkKind = 'manual' | 'edited' | 'noMic' | 'offset';

/** How an event differs from a plain, untouched measurement. */
export interface Mark {
  kind: MarkKind;
  label: string;
  detail: string | null;
}

export function markKindsOf(event: NoiseEvent): MarkKind[] {
  const kinds: MarkKind[] = [];
  if (event.source === 'manual') kinds.push('manual');
  if (event.source === 'no_mic') kinds.push('noMic');
  if (event.edited) kinds.push('edited');
  if (event.dbOffset) kinds.push('offset');
  return kinds;
}

function detailOf(kind: MarkKind, event: NoiseEvent, words: Wording): string | null {
  if (kind === 'manual') {
    return words.t('terms.mark.entered', { at: words.dateTime(event.createdAt) });
  }
  if (kind === 'edited' && event.original) {
    return words.t('terms.mark.first', {
      at: words.dateTime(event.original.startedAt),
      duration: words.duration(event.original.durationSec),
    });
  }
  return kind === 'offset' && event.dbOffset ? `${signed(event.dbOffset)} dB` : null;
}

/** The marks that event detail, the PDF and the CSV all show. */
export function marksOf(event: NoiseEvent, words: Wording): Mark[] {
  return markKindsOf(event).map((kind) => ({
    kind,
    label: words.t(`terms.mark.${kind}`),
    detail: detailOf(kind, event, words),
  }));
}
