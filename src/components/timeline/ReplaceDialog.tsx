import type { ReactNode } from 'react';
import type { DetailsMode, FieldChange } from '@/domain/episodeDetails';
import { useWording } from '@/hooks/useWording';
import type { ButtonProps } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

interface ReplaceDialogProps {
  changes: readonly FieldChange[];
  onChoose: (mode: DetailsMode) => void;
  onCancel: () => void;
}

/** Asks before an episode's details take the place of any that its events have. */
export function ReplaceDialog({ changes, onChoose, onCancel }: ReplaceDialogProps): ReactNode {
  const { t } = useWording();
  const choice = (mode: DetailsMode, variant: ButtonProps['variant']): ButtonProps => ({
    title: t(`timeline.episode.${mode}`),
    variant,
    onPress: () => onChoose(mode),
  });
  const hasBlanks = changes.some(({ blank }) => blank.length > 0);
  const causes = changes
    .filter(({ taken }) => taken.length > 0)
    .map(({ field, taken }) => t(`timeline.episode.replaces.${field}`, { count: taken.length }));

  return (
    <Dialog
      title={t('timeline.episode.replaceTitle')}
      onDismiss={onCancel}
      actions={[
        { title: t('action.keepEditing'), variant: 'secondary', onPress: onCancel },
        choice('replace', 'danger'),
        ...(hasBlanks ? [choice('fillBlanks', 'primary')] : []),
      ]}
    >
      <Text color="secondary">{causes.join('\n')}</Text>
    </Dialog>
  );
}
