import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import type { Dispute } from '@/domain/dispute';
import {
  earliestDateOf,
  editedEvent,
  eventFormSchema,
  newEvent,
  toFormValues,
} from '@/domain/editing';
import { maxDurationOf, type NoiseEvent } from '@/domain/event';
import { useDeleteEvents, useSaveEvents } from '@/hooks/mutations/useEventWrites';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { DeleteButton } from '../common/Confirm';
import { FormExit } from '../common/FormExit';
import { Page } from '../common/Page';
import { Card } from '../ui/Card';
import { DetailsFields } from './DetailsFields';
import { EventFacts } from './EventFacts';
import { TimingFields } from './TimingFields';

interface EventFormProps {
  dispute: Dispute;
  /** Without one, the form adds a manual event. */
  event?: NoiseEvent;
}

export function EventForm({ dispute, event }: EventFormProps): ReactNode {
  const { t } = useWording();
  const save = useSaveEvents();
  const remove = useDeleteEvents();
  // One identity for the life of the form, so that a retry can't add a second event.
  const [newId] = useState(() => uuid());
  const { control, handleSubmit, setValues, formState } = useForm({
    resolver: zodResolver(eventFormSchema(dispute, event)),
    defaultValues: toFormValues(event),
  });
  const { isDirty } = formState;
  const details = useWatch({ control });

  const submit = handleSubmit((fields) => {
    if (!event)
      save.mutate([newEvent(newId, { ...fields, disputeId: dispute.id, source: 'manual' })]);
    else if (isDirty) save.mutate([editedEvent(event, fields)]);
    else goBack();
  });

  return (
    <Page
      submitCount={formState.submitCount}
      actions={[{ title: t('action.save'), disabled: save.isPending, onPress: submit }]}
    >
      {event && <EventFacts event={event} />}
      <Card>
        <TimingFields
          control={control}
          earliest={earliestDateOf(dispute)}
          maxSec={maxDurationOf(event?.source ?? 'manual')}
          help={event && t('event.editNote')}
        />
      </Card>
      <Card>
        <DetailsFields
          value={details}
          onChange={(changes) => setValues(changes, { shouldDirty: true })}
        />
      </Card>
      {event && (
        <DeleteButton
          title={t('event.delete')}
          question={t('event.confirmDelete')}
          write={remove}
          target={[event]}
        />
      )}
      <FormExit isDirty={isDirty} isDone={save.isSuccess || remove.isSuccess} onDone={goBack} />
    </Page>
  );
}
