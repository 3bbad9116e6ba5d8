import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useSettingsQuery } from '@/hooks/queries/useSettings';
import { usePreferences } from '@/hooks/usePreferences';
import { LanguageContext } from '@/hooks/useWording';
import { useServices } from '@/services/services';
import { ThemeContext } from '@/theme/theme';

/** The theme and the language of every screen, and of the system's own views. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemTheme } = useServices();
  const { language, theme } = usePreferences();
  const appearance = useSettingsQuery().data?.appearance;
  useEffect(() => {
    if (appearance) systemTheme.apply(appearance, theme.colors.page);
  }, [systemTheme, appearance, theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      <LanguageContext value={language}>{children}</LanguageContext>
    </ThemeContext>
  );
}
