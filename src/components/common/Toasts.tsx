import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, typeScale } from '@/theme/tokens';

/** Toasts stand below the header, clear of Back, and let every tap through. */
export function Toasts(): ReactNode {
  const top = useSafeAreaInsets().top + size.header + space.xs;
  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <FlashMessage
        position={{ top, left: space.lg, right: space.lg }}
        // A fade that is cut short would also take the next toast away.
        animated={false}
        hideOnPress={false}
        style={[styles.toast, styles.passThrough]}
        titleStyle={typeScale.label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'none' },
  toast: { borderRadius: radius.field },
});
