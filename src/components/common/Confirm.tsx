import { useState, type ReactNode } from 'react';
import type { Write } from '@/hooks/mutations/useWrite';
import { useWording } from '@/hooks/useWording';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { ErrorBanner } from './ErrorBanner';

interface DiscardDialogProps {
  title?: string;
  help?: string;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ title, help, onKeep, onDiscard }: DiscardDialogProps): ReactNode {
  const { t } = useWording();
  return (
    <Dialog
      title={title ?? t('state.leave')}
      onDismiss={onKeep}
      actions={[
        { title: t('action.keepEditing'), variant: 'secondary', onPress: onKeep },
        { title: t('action.discard'), variant: 'danger', onPress: onDiscard },
      ]}
    >
      <Text color="secondary">{help ?? t('state.leaveHelp')}</Text>
    </Dialog>
  );
}

interface Deletion<T> {
  question: string;
  help?: string;
  write: Write<T>;
  target: T;
  onDeleted?: () => void;
}

/** Deletes a record after saying that there is no way back. */
export function DeleteDialog<T>(props: Deletion<T> & { onCancel: () => void }): ReactNode {
  const { question, help, write, target, onDeleted, onCancel } = props;
  const { t } = useWording();
  return (
    <Dialog
      title={question}
      onDismiss={onCancel}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: onCancel },
        {
          title: t('action.delete'),
          variant: 'danger',
          disabled: write.isPending,
          onPress: () => write.mutate(target, { onSuccess: onDeleted }),
        },
      ]}
    >
      <Text color="secondary">{[help, t('state.permanent')].filter(Boolean).join(' ')}</Text>
      <ErrorBanner error={write.error} />
    </Dialog>
  );
}

export function DeleteButton<T>({
  title,
  ...deletion
}: Deletion<T> & { title: string }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button title={title} variant="danger" icon="trash-outline" onPress={() => setAsking(true)} />
      {isAsking && !deletion.write.isSuccess && (
        <DeleteDialog {...deletion} onCancel={() => setAsking(false)} />
      )}
    </>
  );
}
