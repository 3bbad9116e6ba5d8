import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { typeScale, type TypeStyle } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TypeStyle;
  color?: ColorName;
  centered?: boolean;
  /** Equal-width digits, for times and levels. */
  tabular?: boolean;
  /** Takes the free width of its row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
