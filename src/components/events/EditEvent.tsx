import type { ReactNode } from 'react';
import type { Dispute } from '@/domain/dispute';
import { editedEvent, toFormValues, type EventFields } from '@/domain/editing';
import type { NoiseEvent } from '@/domain/event';
import { useDeleteEvents, useSaveEvents } from '@/hooks/mutations/useEventWrites';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { revealEvent } from '@/stores/timeline.store';
import { DeleteButton } from '../common/Confirm';
import { EventFacts } from './EventFacts';
import { EventForm } from './EventForm';

interface EditEventProps {
  dispute: Dispute;
  event: NoiseEvent;
}

export function EditEvent({ dispute, event }: EditEventProps): ReactNode {
  const { t, dateTime } = useWording();
  const toast = useToast();
  const save = useSaveEvents();
  const remove = useDeleteEvents();

  const submit = (fields: EventFields, isChanged: boolean): void => {
    if (!isChanged) return goBack();
    const edited = editedEvent(event, fields);
    const onSuccess = (): void => {
      toast.success(t('event.saved', { at: dateTime(edited.startedAt) }));
      // Otherwise the list stays as it is, for someone working through "No type yet".
      if (edited.startedAt !== event.startedAt) revealEvent(edited);
    };
    return save.mutate([edited], { onSuccess });
  };

  return (
    <EventForm
      dispute={dispute}
      event={event}
      defaultValues={toFormValues(event)}
      actions={[{ title: t('action.save'), disabled: save.isPending, onSubmit: submit }]}
      header={<EventFacts event={event} />}
      footer={
        <DeleteButton
          title={t('event.delete')}
          question={t('event.confirmDelete')}
          write={remove}
          target={[event]}
        />
      }
      isDone={save.isSuccess || remove.isSuccess}
      onDone={goBack}
    />
  );
}
