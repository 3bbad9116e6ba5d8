import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import {
  DISPUTE_STATUSES,
  disputeFormSchema,
  NAME_LIMIT,
  SOURCE_LIMIT,
  type Dispute,
} from '@/domain/dispute';
import { newRecord, revised } from '@/domain/record';
import { useDeleteDispute, useSaveDispute } from '@/hooks/mutations/useDisputeWrites';
import { useDisputes } from '@/hooks/queries/useDisputes';
import { useSettings } from '@/hooks/queries/useSettings';
import { useToday } from '@/hooks/useToday';
import { useWording } from '@/hooks/useWording';
import { describeInvalid } from '@/i18n/errors';
import { goBack, showRecord } from '@/lib/navigation';
import { RestoreButton } from '../backup/RestoreButton';
import { CountedField } from '../common/CountedField';
import { DateField } from '../common/DateField';
import { FormExit } from '../common/FormExit';
import { Page } from '../common/Page';
import { Card } from '../ui/Card';
import { Choice } from '../ui/Choice';
import { Text } from '../ui/Text';
import { DeleteDisputeButton } from './DeleteDisputeButton';

/** Edits the dispute, or creates one when none is given. */
export function DisputeForm({ dispute }: { dispute?: Dispute }): ReactNode {
  const words = useWording();
  const { t } = words;
  const save = useSaveDispute();
  const remove = useDeleteDispute();
  // One id for the life of the form, so that a retry can't make a second dispute.
  const [newId] = useState(() => uuid());
  const [isFirst] = useState(useDisputes().disputes.length === 0);
  const [isRestored, setRestored] = useState(false);
  const today = useToday();

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(disputeFormSchema),
    defaultValues: {
      name: dispute?.name ?? '',
      sourceDescription: dispute?.sourceDescription ?? '',
      startDate: dispute?.startDate ?? today,
      status: dispute?.status ?? 'active',
    },
  });
  const { field: name } = useController({ control, name: 'name' });
  const { field: source } = useController({ control, name: 'sourceDescription' });
  const { field: start } = useController({ control, name: 'startDate' });
  const { field: status } = useController({ control, name: 'status' });
  const { activeDisputeId } = useSettings();
  const isOtherClosed = status.value === 'closed' && dispute?.id !== activeDisputeId;
  const submit = handleSubmit((fields) =>
    save.mutate(dispute ? revised(dispute, fields) : { ...newRecord(newId), ...fields }),
  );

  return (
    <Page
      submitCount={formState.submitCount}
      actions={[{ title: t('action.save'), disabled: save.isPending, onPress: submit }]}
    >
      {!dispute && <Text color="secondary">{t('dispute.intro')}</Text>}
      <Card>
        <CountedField
          label={t('dispute.name')}
          placeholder={t('dispute.nameHint')}
          help={t('dispute.nameHelp')}
          limit={NAME_LIMIT}
          value={name.value}
          onChangeText={name.onChange}
          error={describeInvalid(formState.errors.name, words, NAME_LIMIT)}
        />
        <CountedField
          label={t('dispute.source')}
          placeholder={t('dispute.sourceHint')}
          help={t('dispute.sourceHelp')}
          limit={SOURCE_LIMIT}
          value={source.value}
          onChangeText={source.onChange}
        />
        <DateField
          label={t('dispute.startDate')}
          latest={today}
          value={start.value}
          onChange={start.onChange}
          error={describeInvalid(formState.errors.startDate, words)}
        />
        <Choice
          label={t('dispute.status')}
          help={t('dispute.statusHelp')}
          options={DISPUTE_STATUSES}
          labelOf={(option) => t(`dispute.statuses.${option}`)}
          value={status.value}
          onChange={status.onChange}
        />
      </Card>
      {isFirst && (
        <Card title={t('restore.offer')}>
          <RestoreButton onRestored={() => setRestored(true)} />
        </Card>
      )}
      {dispute && <DeleteDisputeButton dispute={dispute} write={remove} />}
      <FormExit
        isDirty={formState.isDirty}
        isDone={save.isSuccess || remove.isSuccess || isRestored}
        onDone={remove.isSuccess || isOtherClosed ? goBack : showRecord}
      />
    </Page>
  );
}
