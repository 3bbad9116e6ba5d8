import { useQueryClient } from '@tanstack/react-query';
import type { Dispute } from '@/domain/dispute';
import { timingBoundsOf } from '@/domain/timingRules';
import { readNotes } from '@/notes/readNotes';
import { useServices } from '@/services/services';
import { useNotesStore, type NotesDraft } from '@/stores/notes.store';
import { logQuery } from '../queries/logQuery';
import { useJob, type JobRunner } from '../useJob';

interface NotesReading extends Pick<JobRunner, 'progress' | 'error'> {
  /** Reads the draft with these changes, and keeps them together with the result. */
  read: (changes: Partial<Pick<NotesDraft, 'text' | 'answers'>>, onRead?: () => void) => void;
}

export function useNotesReading(dispute: Dispute): NotesReading {
  const { repository } = useServices();
  const client = useQueryClient();
  const { progress, error, run } = useJob();

  const read: NotesReading['read'] = (changes, onRead) =>
    run(async (job) => {
      const { text, answers } = { ...useNotesStore.getState(), ...changes };
      const { events } = await client.fetchQuery(logQuery(repository, dispute.id));
      const reading = await readNotes(
        { text, answers, events, bounds: timingBoundsOf(dispute) },
        job,
      );
      useNotesStore.setState({ text, answers, reading });
      onRead?.();
    });
  return { progress, error, read };
}
