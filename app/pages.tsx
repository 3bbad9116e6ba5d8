import type { ReactNode } from 'react';
import { WithRecords } from '@/components/common/WithRecords';
import { PageViewer } from '@/components/report/PageViewer';

export default function PagesRoute(): ReactNode {
  return <WithRecords view={PageViewer} />;
}
