import type { ReactNode } from 'react';
import { holdsDate } from '@/domain/period';
import type { Step } from '@/domain/step';
import type { Trend } from '@/domain/trend';
import { useWording } from '@/hooks/useWording';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { BarChart } from './BarChart';
import { AxisLabel, Legend } from './ChartParts';

interface TrendCardProps {
  trend: Trend;
  steps: readonly Step[];
}

export function TrendCard({ trend: { unit, bars }, steps }: TrendCardProps): ReactNode {
  const { t, date, period } = useWording();
  if (bars.length < 2) return null;
  const shown = bars.map((bar) => ({
    name: period(bar, unit === 'month' ? 'compact' : 'monthDay'),
    count: bar.count,
    isMarked: steps.some((step) => holdsDate(bar, step.date)),
  }));
  return (
    <Card title={t(`document.chart.trend.${unit}`)}>
      <BarChart
        bars={shown}
        axis={
          <Row>
            <AxisLabel fill>{date(bars[0].from, 'compact')}</AxisLabel>
            <AxisLabel>{date(bars[bars.length - 1].to, 'compact')}</AxisLabel>
          </Row>
        }
      />
      <Legend
        axis={t(`document.chart.partial.${unit}`)}
        entries={shown.some(({ isMarked }) => isMarked) ? [['green', t('patterns.hasStep')]] : []}
      />
    </Card>
  );
}
