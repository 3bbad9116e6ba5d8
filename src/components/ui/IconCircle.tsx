import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  /** Grey without one. */
  tone?: Tone;
  large?: boolean;
}

/** An icon on a tinted circle. */
export function IconCircle({ icon, tone, large }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const width = large ? size.largeIconCircle : size.badge;
  const backgroundColor = colors[tone ? (`${tone}Tint` as const) : 'inset'];
  return (
    <View style={[styles.circle, { width, height: width, backgroundColor }]}>
      <Icon name={icon} color={tone ?? 'tertiary'} size={width / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
