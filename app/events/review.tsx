import type { ReactNode } from 'react';
import { WithOpenDispute } from '@/components/common/WithOpenDispute';
import { Review } from '@/components/notes/Review';

export default function ReviewNotesRoute(): ReactNode {
  return <WithOpenDispute view={Review} />;
}
