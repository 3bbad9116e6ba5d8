import { createInstance } from 'i18next';
import type { Translation } from './catalogue';
import * as en from './en';
import * as ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: { ...en } },
    ko: { translation: { ...ko } satisfies Translation<typeof en> },
  },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // Screens show text as text, and the report escapes its own HTML.
  interpolation: { escapeValue: false },
});

// Both languages group digits alike. i18next's own formatter builds a new one for each count.
const numbers = new Intl.NumberFormat('en');
export const formatNumber = (value: number): string => numbers.format(value);
i18n.services.formatter?.add('number', formatNumber);
