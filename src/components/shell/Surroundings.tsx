import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { usePreferences } from '@/hooks/usePreferences';
import { useServices } from '@/services/services';
import { ThemeContext } from '@/theme/theme';

/** The theme, the language and the touch surface that every screen stands in. */
export function Surroundings({ children }: { children: ReactNode }): ReactNode {
  const { noteTouch } = useServices().meter;
  return (
    <ThemeContext value={usePreferences()}>
      <StatusBar style="light" />
      <GestureHandlerRootView onTouchStart={noteTouch} onTouchEnd={noteTouch}>
        {children}
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
