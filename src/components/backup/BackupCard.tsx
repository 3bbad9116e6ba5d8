import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { BackupStatus } from './BackupStatus';
import { RestoreButton } from './RestoreButton';
import { RestoreNotice } from './RestoreNotice';
import { SaveBackupButton } from './SaveBackupButton';

export function BackupCard(): ReactNode {
  const { t } = useWording();
  return (
    <Card title={t('backup.title')}>
      <BackupStatus />
      <Text variant="note" color="secondary">
        {`${t('backup.help')} ${t('backup.readable')}`}
      </Text>
      <SaveBackupButton />
      <RestoreNotice canDismiss />
      <RestoreButton />
    </Card>
  );
}
