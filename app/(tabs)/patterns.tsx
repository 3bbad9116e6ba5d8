import type { ReactNode } from 'react';
import { WithRecords } from '@/components/common/WithRecords';
import { Patterns } from '@/components/patterns/Patterns';

export default function PatternsScreen(): ReactNode {
  return <WithRecords firstSpan="month" view={Patterns} />;
}
