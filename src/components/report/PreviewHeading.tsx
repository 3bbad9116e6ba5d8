import type { ReactNode } from 'react';
import { usePageCount } from '@/hooks/report/usePageCount';
import { useWording } from '@/hooks/useWording';
import type { Report } from '@/report/model';
import { changeReportDraft } from '@/stores/report.store';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function PreviewHeading({ report }: { report: Report }): ReactNode {
  const { unticked } = report;
  const { t, minutes } = useWording();
  const { count, totalSec } = report.figures;
  const size = usePageCount(report);
  const pages = size ? t('report.pages', { count: size.pages }) : t('report.counting');
  const length = size && size.parts > 1 ? t('report.inParts', { pages, parts: size.parts }) : pages;
  return (
    <Row>
      <Column fill>
        <Text role="heading" variant="subheading">
          {t('report.preview')}
        </Text>
        <Text variant="label" color={count > 0 ? 'secondary' : 'red'}>
          {count > 0
            ? [t('terms.events', { count }), minutes(totalSec), length].join(' · ')
            : t('report.noneTicked')}
        </Text>
        <Text variant="caption" color="tertiary">
          {unticked > 0 ? t('report.unticked', { count: unticked }) : t('report.previewHelp')}
        </Text>
      </Column>
      {unticked > 0 && (
        <Button
          compact
          variant="ghost"
          title={t('report.tickAll')}
          onPress={() => changeReportDraft({ excludedEventIds: new Set() })}
        />
      )}
    </Row>
  );
}
