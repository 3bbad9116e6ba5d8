import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useWording } from '@/hooks/useWording';
import { useCaptureStore } from '@/stores/capture.store';
import { useTheme } from '@/theme/theme';
import { opacity, radius, space } from '@/theme/tokens';
import { guardTap } from '../ui/TapGuard';
import { Text } from '../ui/Text';
import { latestDb, swellOf } from './LiveLevel';

const MAX_SWELL = 0.18;

/** Follows the level outside React, so that a sample renders nothing here. */
function LevelRing(): ReactNode {
  const { colors } = useTheme();
  const swell = useSharedValue(0);
  useEffect(
    () =>
      useCaptureStore.subscribe(({ measurement }) =>
        swell.set(
          withTiming(swellOf((measurement.status === 'measuring' && latestDb(measurement)) || 0), {
            duration: 100,
          }),
        ),
      ),
    [swell],
  );
  const scale = useAnimatedStyle(() => ({ transform: [{ scale: 1 + swell.get() * MAX_SWELL }] }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: colors.red }, scale]}
    />
  );
}

interface CaptureButtonProps {
  diameter: number;
  isMeasuring: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function CaptureButton({
  diameter,
  isMeasuring,
  disabled,
  onPress,
}: CaptureButtonProps): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const tone = isMeasuring ? 'red' : 'accent';
  const label = t(isMeasuring ? 'record.stop' : 'record.start');
  return (
    <View style={[styles.place, { width: diameter, height: diameter }]}>
      {isMeasuring && <LevelRing />}
      <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={guardTap(onPress)}
        // Android's click sound would be measured.
        android_disableSound
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] },
          pressed && styles.pressed,
          disabled && styles.disabled,
        ]}
      >
        <View
          style={[styles.mark, isMeasuring && styles.square, { backgroundColor: colors[tone] }]}
        />
        <Text variant="strong" color={tone} centered maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'center' },
  ring: { borderRadius: radius.round, opacity: 0.2, pointerEvents: 'none' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderRadius: radius.round,
    borderWidth: space.xs,
  },
  mark: { width: '34%', aspectRatio: 1, borderRadius: radius.round },
  square: { borderRadius: radius.field },
  pressed: { transform: [{ scale: 0.96 }] },
  disabled: { opacity: opacity.disabled },
});
