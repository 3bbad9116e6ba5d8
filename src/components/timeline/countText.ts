import type { Wording } from '@/i18n/wording';

/** "20 events", or "1 of 20 events" where not all of them are shown. */
export const countText = (shown: number, count: number, { t }: Wording): string =>
  shown === count ? t('terms.events', { count }) : t('timeline.someOf', { shown, count });
