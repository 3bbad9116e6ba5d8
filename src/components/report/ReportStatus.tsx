import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePages } from '@/hooks/report/usePages';
import { useWording } from '@/hooks/useWording';
import type { Wording } from '@/i18n/wording';
import type { Report } from '@/report/model';
import { pageCount } from '@/report/pdf/document';
import type { Part } from '@/report/pdf/paginate';
import { changeReportDraft } from '@/stores/report.store';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { useAnnouncement } from '../ui/LiveText';
import { Text } from '../ui/Text';

/** Pages are counted only once the person pauses. */
const COUNT_DELAY_MS = 250;

function totalsText(
  { figures }: Report,
  parts: Part[] | undefined,
  { t, minutes }: Wording,
): string {
  const pages = parts ? t('report.pages', { count: pageCount(parts) }) : t('report.counting');
  return [
    t('terms.events', { count: figures.count }),
    minutes(figures.totalSec),
    parts && parts.length > 1 ? t('report.inParts', { pages, parts: parts.length }) : pages,
  ].join(' · ');
}

interface ReportStatusProps {
  disputeId: string;
  report?: Report;
  obstacle?: string;
}

/** Stays above the buttons, with what they would make or why they can't. */
export const ReportStatus = memo(function ReportStatus(props: ReportStatusProps): ReactNode {
  const { disputeId, report, obstacle } = props;
  const words = useWording();
  const { t } = words;
  const { colors } = useTheme();
  const parts = usePages(obstacle ? undefined : report, COUNT_DELAY_MS);
  const unticked = report?.unticked ?? 0;
  useAnnouncement(useIsFocused() ? report && obstacle : undefined);
  return (
    <Row style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.divider }]}>
      <Text role="status" variant="label" color="secondary" fill style={styles.text}>
        <Text variant="label" color={obstacle && report ? 'red' : 'text'}>
          {obstacle ?? (report && totalsText(report, parts, words))}
        </Text>
        {unticked > 0 && !obstacle && (
          <>
            {' · '}
            <Text variant="label" color="amber">
              {t('report.unticked', { count: unticked })}
            </Text>
          </>
        )}
      </Text>
      {unticked > 0 && (
        <Button
          compact
          variant="ghost"
          title={t('report.tickAll')}
          onPress={() => changeReportDraft(disputeId, { excludedEventIds: new Set() })}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, borderTopWidth: 1 },
  text: { paddingVertical: space.sm },
});
