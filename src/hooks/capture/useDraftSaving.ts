import { detailsSchema, MEMO_LIMIT } from '@/domain/event';
import { revised } from '@/domain/record';
import { cleanText, textLength } from '@/domain/text';
import { closeDraft, putDraft, useDraftsStore, type Draft } from '@/stores/drafts.store';
import { useSaveEvents } from '../mutations/useEventWrites';

interface DraftSaving {
  isSaving: boolean;
  /** Saves what was entered and closes the sheet, unless the memo is too long. */
  save: (draft: Draft) => void;
  /** The phone was put down: clears the way for the next tap, and loses nothing typed. */
  flushDrafts: () => void;
}

const isTooLong = ({ changes }: Draft): boolean => textLength(changes.memo ?? '') > MEMO_LIMIT;

export function useDraftSaving(): DraftSaving {
  const saveEvents = useSaveEvents();

  async function settle(draft: Draft): Promise<void> {
    const { event, changes, isStored } = draft;
    const entered = { ...event, ...changes };
    const memo = Array.from(cleanText(entered.memo ?? ''))
      .slice(0, MEMO_LIMIT)
      .join('');
    const hasChanges = Object.keys(changes).length > 0;
    try {
      const details = detailsSchema.parse({ ...entered, memo });
      if (!isStored) await saveEvents.mutateAsync([{ ...event, ...details }]);
      else if (hasChanges) await saveEvents.mutateAsync([revised(event, details)]);
    } catch (error) {
      return putDraft({ ...draft, error });
    }
    // What fits is stored; the whole text waits on Record for the person to shorten.
    if (isTooLong(draft)) putDraft({ ...draft, isParked: true, reachedLimit: false });
    else closeDraft(event.id);
  }

  return {
    isSaving: saveEvents.isPending,
    save: (draft) => {
      if (!isTooLong(draft)) void settle(draft);
    },
    flushDrafts: () => {
      for (const draft of useDraftsStore.getState().drafts) {
        if (!draft.error && !draft.isParked) void settle(draft);
      }
    },
  };
}
