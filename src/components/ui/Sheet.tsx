import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '@/theme/theme';
import { radius, size, SLIDE_MS, space } from '@/theme/tokens';
import { Overlay, OverlayContent, type OverlayProps } from './Overlay';
import { Text } from './Text';

const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const DISMISS_SPEED = 900;

/** Slides up from the bottom. Dragging it down asks to dismiss it, which a form may refuse. */
export function Sheet({ actions, children, ...layer }: OverlayProps): ReactNode {
  const { title, onDismiss } = layer;
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const drop = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_SPEED) scheduleOnRN(onDismiss);
      drop.set(withTiming(0, SLIDE));
    });

  return (
    <Overlay {...layer}>
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: bottom }, slide]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.fieldBorder }]} />
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <OverlayContent actions={actions}>{children}</OverlayContent>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: 'auto',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  handle: { alignSelf: 'center', width: size.badge, height: space.xs, borderRadius: radius.mark },
});
