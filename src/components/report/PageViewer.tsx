import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePages } from '@/hooks/report/usePages';
import { useReport } from '@/hooks/report/useReport';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { pageCount, pageDocumentOf } from '@/report/pdf/document';
import { PAPER } from '@/report/pdf/styles';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { FixedPage } from '../common/Page';
import { Spinner, StatusMessage } from '../common/StatusMessage';
import type { RecordsProps } from '../common/WithRecords';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { LiveText } from '../ui/LiveText';

/** The pages that Create PDF would print, one at a time. */
export function PageViewer({ records }: RecordsProps): ReactNode {
  const { t } = useWording();
  const { colors } = useTheme();
  const { PageView } = useServices();
  const { report, obstacle } = useReport(records);
  const parts = usePages(report);
  const [wanted, setWanted] = useState(0);
  const [isZoomed, setZoomed] = useState(false);
  const [width, setWidth] = useState(0);

  if (report && obstacle) {
    const back = { title: t('action.back'), onPress: goBack };
    return (
      <StatusMessage
        icon="documents-outline"
        title={t('report.nothing')}
        help={obstacle}
        action={back}
      />
    );
  }
  if (!report || !parts) return <Spinner />;

  const last = pageCount(parts) - 1;
  const shown = Math.min(wanted, last);
  const position = t('pages.position', { page: shown + 1, pages: last + 1 });
  const turn = (icon: IconName, label: string, page: number): ReactNode => (
    <IconButton
      icon={icon}
      label={label}
      disabled={page === shown || page < 0 || page > last}
      onPress={() => setWanted(page)}
    />
  );

  return (
    <FixedPage>
      <Column
        fill
        style={{ backgroundColor: colors.divider }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <PageView
          html={pageDocumentOf(report, parts, shown)}
          label={position}
          paper={PAPER}
          scale={isZoomed || width === 0 ? 1 : width / PAPER.width}
        />
      </Column>
      <Row style={[styles.controls, { backgroundColor: colors.card }]}>
        {turn('play-skip-back-outline', t('pages.first'), 0)}
        {turn('chevron-back', t('pages.previous'), shown - 1)}
        <LiveText variant="label" centered tabular fill>
          {position}
        </LiveText>
        {turn('chevron-forward', t('pages.next'), shown + 1)}
        {turn('play-skip-forward-outline', t('pages.last'), last)}
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(isZoomed ? 'pages.zoomOut' : 'pages.zoomIn')}
          onPress={() => setZoomed(!isZoomed)}
        />
      </Row>
    </FixedPage>
  );
}

const styles = StyleSheet.create({ controls: { gap: 0, padding: space.xs } });
