import { zodResolver } from '@hookform/resolvers/zod';
import { memo, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { disputeSchema, REQUEST_LIMIT, type Dispute } from '@/domain/dispute';
import { revised } from '@/domain/record';
import { useSaveDispute } from '@/hooks/mutations/useDisputeWrites';
import { useWording } from '@/hooks/useWording';
import { DiscardDialog } from '../common/Confirm';
import { CountedField } from '../common/CountedField';
import { ErrorBanner } from '../common/ErrorBanner';
import { ListItem } from '../ui/ListItem';
import { Sheet } from '../ui/Sheet';

const requestSchema = disputeSchema.pick({ request: true });

interface RequestItemProps {
  dispute: Dispute;
  /** The person's own, or else the default in the report's language. */
  request: string;
}

function RequestSheet(props: RequestItemProps & { onClose: () => void }): ReactNode {
  const { dispute, request, onClose } = props;
  const { t } = useWording();
  const save = useSaveDispute();
  const [isLeaving, setLeaving] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { request },
  });
  const { isDirty } = formState;
  const { field } = useController({ control, name: 'request' });

  const leave = (): void => (isDirty ? setLeaving(true) : onClose());
  const submit = handleSubmit((fields) => {
    // A default that was not changed is not stored, so it goes on following the language.
    if (!isDirty) return onClose();
    save.mutate(revised(dispute, { request: fields.request || null }), { onSuccess: onClose });
  });

  return (
    <Sheet
      title={t('document.summary.requestTitle')}
      onDismiss={leave}
      above={isLeaving && <DiscardDialog onKeep={() => setLeaving(false)} onDiscard={onClose} />}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: leave },
        { title: t('action.save'), disabled: save.isPending, onPress: submit },
      ]}
    >
      <ErrorBanner error={save.error} />
      <CountedField
        multiline
        label={t('report.requestField')}
        help={t('report.requestHelp')}
        limit={REQUEST_LIMIT}
        value={field.value}
        onChangeText={field.onChange}
      />
    </Sheet>
  );
}

export const RequestItem = memo(function RequestItem(props: RequestItemProps): ReactNode {
  const { t } = useWording();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListItem
        icon="create-outline"
        title={t('document.summary.requestTitle')}
        detail={props.request}
        onPress={() => setOpen(true)}
      />
      {isOpen && <RequestSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
});
