import { useState, type ReactNode } from 'react';
import type { NoiseType } from '@/domain/event';
import { revised } from '@/domain/record';
import { useSaveEvents } from '@/hooks/mutations/useEventWrites';
import { useWording } from '@/hooks/useWording';
import { ErrorBanner } from '../common/ErrorBanner';
import { TypeChoice } from '../events/TypeChoice';
import { Banner } from '../ui/Banner';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import type { SelectionActionProps } from './selectionAction';

export function SetTypeSheet(props: SelectionActionProps): ReactNode {
  const { events, hiddenNote, onDone, onCancel } = props;
  const { t } = useWording();
  const save = useSaveEvents();
  const [type, setType] = useState<NoiseType | null>(null);
  const count = events.length;
  const replaced = events.filter((event) => event.type !== null && event.type !== type).length;
  const apply = (): void =>
    save.mutate(
      events.map((event) => revised(event, { type })),
      { onSuccess: () => onDone(t('timeline.changed', { count })) },
    );

  return (
    <Sheet
      title={t('timeline.typeFor', { count })}
      onDismiss={onCancel}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: onCancel },
        { title: t('action.save'), disabled: !type || save.isPending, onPress: apply },
      ]}
    >
      {hiddenNote !== undefined && <Text color="secondary">{hiddenNote}</Text>}
      <TypeChoice value={type} onChange={setType} />
      {replaced > 0 && <Banner text={t('timeline.replacesType', { count: replaced })} />}
      <ErrorBanner error={save.error} />
    </Sheet>
  );
}
