import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Dispute } from '@/domain/dispute';
import { toFormValues, type EventFields } from '@/domain/editing';
import { clockOf, dateOf, withWallClock } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { eventOf } from '@/notes/review';
import { decide, useNotesStore } from '@/stores/notes.store';
import { EventForm } from '../events/EventForm';
import { Banner } from '../ui/Banner';

/** The event form, for a note that has not been added yet. */
export function CorrectNote({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useWording();
  const params = useLocalSearchParams<{ note: string }>();
  const { reading, decisions } = useNotesStore();
  const [isDone, setDone] = useState(false);
  const note = reading?.notes.find(({ key }) => key === params.note);
  if (!note) return <Redirect href="/events/paste" />;

  const event = eventOf(note, decisions.get(note.key), dispute.id);
  const correct = ({ startedAt: at, ...fields }: EventFields): void => {
    const startedAt = withWallClock(event.startedAt, dateOf(at), clockOf(at));
    decide([note], { correction: { ...fields, startedAt }, isTicked: true });
    setDone(true);
  };

  return (
    <EventForm
      dispute={dispute}
      defaultValues={toFormValues(event)}
      actions={[{ title: t('action.done'), onSubmit: correct }]}
      header={
        <Banner
          tone="accent"
          icon="clipboard-outline"
          title={t('notes.line', { line: note.line })}
          text={note.text}
        />
      }
      isDone={isDone}
      onDone={goBack}
    />
  );
}
