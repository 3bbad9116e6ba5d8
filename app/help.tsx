import type { ReactNode } from 'react';
import { Page } from '@/components/common/Page';
import { CenterCard } from '@/components/help/CenterCard';
import { ProcessCards } from '@/components/help/ProcessCards';

export default function HelpRoute(): ReactNode {
  return (
    <Page>
      <CenterCard />
      <ProcessCards />
    </Page>
  );
}
