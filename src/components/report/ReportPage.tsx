import { useState, type ReactNode } from 'react';
import { useReport } from '@/hooks/report/useReport';
import { useCopy } from '@/hooks/useCopy';
import { useWording } from '@/hooks/useWording';
import type { Report } from '@/report/model';
import { summaryText } from '@/report/summary';
import { FixedPage } from '../common/Page';
import type { RecordsProps } from '../common/WithRecords';
import { ExportDialog, type ReportExport } from './ExportDialog';
import { ReportStatus } from './ReportStatus';
import { ReportView } from './ReportView';
import { StepOffer } from './StepOffer';

export function ReportPage({ records }: RecordsProps): ReactNode {
  const { t } = useWording();
  const copy = useCopy();
  const { report, events, obstacle, isReady, latest } = useReport(records);
  const [exporting, setExporting] = useState<ReportExport>();
  const [shared, setShared] = useState<Report>();
  const disputeId = records.dispute.id;
  const disabled = !isReady;

  const copySummary = (): void => copy(summaryText(latest()), t('report.copied'));
  const createPdf = (): void => setExporting({ format: 'pdf', report: latest() });

  return (
    <FixedPage
      inTab
      actions={[
        { title: t('report.copy'), variant: 'secondary', disabled, onPress: copySummary },
        { title: t('report.pdf'), disabled, onPress: createPdf },
      ]}
    >
      <ReportView {...{ records, report, events, disabled }} onExport={setExporting} />
      {shared && (
        <StepOffer disputeId={disputeId} report={shared} onClose={() => setShared(undefined)} />
      )}
      <ReportStatus {...{ disputeId, report, obstacle }} />
      {exporting && (
        <ExportDialog
          {...exporting}
          onClose={() => setExporting(undefined)}
          onShared={() => {
            setExporting(undefined);
            setShared(exporting.report);
          }}
        />
      )}
    </FixedPage>
  );
}
