import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS, size } from '@/theme/tokens';

/** How far the second half of a double tap may land above or below the first. */
const REACH = size.touch / 2;

const useLastTap = create<{ y: number | null }>(() => ({ y: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** Makes a double tap act once, even where the first half puts something else under the finger. */
export function guardTap(
  onPress: (event: GestureResponderEvent) => void,
): (event: GestureResponderEvent) => void {
  return (event) => {
    // A keyboard or a screen reader gives no place.
    const y = event?.nativeEvent.pageY;
    if (y) {
      if (Math.abs(y - (useLastTap.getState().y ?? Infinity)) < REACH - 1) return;
      useLastTap.setState({ y });
      clearTimeout(timer);
      timer = setTimeout(() => useLastTap.setState({ y: null }), DOUBLE_TAP_MS);
    }
    onPress(event);
  };
}

/** Covers the place of the last guarded tap for a moment. Each native window needs one, on top. */
export function TapShield(): ReactNode {
  const y = useLastTap((state) => state.y);
  return y !== null && <View collapsable={false} style={[styles.shield, { top: y - REACH }]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, height: REACH * 2 },
});
