import type { FlashListRef } from '@shopify/flash-list';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import type { LogRow } from '@/domain/timeline';
import { useIsPainted } from '@/hooks/useAfterPaint';
import { useLastKnown } from '@/hooks/useLastKnown';
import { usePeriod } from '@/hooks/usePeriod';
import { useWording } from '@/hooks/useWording';
import type { Report } from '@/report/model';
import { changeReportDraft, useReportChoice } from '@/stores/report.store';
import { space } from '@/theme/tokens';
import { RestoreNotice } from '../backup/RestoreNotice';
import { UnreadableBanner } from '../common/ReadFailure';
import { StatusMessage, Spinner } from '../common/StatusMessage';
import type { RecordsProps } from '../common/WithRecords';
import { PeriodPicker } from '../patterns/PeriodPicker';
import { Column } from '../ui/Layout';
import type { ReportExport } from './ExportDialog';
import { PreviewIntro } from './PreviewIntro';
import { PreviewList } from './PreviewList';
import { RecipientChoice } from './RecipientChoice';
import { ReportMenu } from './ReportMenu';

/** It follows the store by itself, so that a tap on a chip does not wait for the list. */
const ReportPeriod = memo(function ReportPeriod({ records }: RecordsProps): ReactNode {
  const { id } = records.dispute;
  const choice = useReportChoice(id, 'choice');
  return (
    <PeriodPicker
      choice={choice}
      period={usePeriod(choice, records).period}
      steps={records.steps}
      onChange={(picked) => changeReportDraft(id, { choice: picked })}
    />
  );
});

interface ReportViewProps extends RecordsProps {
  report?: Report;
  /** The events of the report's period, ticked or not. */
  events: readonly NoiseEvent[];
  disabled: boolean;
  onExport: (request: ReportExport) => void;
}

export const ReportView = memo(function ReportView(props: ReportViewProps): ReactNode {
  const { records, report, events, disabled, onExport } = props;
  const { t } = useWording();
  const list = useRef<FlashListRef<LogRow>>(null);
  const intro = useRef<View>(null);
  const showPreview = (): void =>
    intro.current?.measure((_x, offset) =>
      list.current?.scrollToOffset({ offset: offset - space.sm, animated: true }),
    );
  const showAll = {
    title: t('patterns.showAll'),
    onPress: () => changeReportDraft(records.dispute.id, { choice: { kind: 'all' } }),
  };
  // The menu stays, with whatever is unfolded in it, while older events are being read.
  const lastReport = useLastKnown(report);
  const preview = useIsPainted() ? report : undefined;

  const header = (
    <Column gap="md" style={styles.header}>
      <UnreadableBanner count={records.log.unreadable} />
      <RestoreNotice />
      <RecipientChoice disputeId={records.dispute.id} />
      <ReportPeriod records={records} />
      {report && events.length === 0 && (
        <StatusMessage
          icon="document-text-outline"
          title={t('report.nothing')}
          help={t('report.emptyHelp')}
          action={records.log.events.length > 0 ? showAll : undefined}
        />
      )}
      {lastReport && (
        <ReportMenu
          {...{ records, disabled, onExport }}
          report={lastReport}
          onReview={showPreview}
        />
      )}
      {!report && <Spinner />}
      {preview && events.length > 0 && (
        <View ref={intro} collapsable={false}>
          <PreviewIntro report={preview} />
        </View>
      )}
    </Column>
  );
  return <PreviewList ref={list} events={events} report={preview} header={header} />;
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
