import { useState, type ReactNode } from 'react';
import type { Write } from '@/hooks/mutations/useWrite';
import { useWording } from '@/hooks/useWording';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { Failure } from './Failure';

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

interface DeleteButtonProps<T> {
  title: string;
  question: string;
  help?: string;
  write: Write<T>;
  target: T;
  onDeleted?: () => void;
}

/** Deletes a record after saying that there is no way back. */
export function DeleteButton<T>({
  title,
  question,
  help,
  write,
  target,
  onDeleted,
}: DeleteButtonProps<T>): ReactNode {
  const { t } = useWording();
  const [isAsking, setAsking] = useState(false);
  const cancel = (): void => setAsking(false);
  return (
    <>
      <Button title={title} variant="danger" icon="trash-outline" onPress={() => setAsking(true)} />
      {isAsking && !write.isSuccess && (
        <Dialog
          title={question}
          onDismiss={cancel}
          actions={[
            { title: t('action.cancel'), variant: 'secondary', onPress: cancel },
            {
              title: t('action.delete'),
              variant: 'danger',
              disabled: write.isPending,
              onPress: () => write.mutate(target, { onSuccess: onDeleted }),
            },
          ]}
        >
          <Text color="secondary">{[help, t('state.permanent')].filter(Boolean).join(' ')}</Text>
          <Failure error={write.error} />
        </Dialog>
      )}
    </>
  );
}
