import type { ReactNode } from 'react';
import type { NoiseEvent } from '@/domain/event';
import { useWording } from '@/hooks/useWording';
import { marksOf, markText } from '@/i18n/marks';
import { approx } from '@/i18n/wording';
import { Banner } from '../ui/Banner';
import { FigureTile } from '../ui/FigureTile';
import { Row } from '../ui/Layout';

/** The parts of an event that can't be edited: its levels and its marks. */
export function EventFacts({ event }: { event: NoiseEvent }): ReactNode {
  const words = useWording();
  const { t } = words;
  const marks = marksOf(event, words).map(markText);
  return (
    <>
      {event.source === 'measured' && (
        <Row wrap>
          <FigureTile value={approx(event.peakDb)} label={t('event.peak')} />
          <FigureTile value={approx(event.avgDb)} label={t('event.avg')} />
        </Row>
      )}
      {marks.length > 0 && (
        <Banner
          tone="accent"
          icon="pricetag-outline"
          title={t('event.marks')}
          text={marks.join('\n')}
        />
      )}
    </>
  );
}
