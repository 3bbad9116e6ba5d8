import type { ReactNode } from 'react';
import { useDisputes } from '@/hooks/queries/useDisputes';
import { useDisputePrompt } from '@/hooks/useDisputePrompt';
import { Page } from '../common/Page';
import { UnreadableBanner } from '../common/ReadFailure';
import { StatusMessage } from '../common/StatusMessage';
import { DisputeSwitcher } from './DisputeSwitcher';

/** Asks the person to create, choose or reopen a dispute. */
export function DisputeNeeded(): ReactNode {
  const { switcher, ...prompt } = useDisputePrompt();
  return (
    <Page>
      <UnreadableBanner count={useDisputes().unreadable} of="unreadableDisputes" />
      <StatusMessage icon="folder-open-outline" {...prompt} />
      {switcher && <DisputeSwitcher {...switcher} />}
    </Page>
  );
}
