import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSettingsQuery } from '@/hooks/queries/useSettings';
import { usePreferences } from '@/hooks/usePreferences';
import { LanguageContext } from '@/hooks/useWording';
import { useServices } from '@/services/services';
import { ThemeContext } from '@/theme/theme';

/** The theme, the language and the touch surface that every screen stands in. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { meter, systemTheme } = useServices();
  const { noteTouch } = meter;
  const { language, theme } = usePreferences();
  const appearance = useSettingsQuery().data?.appearance;
  useEffect(() => {
    if (appearance) systemTheme.apply(appearance, theme.colors.page);
  }, [systemTheme, appearance, theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      <GestureHandlerRootView onTouchStart={noteTouch} onTouchEnd={noteTouch}>
        <LanguageContext value={language}>{children}</LanguageContext>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
