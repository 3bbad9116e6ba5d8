import type { ReactNode } from 'react';
import type { Dispute } from '@/domain/dispute';
import type { Write } from '@/hooks/mutations/useWrite';
import { useEventCount } from '@/hooks/queries/useEventCount';
import { useWording } from '@/hooks/useWording';
import { DeleteButton } from '../common/Confirm';

interface DeleteDisputeButtonProps {
  dispute: Dispute;
  write: Write<string>;
}

export function DeleteDisputeButton({ dispute, write }: DeleteDisputeButtonProps): ReactNode {
  const { t } = useWording();
  const count = useEventCount(dispute.id);
  return (
    <DeleteButton
      title={t('dispute.delete')}
      question={t('dispute.confirmDelete', { name: dispute.name })}
      help={
        count === undefined
          ? undefined
          : t('dispute.deleteHelp', { events: t('terms.events', { count }) })
      }
      write={write}
      target={dispute.id}
    />
  );
}
