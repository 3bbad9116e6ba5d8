import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useServices } from '@/services/services';
import { TapShield } from '../ui/TapGuard';

/** Gestures, the keyboard and double taps. It also tells the meter of every touch. */
export function InputProvider({ children }: { children: ReactNode }): ReactNode {
  const { noteTouch } = useServices().meter;
  return (
    <GestureHandlerRootView onTouchStart={noteTouch} onTouchEnd={noteTouch} style={styles.root}>
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
