import type { ReactNode } from 'react';
import { WithRecords } from '@/components/common/WithRecords';
import { StepList } from '@/components/steps/StepList';

export default function StepsRoute(): ReactNode {
  return <WithRecords view={StepList} />;
}
