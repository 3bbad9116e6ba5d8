import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Text } from './Text';

interface FigureTileProps {
  value: string;
  label: string;
  tone?: Tone;
}

/** Two of these fill a line of a wrapping row. */
export function FigureTile({ value, label, tone = 'accent' }: FigureTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text variant={/\d/.test(value) ? 'figure' : 'strong'} color={tone} tabular centered>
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
