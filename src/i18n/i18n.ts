import { createInstance } from 'i18next';
import type { Translation } from './catalogue';
import * as en from './en';
import * as ko from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGUES = { en: { ...en }, ko: { ...ko } satisfies Translation<typeof en> };

export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: CATALOGUES.en },
    ko: { translation: CATALOGUES.ko },
  },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // Screens show text as text, and the report escapes its own HTML.
  interpolation: { escapeValue: false },
});

// Both languages group digits alike. i18next's own formatter builds a new one for each count.
let numbers: Intl.NumberFormat | undefined;
export const formatNumber = (value: number): string =>
  (numbers ??= new Intl.NumberFormat('en')).format(value);
i18n.services.formatter?.add('number', formatNumber);
