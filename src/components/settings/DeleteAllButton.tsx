import { useState, type ReactNode } from 'react';
import { useDeleteAll } from '@/hooks/mutations/useDeleteAll';
import { useWording } from '@/hooks/useWording';
import { useIsMeasuring } from '@/stores/capture.store';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

function TypedConfirmation({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useWording();
  const deleteAll = useDeleteAll();
  const [typed, setTyped] = useState('');
  const word = t('wipe.word');
  const isConfirmed = typed.normalize('NFKC').trim().toUpperCase() === word;
  return (
    <Dialog
      title={t('wipe.title')}
      onDismiss={onCancel}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: onCancel },
        {
          title: t('action.delete'),
          variant: 'danger',
          disabled: !isConfirmed || deleteAll.isPending,
          onPress: deleteAll.mutate,
        },
      ]}
    >
      <Text color="secondary">{t('wipe.help')}</Text>
      <Text variant="strong">{t('state.permanent')}</Text>
      <TextField
        label={t('wipe.prompt', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
}

export function DeleteAllButton(): ReactNode {
  const { t } = useWording();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        title={t('wipe.action')}
        variant="danger"
        icon="trash-outline"
        disabled={useIsMeasuring()}
        onPress={() => setAsking(true)}
      />
      {isAsking && <TypedConfirmation onCancel={() => setAsking(false)} />}
    </>
  );
}
