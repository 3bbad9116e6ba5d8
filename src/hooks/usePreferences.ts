import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { LANGUAGES } from '@/domain/settings';
import { i18n } from '@/i18n/i18n';
import { themes, type Theme } from '@/theme/theme';
import { useSettings } from './queries/useSettings';

/** Puts the chosen language into effect and gives the chosen theme. Both default to the phone's. */
export function usePreferences(): Theme {
  const { language, appearance } = useSettings();
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [phoneLanguage = 'en'] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  const chosen = language === 'system' ? phoneLanguage : language;

  useLayoutEffect(() => void i18n.changeLanguage(chosen), [chosen]);
  return themes[appearance === 'system' ? phoneScheme : appearance];
}
