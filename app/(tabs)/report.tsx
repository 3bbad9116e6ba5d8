import type { ReactNode } from 'react';
import { WithRecords } from '@/components/common/WithRecords';
import { ReportDesk } from '@/components/report/ReportDesk';

export default function ReportScreen(): ReactNode {
  return <WithRecords firstSpan="month" view={ReportDesk} />;
}
