import { useState, type ReactNode } from 'react';
import { useShareFlow, type MakeFiles } from '@/hooks/useShareFlow';
import { useWording } from '@/hooks/useWording';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ErrorBanner } from './ErrorBanner';

interface ShareDialogProps {
  make: MakeFiles;
  onClose: () => void;
  /** The share sheet has opened and closed. */
  onShared?: () => void;
  /** More to say beside the defamation warning. */
  children?: ReactNode;
}

/** The one way that a file leaves the app: the warning, then progress, then the share sheet. */
export function ShareDialog({
  make,
  onClose,
  onShared = onClose,
  children,
}: ShareDialogProps): ReactNode {
  const { t } = useWording();
  const { progress, error, parts, opened, begin, sharePart, onHidden } = useShareFlow(
    make,
    onShared,
  );
  const [isLeaving, setLeaving] = useState(false);
  const unshared = parts.filter((file) => !opened.includes(file)).length;
  const cancel = { title: t('action.cancel'), variant: 'secondary', onPress: onClose } as const;
  // A stray tap outside must not throw away minutes of printing.
  const busy = { onDismiss: () => undefined, onHidden };

  if (isLeaving) {
    const stay = (): void => setLeaving(false);
    return (
      <Dialog
        title={t('share.unshared', { count: unshared })}
        onDismiss={stay}
        actions={[
          { title: t('share.keepSharing'), variant: 'secondary', onPress: stay },
          {
            title: t('action.discard'),
            variant: 'danger',
            onPress: opened.length > 0 ? onShared : onClose,
          },
        ]}
      >
        <Text color="secondary">{t('share.unsharedHelp')}</Text>
      </Dialog>
    );
  }
  if (parts.length > 0) {
    const finish = unshared > 0 ? () => setLeaving(true) : onShared;
    return (
      <Dialog
        {...busy}
        title={t('share.parts', { count: parts.length })}
        actions={[{ title: t('action.done'), onPress: finish }]}
      >
        <Text color="secondary">{t('share.partsHelp')}</Text>
        <ErrorBanner error={error} />
        {parts.map((file, index) => (
          <Button
            key={file.name}
            variant="secondary"
            icon={opened.includes(file) ? 'checkmark' : 'share-outline'}
            title={t('share.part', { number: index + 1 })}
            onPress={() => sharePart(file)}
          />
        ))}
      </Dialog>
    );
  }
  if (progress !== null) {
    return (
      <Dialog {...busy} title={t('share.working')} actions={[cancel]}>
        <ProgressBar fraction={progress} label={t('share.working')} />
      </Dialog>
    );
  }
  if (error) {
    return (
      <Dialog
        title={t('share.failed')}
        onDismiss={onClose}
        actions={[cancel, { title: t('action.retry'), onPress: begin }]}
      >
        <ErrorBanner error={error} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('share.title')}
      onDismiss={onClose}
      actions={[cancel, { title: t('share.share'), onPress: begin }]}
    >
      <Text color="secondary">{t('notice.defamation.text')}</Text>
      {children}
    </Dialog>
  );
}
