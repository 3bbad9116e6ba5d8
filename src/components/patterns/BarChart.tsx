import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme/theme';
import { radius, size, space } from '@/theme/tokens';
import { Column, Row } from '../ui/Layout';
import { AxisLabel, PickedValue, Plot } from './ChartParts';

interface ChartBar {
  name: string;
  count: number;
  isStrong?: boolean;
  isShaded?: boolean;
  /** It has a dot on the axis. */
  isMarked?: boolean;
}

interface BarChartProps {
  bars: readonly ChartBar[];
  axis: ReactNode;
}

export function BarChart({ bars, axis }: BarChartProps): ReactNode {
  const { t, number } = useWording();
  const { colors } = useTheme();
  const [picked, setPicked] = useState(-1);
  const most = Math.max(1, ...bars.map(({ count }) => count));
  const chosen = bars[picked];

  return (
    <>
      <PickedValue
        text={chosen && `${chosen.name}: ${t('terms.events', { count: chosen.count })}`}
      />
      <Row top gap="xs">
        <View aria-hidden style={styles.scale}>
          <AxisLabel>{number(most)}</AxisLabel>
          <AxisLabel>0</AxisLabel>
        </View>
        <Column fill gap="xs">
          <Plot
            description={bars.map(({ name, count }) => `${name}: ${count}`).join(', ')}
            columns={bars.length}
            onPick={(column) => setPicked(column)}
          >
            <View style={[styles.bars, { borderColor: colors.fieldBorder }]}>
              {bars.map(({ name, count, isStrong, isShaded, isMarked }, index) => (
                <View
                  key={name}
                  style={[
                    styles.slot,
                    isMarked && styles.raised,
                    isShaded && { backgroundColor: colors.nightBand },
                  ]}
                >
                  <View
                    style={[
                      styles.bar,
                      {
                        height: `${Math.ceil((count / most) * 100)}%`,
                        backgroundColor:
                          colors[index === picked ? 'text' : isStrong ? 'ramp3' : 'ramp2'],
                      },
                    ]}
                  />
                  {isMarked && (
                    <View
                      style={[
                        styles.mark,
                        { backgroundColor: colors.green, borderColor: colors.card },
                      ]}
                    />
                  )}
                </View>
              ))}
            </View>
          </Plot>
          {axis}
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  scale: {
    height: size.chart,
    minWidth: space.xl,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bars: { flexDirection: 'row', height: size.chart, borderBottomWidth: 1 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  raised: { zIndex: 1 },
  mark: {
    position: 'absolute',
    bottom: -space.md / 2,
    width: space.md,
    height: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  bar: { width: '75%', borderTopLeftRadius: radius.mark, borderTopRightRadius: radius.mark },
});
