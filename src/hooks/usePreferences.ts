import { useLocales } from 'expo-localization';
import { useColorScheme } from 'react-native';
import { LANGUAGES, type Language } from '@/domain/settings';
import { themes, type Theme } from '@/theme/theme';
import { useSettings } from './queries/useSettings';

/** The chosen language and theme. Both default to the phone's. */
export function usePreferences(): { language: Language; theme: Theme } {
  const { language, appearance } = useSettings();
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [phoneLanguage = 'en'] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  return {
    language: language === 'system' ? phoneLanguage : language,
    theme: themes[appearance === 'system' ? phoneScheme : appearance],
  };
}
