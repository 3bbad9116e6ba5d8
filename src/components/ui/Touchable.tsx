import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, size, space } from '@/theme/tokens';
import { guardTap } from './TapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A double tap acts once. Buttons do so by default. */
  guarded?: boolean;
}

/** A row that a thumb can hit, and that shows when it is pressed or disabled. */
export function Touchable({
  role = 'button',
  guarded = role === 'button',
  onPress,
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={onPress && guarded ? guardTap(onPress) : onPress}
      // Android's click would be heard at night, and measured.
      android_disableSound
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
