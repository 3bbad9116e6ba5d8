import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePreferences } from '@/hooks/usePreferences';
import { LanguageContext } from '@/hooks/useWording';
import { useServices } from '@/services/services';
import { ThemeContext } from '@/theme/theme';

/** The theme, the language and the touch surface that every screen stands in. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { noteTouch } = useServices().meter;
  const { language, theme } = usePreferences();
  return (
    <ThemeContext value={theme}>
      <StatusBar style="light" />
      <GestureHandlerRootView onTouchStart={noteTouch} onTouchEnd={noteTouch}>
        <LanguageContext value={language}>{children}</LanguageContext>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
