import type { ReactNode } from 'react';
import { WithRecords } from '@/components/common/WithRecords';
import { ReportPage } from '@/components/report/ReportPage';

export default function ReportRoute(): ReactNode {
  return <WithRecords view={ReportPage} />;
}
