import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsBackupDue } from '@/hooks/backup/useIsBackupDue';
import { useWording } from '@/hooks/useWording';
import { size } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** One quiet line that leads to Settings, once enough records are in no backup. */
export function BackupReminder(): ReactNode {
  const { t } = useWording();
  return (
    useIsBackupDue() && (
      <Touchable aria-label={t('backup.reminder')} onPress={() => router.navigate('/settings')}>
        <Icon name="archive-outline" size={size.smallIcon} />
        <Text variant="note" color="secondary" fill>
          {t('backup.reminder')}
        </Text>
        <Icon name="chevron-forward" color="tertiary" size={size.smallIcon} />
      </Touchable>
    )
  );
}
