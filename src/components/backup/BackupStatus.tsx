import type { ReactNode } from 'react';
import { isWhole } from '@/backup/snapshot';
import { useBackupStatus, useConfirmBackup } from '@/hooks/backup/useBackupStatus';
import { useWording } from '@/hooks/useWording';
import { ErrorBanner } from '../common/ErrorBanner';
import { UnreadableBanner } from '../common/ReadFailure';
import { Banner } from '../ui/Banner';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';

export function BackupStatus(): ReactNode {
  const { t, dateTime } = useWording();
  const { status, error } = useBackupStatus();
  const confirm = useConfirmBackup();
  if (error) return <ErrorBanner error={error} />;

  const isSafe = status?.isConfirmed && status.newer === 0 && isWhole(status.gaps);
  return (
    <>
      <Row gap="md">
        <IconCircle icon="archive-outline" tone={isSafe ? 'green' : 'amber'} />
        {status ? (
          <TitleAndDetail
            title={t('backup.last', { at: dateTime(status.exportedAt) })}
            detail={
              status.newer ? t('backup.newer', { count: status.newer }) : t('backup.noneNewer')
            }
          />
        ) : (
          <TitleAndDetail title={t(status === null ? 'backup.never' : 'state.loading')} />
        )}
      </Row>
      {status?.isConfirmed === false && (
        <Banner
          tone="accent"
          icon="help-circle"
          text={t('backup.check')}
          actions={[
            { title: t('backup.notKept'), onPress: () => confirm.mutate(false) },
            { title: t('backup.kept'), onPress: () => confirm.mutate(true) },
          ]}
        />
      )}
      <UnreadableBanner count={status?.gaps.unreadableRecords ?? 0} />
    </>
  );
}
