import type { NoiseEvent } from '@/domain/event';
import { approx, type Wording } from '@/i18n/wording';

/** An event's levels, or why it has none. */
export function readingText(event: NoiseEvent, { t, terms }: Wording): string {
  const { peakDb, avgDb, source, entry } = event;
  if (source === 'manual') return terms.mark[entry ?? 'manual'];
  if (source === 'no_mic') return t('timeline.noMic');
  return t('timeline.levels', { peak: approx(peakDb), avg: approx(avgDb) });
}
