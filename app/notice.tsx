import { useState, type ReactNode } from 'react';
import { Page } from '@/components/common/Page';
import { FirstLaunch } from '@/components/notice/FirstLaunch';
import { NoticePoints } from '@/components/notice/NoticePoints';
import { useSettings } from '@/hooks/queries/useSettings';

export default function NoticeRoute(): ReactNode {
  const [isFirstLaunch] = useState(useSettings().disclaimerAcceptedAt === null);
  if (isFirstLaunch) return <FirstLaunch />;
  return (
    <Page>
      <NoticePoints />
    </Page>
  );
}
