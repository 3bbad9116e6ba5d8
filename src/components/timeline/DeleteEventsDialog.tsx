import type { ReactNode } from 'react';
import { useDeleteEvents } from '@/hooks/mutations/useEventWrites';
import { useWording } from '@/hooks/useWording';
import { DeleteDialog } from '../common/Confirm';
import type { SelectionActionProps } from './selectionAction';

export function DeleteEventsDialog(props: SelectionActionProps): ReactNode {
  const { events, hiddenNote, onDone, onCancel } = props;
  const { t } = useWording();
  const remove = useDeleteEvents();
  const count = events.length;
  return (
    <DeleteDialog
      question={t('timeline.confirmDelete', { count })}
      help={hiddenNote}
      write={remove}
      target={events}
      onDeleted={() => onDone(t('timeline.deleted', { count }))}
      onCancel={onCancel}
    />
  );
}
