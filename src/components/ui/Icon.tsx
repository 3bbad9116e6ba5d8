// The package's index would bundle every icon font.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { size as sizes } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration: the text or control beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  color = 'secondary',
  size = sizes.icon,
}: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
});
