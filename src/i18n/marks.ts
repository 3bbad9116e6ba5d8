import type { NoiseEvent } from '@/domain/event';
import { signed, type Wording } from './wording';

export const MARK_KINDS = ['tapped', 'manual', 'pasted', 'noMic', 'edited', 'offset'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

/** How an event differs from a plain, untouched measurement. */
export interface Mark {
  kind: MarkKind;
  label: string;
  detail?: string;
}

/** The marks that the screens, the PDF and the CSV all show. */
export function marksOf(event: NoiseEvent, { t, terms, dateTime, length }: Wording): Mark[] {
  const { source, entry, original, dbOffset } = event;
  const marks: Mark[] = [];
  const add = (kind: MarkKind, detail?: string): void => {
    marks.push({ kind, label: terms.mark[kind], detail });
  };

  if (source === 'manual' && entry === 'tapped') add('tapped');
  else if (source === 'manual')
    add(entry ?? 'manual', t('terms.mark.entered', { at: dateTime(event.createdAt) }));
  if (source === 'no_mic') add('noMic');
  if (event.edited) {
    const first = original && {
      at: dateTime(original.startedAt),
      duration: length({ source, ...original }),
    };
    add('edited', first && t('terms.mark.first', first));
  }
  if (dbOffset) add('offset', `${signed(dbOffset)} dB`);
  return marks;
}

export const markText = ({ label, detail }: Mark): string =>
  detail ? `${label}${label.includes(':') ? ',' : ':'} ${detail}` : label;
