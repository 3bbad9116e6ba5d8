import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { Dispute } from '@/domain/dispute';
import { formValuesAfter, newEvent, toFormValues, type EventFields } from '@/domain/editing';
import type { NoiseEvent } from '@/domain/event';
import { useSaveEvents } from '@/hooks/mutations/useEventWrites';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { showTimeline } from '@/lib/navigation';
import { revealEvent } from '@/stores/timeline.store';
import { space } from '@/theme/tokens';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { EventForm } from './EventForm';

/** The Past event screen, for one manual event or several in a row. */
export function AddEvent({ dispute }: { dispute: Dispute }): ReactNode {
  const { t, dateTime } = useWording();
  const toast = useToast();
  const save = useSaveEvents();
  // One identity for the life of a form, so that a retry can't add a second event.
  const [form, setForm] = useState(() => ({ id: uuid(), values: toFormValues(), isFirst: true }));
  const [isDone, setDone] = useState(false);

  const add = (fields: EventFields, then: (added: NoiseEvent) => void): void => {
    const added = newEvent(form.id, { ...fields, disputeId: dispute.id, source: 'manual' });
    const onSuccess = (): void => {
      toast.success(t('event.saved', { at: dateTime(added.startedAt) }));
      revealEvent(added);
      then(added);
    };
    save.mutate([added], { onSuccess });
  };
  const startAnother = (added: NoiseEvent): void =>
    setForm({ id: uuid(), values: formValuesAfter(added), isFirst: false });
  const finish = (): void => setDone(true);
  // Untouched, a later form only repeats the event before it.
  const isMeant = (isChanged: boolean): boolean => isChanged || form.isFirst;

  return (
    <EventForm
      key={form.id}
      dispute={dispute}
      defaultValues={form.values}
      actions={[
        {
          title: t('event.addAnother'),
          variant: 'secondary',
          disabled: save.isPending,
          onSubmit: (fields, isChanged) => isMeant(isChanged) && add(fields, startAnother),
        },
        {
          title: t('action.save'),
          disabled: save.isPending,
          onSubmit: (fields, isChanged) => (isMeant(isChanged) ? add(fields, finish) : finish()),
        },
      ]}
      header={
        <Card style={styles.paste}>
          <ListItem
            icon="clipboard-outline"
            title={t('timeline.paste')}
            detail={t('timeline.pasteHelp')}
            // A half-filled form left underneath would block the way back to Timeline.
            onPress={() => router.replace('/events/paste')}
          />
        </Card>
      }
      isDone={isDone}
      onDone={showTimeline}
    />
  );
}

const styles = StyleSheet.create({ paste: { paddingVertical: space.sm } });
