import type { ReactNode } from 'react';
import { describeInvalidBackup, InvalidBackupError } from '@/backup/invalidBackup';
import { useRestoreFlow } from '@/hooks/backup/useRestoreFlow';
import { useWording } from '@/hooks/useWording';
import { describeError } from '@/i18n/errors';
import { useIsMeasuring } from '@/stores/capture.store';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { RestoreReview } from './RestoreReview';

export function RestoreButton({ onRestored }: { onRestored?: () => void }): ReactNode {
  const words = useWording();
  const { t } = words;
  const isMeasuring = useIsMeasuring();
  const flow = useRestoreFlow(onRestored);
  const { progress, error, plan, chosen, offered, close } = flow;
  const cancel = { title: t('action.cancel'), variant: 'secondary', onPress: close } as const;

  function dialog(): ReactNode {
    if (progress !== null) {
      const title = t(plan ? 'restore.working' : 'restore.checking');
      return (
        <Dialog title={title} onDismiss={() => undefined} actions={[cancel]}>
          <ProgressBar fraction={progress} label={title} />
        </Dialog>
      );
    }
    if (error) {
      return (
        <Dialog
          title={t(plan ? 'restore.stopped' : 'restore.refused')}
          onDismiss={close}
          actions={[{ title: t('action.close'), onPress: close }]}
        >
          <Banner
            tone="red"
            text={
              error instanceof InvalidBackupError
                ? describeInvalidBackup(error, words)
                : describeError(error, words)
            }
          />
          <Text color="secondary">{t(plan ? 'restore.runAgain' : 'restore.unchanged')}</Text>
        </Dialog>
      );
    }
    if (offered) {
      return (
        <Dialog
          title={t('restore.done')}
          onDismiss={close}
          actions={[
            { title: t('restore.stay'), variant: 'secondary', onPress: close },
            { title: t('restore.switch'), onPress: () => flow.switchTo(offered) },
          ]}
        >
          <Text color="secondary">{t('restore.switchHelp', { name: offered.name })}</Text>
        </Dialog>
      );
    }
    return (
      plan &&
      chosen && (
        <Dialog
          title={t('restore.review')}
          onDismiss={close}
          actions={[cancel, { title: t('restore.confirm'), onPress: () => flow.restore(chosen) }]}
        >
          <RestoreReview plan={plan} chosen={chosen} onChoose={flow.choose} />
        </Dialog>
      )
    );
  }

  return (
    <>
      <Button
        title={t('restore.action')}
        variant="secondary"
        icon="download-outline"
        disabled={isMeasuring}
        onPress={flow.pickFile}
      />
      {dialog()}
    </>
  );
}
