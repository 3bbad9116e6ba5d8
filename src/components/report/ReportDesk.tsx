import { useState, type ReactNode } from 'react';
import { writeCsv } from '@/backup/csv';
import { useCopy } from '@/hooks/export/useCopy';
import { useReport } from '@/hooks/export/useReport';
import type { MakeFiles } from '@/hooks/export/useShareFlow';
import { useWording } from '@/hooks/useWording';
import { printReport } from '@/report/pdf/printReport';
import { summaryText } from '@/report/summary';
import { useServices } from '@/services/services';
import { FixedPage } from '../common/Page';
import { ShareDialog } from '../common/ShareDialog';
import type { RecordsProps } from '../common/WithRecords';
import { ReportView } from './ReportView';

export function ReportDesk({ records }: RecordsProps): ReactNode {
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
