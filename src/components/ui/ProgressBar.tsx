import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';

interface BarProps extends ViewProps {
  fraction: number;
}

export function Bar({ fraction, ...props }: BarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...props} style={[styles.bar, { backgroundColor: colors.inset }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const percent = {
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
  return <Bar accessible role="progressbar" aria-label={label} {...percent} fraction={fraction} />;
}

const styles = StyleSheet.create({ bar: { height: space.sm, borderRadius: radius.round } });
