import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { twoDigits } from '@/i18n/wording';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Column, Row } from '../ui/Layout';
import { LiveText } from '../ui/LiveText';
import { Bar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface PlotProps {
  /** The chart's values in words, for screen readers. */
  description: string;
  columns: number;
  rows?: number;
  onPick: (column: number, row: number) => void;
  children: ReactNode;
}

/** One touch target for a whole chart, since its bars and cells are narrower than a finger. */
export function Plot({ description, columns, rows = 1, onPick, children }: PlotProps): ReactNode {
  const area = useRef({ width: 1, height: 1 });
  const indexAt = (share: number, count: number): number =>
    Math.min(count - 1, Math.max(0, Math.floor(share * count)));
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.plot}
      onLayout={({ nativeEvent }) => void (area.current = nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
        onPick(
          indexAt(locationX / area.current.width, columns),
          indexAt(locationY / area.current.height, rows),
        )
      }
    >
      {children}
    </View>
  );
}

export function PickedValue({ text }: { text?: string }): ReactNode {
  const { t } = useWording();
  if (text) return <LiveText variant="label">{text}</LiveText>;
  return (
    <Text variant="note" color="tertiary">
      {t('patterns.tapHint')}
    </Text>
  );
}

export function AxisLabel({ children, fill }: { children: string; fill?: boolean }): ReactNode {
  return (
    <Text variant="tiny" color="tertiary" maxFontSizeMultiplier={1.3} fill={fill}>
      {children}
    </Text>
  );
}

export function HourAxis(): ReactNode {
  return (
    <View aria-hidden style={styles.axis}>
      {[0, 3, 6, 9, 12, 15, 18, 21].map((hour) => (
        <AxisLabel key={hour} fill>
          {twoDigits(hour)}
        </AxisLabel>
      ))}
    </View>
  );
}

interface LabelledBarProps {
  label: string;
  value: string;
  fraction: number;
}

export function LabelledBar({ label, value, fraction }: LabelledBarProps): ReactNode {
  return (
    <Column gap="xs" accessible>
      <Row>
        <Text variant="note" fill>
          {label}
        </Text>
        <Text variant="label" tabular>
          {value}
        </Text>
      </Row>
      <Bar fraction={fraction} />
    </Column>
  );
}

interface LegendProps {
  axis: string;
  entries?: readonly (readonly [ColorName, string])[];
}

export function Legend({ axis, entries = [] }: LegendProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      <AxisLabel>{axis}</AxisLabel>
      <Row wrap gap="md">
        {entries.map(([color, label]) => (
          <Row key={color} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'box-only' },
  axis: { flexDirection: 'row' },
  legend: { alignItems: 'center', gap: space.sm, marginTop: -space.sm },
  swatch: { width: space.md, height: space.md, borderRadius: radius.mark },
});
