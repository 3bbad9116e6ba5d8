import { useTranslation } from 'react-i18next';
import { wordingFor, type Wording } from '@/i18n/wording';

/** `t`, with dates and figures, in the app's language. */
export function useWording(): Wording {
  return wordingFor(useTranslation().i18n.language === 'ko' ? 'ko' : 'en');
}
