import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewProps } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role: 'radio' | 'checkbox' | 'button';
  /** The name for screen readers, where the label alone says too little. */
  spokenLabel?: string;
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  spokenLabel = label,
  selected,
  icon,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      aria-label={spokenLabel}
      aria-checked={selected}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.inset, borderColor: colors.divider },
      ]}
    >
      {icon && <Icon name={icon} size={size.smallIcon} color={selected ? 'onAccent' : 'accent'} />}
      <Text
        variant="label"
        color={selected ? 'onAccent' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a padded page. */
export function ChipStrip(props: ViewProps): ReactNode {
  return (
    <ScrollView
      {...props}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
});
