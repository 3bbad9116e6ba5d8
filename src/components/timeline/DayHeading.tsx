import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxPeakOf, type Day } from '@/domain/days';
import { useWording } from '@/hooks/useWording';
import { approx } from '@/i18n/wording';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { Text } from '../ui/Text';
import { countText } from './countText';

interface DayHeadingProps {
  day: Day;
  /** How many of its events the list shows, if not all. */
  shown?: number;
}

export const DayHeading = memo(function DayHeading(props: DayHeadingProps): ReactNode {
  const { day, shown = day.events.length } = props;
  const words = useWording();
  const { t, date } = words;
  const { colors } = useTheme();
  const peak = maxPeakOf(day);
  const max = peak === null ? '' : ` · ${t('timeline.max', { level: approx(peak) })}`;
  return (
    <View accessible role="heading" style={[styles.heading, { backgroundColor: colors.page }]}>
      <Text variant="strong">{date(day.date, 'weekday')}</Text>
      <Text variant="caption" color="secondary">
        {countText(shown, day.events.length, words) + max}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
});
