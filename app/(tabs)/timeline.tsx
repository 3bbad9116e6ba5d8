import type { ReactNode } from 'react';
import { WithRecords } from '@/components/common/WithRecords';
import { Timeline } from '@/components/timeline/Timeline';

export default function TimelineRoute(): ReactNode {
  return <WithRecords view={Timeline} />;
}
