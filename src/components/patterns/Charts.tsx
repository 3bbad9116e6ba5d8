import type { ReactNode } from 'react';
import type { Analysis } from '@/domain/analysis';
import { isInWindow, isNightHour } from '@/domain/pattern';
import type { Step } from '@/domain/step';
import { useIsPainted } from '@/hooks/useAfterPaint';
import { useWording } from '@/hooks/useWording';
import { Card } from '../ui/Card';
import { FigureTile } from '../ui/FigureTile';
import { Row } from '../ui/Layout';
import { BarChart } from './BarChart';
import { HourAxis, LabelledBar, Legend } from './ChartParts';
import { HeatGrid } from './HeatGrid';
import { TrendCard } from './TrendCard';

interface ChartsProps {
  analysis: Analysis;
  steps: readonly Step[];
}

function LowerCharts({ analysis: { figures, trend }, steps }: ChartsProps): ReactNode {
  const { t, number, type } = useWording();
  const tiles = [
    [t('document.fact.episodes'), figures.episodeCount],
    [t('patterns.woken'), figures.timesWoken],
    [t('patterns.nightEvents'), figures.nightCount],
    [t('patterns.nightDays'), figures.nightDays],
  ] as const;
  return (
    <>
      <Row wrap>
        {tiles.map(
          ([label, count]) =>
            count > 0 && <FigureTile key={label} label={label} value={number(count)} />,
        )}
      </Row>
      <HeatGrid counts={figures.byWeekdayHour} />
      <Card title={t('document.chart.byType')}>
        {figures.byType.map(({ key, count }) => (
          <LabelledBar
            key={key}
            label={type(key)}
            value={number(count)}
            fraction={count / figures.count}
          />
        ))}
      </Card>
      <TrendCard trend={trend} steps={steps} />
    </>
  );
}

export function Charts(props: ChartsProps): ReactNode {
  const words = useWording();
  const { t } = words;
  const { figures } = props.analysis;
  const isPainted = useIsPainted();
  const { pattern } = figures;
  const hours = figures.byHour.map((count, hour) => ({
    name: words.hour(hour),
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
      {isPainted && <LowerCharts {...props} />}
    </>
  );
}
