import type { ReactNode } from 'react';
import { useDisputes } from '@/hooks/queries/useDisputes';
import { useDisputePrompt } from '@/hooks/useDisputePrompt';
import { Page } from '../common/Page';
import { Placard } from '../common/Placard';
import { Unreadable } from '../common/ReadFailure';

/** Asks the person to create, choose or reopen a dispute. */
export function DisputeNeeded(): ReactNode {
  const prompt = useDisputePrompt();
  return (
    <Page>
      <Unreadable count={useDisputes().unreadable} of="unreadableDisputes" />
      {prompt && <Placard icon="folder-open-outline" {...prompt} />}
    </Page>
  );
}
