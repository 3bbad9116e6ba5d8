import type { ReactNode } from 'react';
import { describeInvalidBackup, InvalidBackupError } from '@/backup/invalidBackup';
import { tallyOf, type RestorePlan } from '@/backup/restore';
import { useRestoreFlow } from '@/hooks/backup/useRestoreFlow';
import { useWording } from '@/hooks/useWording';
import { describeError } from '@/i18n/errors';
import { useIsMeasuring } from '@/stores/capture.store';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function PlanSummary({ plan }: { plan: RestorePlan }): ReactNode {
  const { t, dateTime } = useWording();
  const tallies = (['disputes', 'events', 'steps'] as const).map((kind) => ({
    kind,
    ...tallyOf(plan, kind),
  }));
  const hasChanges = tallies.some(({ added, updated }) => added + updated > 0);
  return (
    <>
      {tallies.map(({ kind, added, updated }) => (
        <Row key={kind} wrap accessible>
          <Text variant="strong" fill>
            {t(`restore.kinds.${kind}`)}
          </Text>
          <Text variant="note">{t('restore.tally', { added, updated })}</Text>
        </Row>
      ))}
      <Text variant="note" color="secondary">
        {hasChanges ? t('restore.from', { at: dateTime(plan.exportedAt) }) : t('restore.nothing')}
      </Text>
    </>
  );
}

export function RestoreButton({ onRestored }: { onRestored?: () => void }): ReactNode {
  const words = useWording();
  const { t } = words;
  const isMeasuring = useIsMeasuring();
  const { progress, error, plan, choose, restore, close } = useRestoreFlow(onRestored);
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
    return (
      plan && (
        <Dialog
          title={t('restore.review')}
          onDismiss={close}
          actions={[cancel, { title: t('restore.confirm'), onPress: () => restore(plan) }]}
        >
          <PlanSummary plan={plan} />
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
        onPress={choose}
      />
      {dialog()}
    </>
  );
}
