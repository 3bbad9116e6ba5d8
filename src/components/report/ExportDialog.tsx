import type { ReactNode } from 'react';
import type { MakeFiles } from '@/hooks/useShareFlow';
import { useWording } from '@/hooks/useWording';
import { writeCsv } from '@/report/csv';
import { missingNote } from '@/report/facts';
import type { Report } from '@/report/model';
import { printReport } from '@/report/pdf/printReport';
import { useServices } from '@/services/services';
import { ShareDialog } from '../common/ShareDialog';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

export interface ReportExport {
  format: 'pdf' | 'csv';
  /** As it was when its button was tapped, so that midnight changes nothing. */
  report: Report;
}

interface ExportDialogProps extends ReportExport {
  onClose: () => void;
  onShared: () => void;
}

export function ExportDialog({ format, report, ...dialog }: ExportDialogProps): ReactNode {
  const words = useWording();
  const { printer, files } = useServices();
  const missing = missingNote(report, words);
  const make: MakeFiles = async (job) =>
    format === 'pdf' ? printReport(report, printer, job) : [await writeCsv(report, files, job)];
  return (
    <ShareDialog {...dialog} make={make}>
      <Text variant="label">
        {`${words.period(report.period)} · ${words.t('terms.events', { count: report.figures.count })}`}
      </Text>
      {missing !== null && <Banner text={missing} />}
    </ShareDialog>
  );
}
