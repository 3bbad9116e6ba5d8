import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { heatLevel } from '@/domain/figures';
import { isNightHour } from '@/domain/pattern';
import { useWording } from '@/hooks/useWording';
import { hourLabel } from '@/i18n/wording';
import { useTheme } from '@/theme/theme';
import { radius, space } from '@/theme/tokens';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { AxisLabel, HourAxis, Legend, PickedValue, Plot } from './ChartParts';

const RAMP = ['ramp1', 'ramp2', 'ramp3', 'ramp4'] as const;

export function HeatGrid({ counts }: { counts: readonly (readonly number[])[] }): ReactNode {
  const { t, weekdays, hour: hourSpan } = useWording();
  const { colors } = useTheme();
  const [picked, setPicked] = useState<{ hour: number; weekday: number }>();
  const most = Math.max(...counts.flat());

  const description = counts
    .map((hours, weekday) => {
      const cells = hours.flatMap((count, hour) =>
        count > 0 ? `${hourLabel(hour)} (${count})` : [],
      );
      return `${weekdays[weekday]}: ${cells.join(', ') || 0}`;
    })
    .join('. ');
  const ranges = RAMP.flatMap((color, step) => {
    const low = Math.floor((most * step) / RAMP.length) + 1;
    const high = Math.floor((most * (step + 1)) / RAMP.length);
    return low > high ? [] : [[color, low === high ? `${low}` : `${low}–${high}`] as const];
  });
  const pickedText =
    picked &&
    `${weekdays[picked.weekday]} ${hourSpan(picked.hour)}: ${t('terms.events', { count: counts[picked.weekday][picked.hour] })}`;
  const colorOf = (count: number, hour: number): string =>
    colors[RAMP[heatLevel(count, most) - 1] ?? (isNightHour(hour) ? 'nightBand' : 'inset')];

  return (
    <Card title={t('document.chart.byWeekday')}>
      <PickedValue text={pickedText} />
      <Row top gap="xs">
        <View aria-hidden>
          {weekdays.map((name) => (
            <Row key={name} style={styles.row}>
              <AxisLabel>{name}</AxisLabel>
            </Row>
          ))}
        </View>
        <Column fill gap="xs">
          <Plot
            description={description}
            columns={24}
            rows={7}
            onPick={(hour, weekday) => setPicked({ hour, weekday })}
          >
            {counts.map((hours, weekday) => (
              <View key={weekday} style={styles.row}>
                {hours.map((count, hour) => (
                  <View
                    key={hour}
                    style={[
                      styles.cell,
                      { backgroundColor: colorOf(count, hour) },
                      picked?.hour === hour &&
                        picked.weekday === weekday && { borderWidth: 2, borderColor: colors.text },
                    ]}
                  />
                ))}
              </View>
            ))}
          </Plot>
          <HourAxis />
        </Column>
      </Row>
      <Legend
        axis={t('patterns.hourAxis')}
        entries={[...ranges, ['nightBand', t('patterns.night')]]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: space.xl, gap: 1, marginBottom: 1 },
  cell: { flex: 1, borderRadius: radius.mark },
});
