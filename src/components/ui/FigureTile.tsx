import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Text } from './Text';

interface FigureTileProps {
  value: string;
  label: string;
}

/** Two of these fill a line of a wrapping row. */
export function FigureTile({ value, label }: FigureTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: colors.accentTint }]}
    >
      <Text variant={/\d/.test(value) ? 'figure' : 'strong'} color="accent" tabular centered>
        {value}
      </Text>
      <Text variant="caption" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
});
