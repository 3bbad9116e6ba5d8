import { useState, type ReactNode } from 'react';
import { useReport } from '@/hooks/report/useReport';
import { useCopy } from '@/hooks/useCopy';
import type { MakeFiles } from '@/hooks/useShareFlow';
import { useWording } from '@/hooks/useWording';
import { writeCsv } from '@/report/csv';
import { printReport } from '@/report/pdf/printReport';
import { summaryText } from '@/report/summary';
import { useServices } from '@/services/services';
import { FixedPage } from '../common/Page';
import { ShareDialog } from '../common/ShareDialog';
import type { RecordsProps } from '../common/WithRecords';
import { ReportView } from './ReportView';

export function ReportPage({ records }: RecordsProps): ReactNode {
  const { t } = useWording();
  const { printer, files } = useServices();
  const copy = useCopy();
  const { latest, ...shown } = useReport(records);
  const [exporting, setExporting] = useState<'pdf' | 'csv'>();
  const disabled = !shown.isReady;

  const makers: Record<'pdf' | 'csv', MakeFiles> = {
    pdf: (job) => printReport(latest(), printer, job),
    csv: async (job) => [await writeCsv(latest(), files, job)],
  };
  const copySummary = (): void => copy(summaryText(latest()), t('report.copied'));

  return (
    <FixedPage
      inTab
      actions={[
        { title: t('report.copy'), variant: 'secondary', disabled, onPress: copySummary },
        { title: t('report.pdf'), disabled, onPress: () => setExporting('pdf') },
      ]}
    >
      <ReportView {...shown} unreadable={records.log.unreadable} onExport={setExporting} />
      {exporting && (
        <ShareDialog make={makers[exporting]} onClose={() => setExporting(undefined)} />
      )}
    </FixedPage>
  );
}
