import { memo, type ReactNode } from 'react';
import type { Figures } from '@/domain/figures';
import { useWording } from '@/hooks/useWording';
import { approx, wholeMinutes } from '@/i18n/wording';
import { Card } from '../ui/Card';
import { FigureTile } from '../ui/FigureTile';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The sentence and the four totals that Patterns opens with. */
export const Overview = memo(function Overview({ figures }: { figures: Figures }): ReactNode {
  const { t, number, sentence } = useWording();
  const { pattern, totalSec, medianPeakDb } = figures;
  const minutes = wholeMinutes(totalSec);
  return (
    <>
      {pattern && (
        <Card>
          <Text variant="subheading">{sentence(pattern)}</Text>
        </Card>
      )}
      <Row wrap>
        <FigureTile label={t('patterns.events')} value={number(figures.count)} />
        <FigureTile
          label={t('patterns.days')}
          value={`${number(figures.daysWithRecords)} / ${number(figures.daysInPeriod)}`}
        />
        <FigureTile
          label={t('patterns.minutes')}
          value={minutes === null ? '<1' : number(minutes)}
        />
        <FigureTile
          label={t('patterns.median')}
          value={medianPeakDb === null ? t('terms.notMeasured') : approx(medianPeakDb)}
        />
      </Row>
    </>
  );
});
