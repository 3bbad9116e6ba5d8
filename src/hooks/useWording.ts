import { createContext, use } from 'react';
import type { Language } from '@/domain/settings';
import { wordingFor, type Wording } from '@/i18n/wording';

export const LanguageContext = createContext<Language>('en');

/** `t`, with dates and figures, in the app's language. */
export const useWording = (): Wording => wordingFor(use(LanguageContext));
