import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, shadow, size, space } from '@/theme/tokens';
import { Text } from './Text';

/** A shadow in light, and a border in dark, where a shadow would not show. */
export function useCardSurface(): ViewStyle[] {
  const { scheme, colors } = useTheme();
  return [styles[scheme], { backgroundColor: colors.card, borderColor: colors.divider }];
}

interface CardProps extends ViewProps {
  title?: string;
}

export function Card({ title, style, children, ...props }: CardProps): ReactNode {
  return (
    <View {...props} style={[useCardSurface(), styles.content, style]}>
      {title !== undefined && (
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  light: { borderRadius: radius.card, boxShadow: shadow.card },
  dark: { borderRadius: radius.card, borderWidth: 1 },
  content: { padding: size.cardPadding, gap: space.md },
});
