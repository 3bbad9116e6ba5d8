import type { Dispute } from '@/domain/dispute';
import { compareEvents, type NoiseEvent } from '@/domain/event';
import { inBatches, pacer } from '@/lib/job';
import { showTimeline } from '@/lib/navigation';
import type { Note } from '@/notes/note';
import { eventOf } from '@/notes/review';
import { clearNotes, useNotesStore } from '@/stores/notes.store';
import { revealEvent } from '@/stores/timeline.store';
import { useSaveEvents } from '../mutations/useEventWrites';
import { useJob } from '../useJob';
import { useToast } from '../useToast';
import { useWording } from '../useWording';

interface NotesAdding {
  isAdding: boolean;
  /** Saves them all or none, then shows the newest in Timeline. */
  add: (notes: readonly Note[]) => void;
}

export function useAddNotes(dispute: Dispute): NotesAdding {
  const { t } = useWording();
  const toast = useToast();
  const save = useSaveEvents();
  const { progress, run } = useJob();

  const add = (notes: readonly Note[]): void =>
    run(async (job) => {
      const { decisions } = useNotesStore.getState();
      const events: NoiseEvent[] = [];
      await inBatches(notes, pacer(job), (batch) => {
        events.push(...batch.map((note) => eventOf(note, decisions.get(note.key), dispute.id)));
      });
      const onSuccess = (): void => {
        toast.success(t('notes.added', { count: events.length }));
        revealEvent(events.reduce((a, b) => (compareEvents(a, b) > 0 ? a : b)));
        showTimeline();
        clearNotes();
      };
      save.mutate(events, { onSuccess });
    });
  return { add, isAdding: progress !== null || save.isPending || save.isSuccess };
}
