import { wordingFor } from '@/i18n/wording';
import type { Report } from './model';

/** Made of our own words and the period, never of anything the person typed. */
export function fileStem({ language, layout, period }: Report): string {
  return `${wordingFor(language).t(`document.fileName.${layout}`)}_${period.from}_${period.to}`;
}
