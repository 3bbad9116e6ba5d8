import type { ReactNode } from 'react';
import { WithOpenDispute } from '@/components/common/WithOpenDispute';
import { PasteForm } from '@/components/notes/PasteForm';

export default function PasteNotesRoute(): ReactNode {
  return <WithOpenDispute view={PasteForm} />;
}
