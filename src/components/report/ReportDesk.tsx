import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { writeCsv } from '@/backup/csv';
import { eventsIn } from '@/domain/log';
import { useCopy } from '@/hooks/export/useCopy';
import { useReport } from '@/hooks/export/useReport';
import type { MakeFiles } from '@/hooks/export/useShareFlow';
import { useWording } from '@/hooks/useWording';
import { printReport } from '@/report/pdf/printReport';
import { summaryText } from '@/report/summary';
import { buildReport } from '@/report/model';
import { useServices } from '@/services/services';
import { changeReportDraft, useReportStore } from '@/stores/report.store';
import { space } from '@/theme/tokens';
import { FixedPage } from '../common/Page';
import { Placard, Waiting } from '../common/Placard';
import { Unreadable } from '../common/ReadFailure';
import { ShareDialog } from '../common/ShareDialog';
import type { RecordsProps } from '../common/WithRecords';
import { HelpLink } from '../help/HelpLink';
import { Overview } from '../patterns/Overview';
import { PeriodPicker } from '../patterns/PeriodPicker';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Fold } from '../ui/Fold';
import { Column } from '../ui/Layout';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';
import { PreviewHeading } from './PreviewHeading';
import { PreviewList } from './PreviewList';
import { ReportOptions } from './ReportOptions';

export function ReportDesk({ records }: RecordsProps): ReactNode {
  const { t } = useWording();
  const { printer, files } = useServices();
  const copy = useCopy();
  const choice = useReportStore((state) => state.choice);
  const { request, report, isReady, isLabelValid } = useReport(records);
  const { period } = request;
  const { log, steps } = records;
  const events = useMemo(() => eventsIn(log.events, period), [log.events, period]);
  const [exporting, setExporting] = useState<'pdf' | 'csv'>();

  // Built from the request, since the report on screen may be a moment behind the last tap.
  const makers: Record<'pdf' | 'csv', MakeFiles> = {
    pdf: (job) => printReport(buildReport(request), printer, job),
    csv: async (job) => [await writeCsv(buildReport(request), files, job)],
  };
  const copySummary = (): void => copy(summaryText(buildReport(request)), t('report.copied'));
  const showAll = {
    title: t('patterns.showAll'),
    onPress: () => changeReportDraft({ choice: { kind: 'all' } }),
  };

  const header = (
    <Column gap="md" style={styles.header}>
      <PeriodPicker
        choice={choice}
        period={period}
        steps={steps}
        onChange={(picked) => changeReportDraft({ choice: picked })}
      />
      <Unreadable count={log.unreadable} />
      {!report && <Waiting />}
      {report && events.length === 0 && (
        <Placard
          icon="document-text-outline"
          title={t('report.empty')}
          help={t('report.emptyHelp')}
          action={log.events.length > 0 ? showAll : undefined}
        />
      )}
      {report && events.length > 0 && <Overview figures={report.figures} />}
      <Card>
        <ReportOptions request={request} />
        {report && isReady && (
          <Fold
            icon="chatbox-ellipses-outline"
            title={t('report.summaryText')}
            detail={t('report.summaryHelp')}
          >
            <Text variant="note" selectable>
              {summaryText(report)}
            </Text>
          </Fold>
        )}
        <ListItem
          icon="grid-outline"
          title={t('report.csv')}
          detail={t('report.csvHelp')}
          disabled={!isReady}
          onPress={() => setExporting('csv')}
        />
        <HelpLink />
      </Card>
      {!isLabelValid && <Banner tone="red" text={t('report.reporterInvalid')} />}
      {report && events.length > 0 && <PreviewHeading report={report} />}
    </Column>
  );

  return (
    <FixedPage
      inTab
      actions={[
        { title: t('report.copy'), variant: 'secondary', disabled: !isReady, onPress: copySummary },
        { title: t('report.pdf'), disabled: !isReady, onPress: () => setExporting('pdf') },
      ]}
    >
      <PreviewList events={events} report={report} header={header} />
      {exporting && (
        <ShareDialog make={makers[exporting]} onClose={() => setExporting(undefined)} />
      )}
    </FixedPage>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
