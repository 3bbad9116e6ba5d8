import type { ReactNode } from 'react';
import { BackupCard } from '@/components/backup/BackupCard';
import { Page } from '@/components/common/Page';
import { DisputePicker } from '@/components/disputes/DisputePicker';
import { AboutCard } from '@/components/settings/AboutCard';
import { CalibrationCard } from '@/components/settings/CalibrationCard';
import { DeleteAllButton } from '@/components/settings/DeleteAllButton';
import { DisplayCard } from '@/components/settings/DisplayCard';
import { Card } from '@/components/ui/Card';
import { useWording } from '@/hooks/useWording';

export default function SettingsRoute(): ReactNode {
  const { t } = useWording();
  return (
    <Page inTab>
      <Card title={t('settings.disputes')}>
        <DisputePicker />
      </Card>
      <BackupCard />
      <CalibrationCard />
      <DisplayCard />
      <AboutCard />
      <DeleteAllButton />
    </Page>
  );
}
