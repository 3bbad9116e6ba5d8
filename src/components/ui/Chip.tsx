import type { ReactNode } from 'react';
import { PixelRatio, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A segment sits in a `ChipTrack`. A tile has its icon above its label, four to a line. */
export type ChipShape = 'pill' | 'segment' | 'tile';

interface ChipProps {
  label: string;
  onPress: () => void;
  role: 'radio' | 'checkbox' | 'button';
  /** The name for screen readers, where the label alone says too little. */
  spokenLabel?: string;
  selected?: boolean;
  icon?: IconName;
  shape?: ChipShape;
  disabled?: boolean;
}

export function Chip({
  label,
  spokenLabel = label,
  selected,
  icon,
  shape = 'pill',
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const isTile = shape === 'tile';
  return (
    <Touchable
      {...props}
      aria-label={spokenLabel}
      aria-checked={selected}
      style={[
        styles.pill,
        styles[shape],
        isTile && { minWidth: size.tile * PixelRatio.getFontScale() },
        selected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.inset, borderColor: colors.divider },
      ]}
    >
      {icon && (
        <Icon
          name={icon}
          size={isTile ? size.icon : size.smallIcon}
          color={selected ? 'onAccent' : 'accent'}
        />
      )}
      <Text
        variant={isTile ? 'caption' : 'label'}
        color={selected ? 'onAccent' : 'text'}
        numberOfLines={isTile ? 2 : 1}
        centered={isTile}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Joins a few segments across the page. */
export function ChipTrack({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.inset, borderColor: colors.divider }]}>
      {children}
    </View>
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
  pill: {
    flexShrink: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  segment: { flexGrow: 1, paddingHorizontal: space.xs, borderWidth: 0 },
  tile: {
    flexDirection: 'column',
    flexGrow: 1,
    flexBasis: '21%',
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.chip, borderWidth: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
});
