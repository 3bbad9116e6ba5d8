import type { ReactNode } from 'react';
import { WithOpenDispute } from '@/components/common/WithOpenDispute';
import { CorrectNote } from '@/components/notes/CorrectNote';

export default function CorrectNoteRoute(): ReactNode {
  return <WithOpenDispute view={CorrectNote} />;
}
