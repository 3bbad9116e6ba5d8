import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'ghost';

const LOOKS: Record<Variant, { ground?: ColorName; ink: ColorName }> = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentTint', ink: 'accent' },
  danger: { ground: 'redTint', ink: 'red' },
  ghost: { ink: 'accent' },
};

export interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  fill?: boolean;
  compact?: boolean;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  fill,
  compact,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ground, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-label={title}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        !compact && styles.regular,
        fill && styles.fill,
        ground && { backgroundColor: colors[ground] },
      ]}
    >
      {icon && <Icon name={icon} color={ink} size={size.smallIcon} />}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.field,
    maxWidth: '100%',
  },
  regular: { minHeight: size.field, paddingHorizontal: space.md },
  // Grows from its own width, so that a wrapping row stacks its buttons under large text.
  fill: { flexGrow: 1, minWidth: '40%' },
  title: { flexShrink: 1 },
});
