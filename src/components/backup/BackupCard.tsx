import { useRef, useState, type ReactNode } from 'react';
import { writeBackup } from '@/backup/writeBackup';
import type { Timestamp } from '@/domain/localTime';
import type { Settings } from '@/domain/settings';
import { useCountNewerThan } from '@/hooks/backup/useCountNewerThan';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useDisputes } from '@/hooks/queries/useDisputes';
import { useSettings } from '@/hooks/queries/useSettings';
import type { MakeFiles } from '@/hooks/useShareFlow';
import { useWording } from '@/hooks/useWording';
import { useServices } from '@/services/services';
import { UnreadableBanner } from '../common/ReadFailure';
import { ShareDialog } from '../common/ShareDialog';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Text } from '../ui/Text';
import { RestoreButton } from './RestoreButton';

export function BackupCard(): ReactNode {
  const { t, dateTime } = useWording();
  const { repository, files } = useServices();
  const { lastBackupAt } = useSettings();
  const hasDisputes = useDisputes().disputes.length > 0;
  const saveSettings = useSaveSettings();
  const newer = useCountNewerThan(lastBackupAt);
  const [isSharing, setSharing] = useState(false);
  const [leftOut, setLeftOut] = useState(0);
  // The share sheet doesn't say if it was cancelled, so the person can put the last date back.
  const [before, setBefore] = useState<Pick<Settings, 'lastBackupAt'>>();
  const madeAt = useRef<Timestamp>(null);

  const make: MakeFiles = async (job) => {
    const { file, exportedAt, unreadable } = await writeBackup(repository, files, job);
    madeAt.current = exportedAt;
    setLeftOut(unreadable);
    return [file];
  };
  // A file that never reached the share sheet is no backup.
  const onShared = (): void => {
    setSharing(false);
    setBefore({ lastBackupAt });
    saveSettings.mutate({ lastBackupAt: madeAt.current });
  };
  const takeBack = (): void =>
    saveSettings.mutate({ ...before }, { onSuccess: () => setBefore(undefined) });
  const newerText = newer ? t('backup.newer', { count: newer }) : t('backup.noneNewer');

  return (
    <Card title={t('backup.title')}>
      <Row gap="md">
        <IconCircle icon="archive-outline" tone={lastBackupAt && newer === 0 ? 'green' : 'amber'} />
        {lastBackupAt ? (
          <TitleAndDetail
            title={t('backup.last', { at: dateTime(lastBackupAt) })}
            detail={newer === undefined ? t('state.loading') : newerText}
          />
        ) : (
          <TitleAndDetail title={t('backup.never')} />
        )}
      </Row>
      {before && (
        <Banner
          tone="accent"
          text={t('backup.check')}
          actions={[{ title: t('backup.notKept'), onPress: takeBack }]}
        />
      )}
      <UnreadableBanner count={leftOut} />
      <Text variant="note" color="secondary">
        {`${t('backup.help')} ${t('backup.readable')}`}
      </Text>
      <Button
        title={t('backup.save')}
        icon="share-outline"
        disabled={!hasDisputes}
        onPress={() => setSharing(true)}
      />
      <RestoreButton />
      {isSharing && (
        <ShareDialog make={make} onShared={onShared} onClose={() => setSharing(false)}>
          <Banner icon="lock-open" text={t('backup.readable')} />
        </ShareDialog>
      )}
    </Card>
  );
}
