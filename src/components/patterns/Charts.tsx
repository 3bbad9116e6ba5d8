import type { ReactNode } from 'react';
import type { Figures } from '@/domain/figures';
import { isInWindow, isNightHour } from '@/domain/pattern';
import type { Week } from '@/domain/trend';
import { useWording } from '@/hooks/useWording';
import { Card } from '../ui/Card';
import { FigureTile } from '../ui/FigureTile';
import { Column, Row } from '../ui/Layout';
import { Bar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { BarChart } from './BarChart';
import { AxisLabel, HourAxis, hourSpan, Legend } from './ChartParts';
import { HeatGrid } from './HeatGrid';

interface ChartsProps {
  figures: Figures;
  weeks: readonly Week[];
}

export function Charts({ figures, weeks }: ChartsProps): ReactNode {
  const words = useWording();
  const { t, number, date } = words;
  const { pattern } = figures;
  const hours = figures.byHour.map((count, hour) => ({
    name: hourSpan(hour),
    count,
    isStrong: pattern !== null && isInWindow(pattern, hour),
    isShaded: isNightHour(hour),
  }));

  return (
    <>
      <Card title={t('document.chart.byHour')}>
        <BarChart bars={hours} axis={<HourAxis />} />
        <Legend
          axis={t('patterns.hourAxis')}
          entries={[
            ['ramp3', t('patterns.busiest')],
            ['nightBand', t('patterns.night')],
          ]}
        />
      </Card>
      <Row wrap>
        <FigureTile label={t('patterns.nightEvents')} value={number(figures.nightCount)} />
        <FigureTile label={t('patterns.nights')} value={number(figures.nightsAffected)} />
        {figures.nightsWoken > 0 && (
          <FigureTile label={t('patterns.woken')} value={number(figures.nightsWoken)} />
        )}
      </Row>
      <HeatGrid counts={figures.byWeekdayHour} />
      {weeks.length > 1 && (
        <Card title={t('patterns.byWeek')}>
          <BarChart
            bars={weeks.map((week) => ({
              name: words.period(week, 'monthDay'),
              count: week.count,
            }))}
            axis={
              <Row>
                <AxisLabel fill>{date(weeks[0].from, 'compact')}</AxisLabel>
                <AxisLabel>{date(weeks[weeks.length - 1].to, 'compact')}</AxisLabel>
              </Row>
            }
          />
          <Legend axis={t('patterns.weekAxis')} />
        </Card>
      )}
      <Card title={t('document.chart.byType')}>
        {figures.byType.map(({ type, count }) => (
          <Column key={type} gap="xs" accessible>
            <Row>
              <Text variant="note" fill>
                {words.type(type)}
              </Text>
              <Text variant="label" tabular>
                {number(count)}
              </Text>
            </Row>
            <Bar fraction={count / figures.count} />
          </Column>
        ))}
      </Card>
    </>
  );
}
