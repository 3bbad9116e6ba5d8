import type { ReactNode } from 'react';
import { WithRecords } from '@/components/common/WithRecords';
import { Patterns } from '@/components/patterns/Patterns';

export default function PatternsRoute(): ReactNode {
  return <WithRecords view={Patterns} />;
}
