import type { NoiseEvent } from '@/domain/event';
import { approx, type Wording } from '@/i18n/wording';

/** An event's levels, or why it has none. */
export function readingText({ peakDb, avgDb, source }: NoiseEvent, { t }: Wording): string {
  if (source === 'measured')
    return t('timeline.levels', { peak: approx(peakDb), avg: approx(avgDb) });
  return t(source === 'manual' ? 'timeline.manual' : 'timeline.noMic');
}
