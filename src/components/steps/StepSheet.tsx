import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import type { Dispute } from '@/domain/dispute';
import { newRecord, revised } from '@/domain/record';
import { STEP_KINDS, STEP_NOTE_LIMIT, stepFormSchema, type Step } from '@/domain/step';
import { timingBoundsOf } from '@/domain/timingRules';
import { useDeleteStep, useSaveStep } from '@/hooks/mutations/useStepWrites';
import { useDisputes } from '@/hooks/queries/useDisputes';
import { useToday } from '@/hooks/useToday';
import { useWording } from '@/hooks/useWording';
import { describeInvalid } from '@/i18n/errors';
import { DeleteDialog, DiscardDialog } from '../common/Confirm';
import { CountedField } from '../common/CountedField';
import { DateField } from '../common/DateField';
import { ErrorBanner } from '../common/ErrorBanner';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Sheet } from '../ui/Sheet';
import { STEP_ICONS } from './StepRow';

interface StepSheetProps {
  disputeId: string;
  /** Without one, the sheet adds a step. */
  step?: Step;
  /** What a new step starts with. */
  suggested?: Pick<Step, 'kind' | 'note'>;
  onClose: () => void;
}

export function StepSheet(props: StepSheetProps): ReactNode {
  const dispute = useDisputes().disputes.find(({ id }) => id === props.disputeId);
  return dispute && <StepForm {...props} dispute={dispute} />;
}

function StepForm(props: StepSheetProps & { dispute: Dispute }): ReactNode {
  const { disputeId, dispute, step, suggested = step, onClose } = props;
  const words = useWording();
  const { t } = words;
  const today = useToday();
  const save = useSaveStep();
  const remove = useDeleteStep();
  const [newId] = useState(() => uuid());
  const [question, setQuestion] = useState<'discard' | 'delete'>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stepFormSchema(dispute, step)),
    defaultValues: {
      kind: suggested?.kind ?? 'office',
      date: step?.date ?? today,
      note: suggested?.note ?? '',
    },
  });
  const { isDirty, errors } = formState;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: note } = useController({ control, name: 'note' });

  const leave = (): void => (isDirty ? setQuestion('discard') : onClose());
  usePreventRemove(isDirty, leave);
  const submit = handleSubmit((fields) => {
    const saved = step ? revised(step, fields) : { ...newRecord(newId), disputeId, ...fields };
    save.mutate(saved, { onSuccess: onClose });
  });

  const stay = (): void => setQuestion(undefined);
  const questions = {
    discard: <DiscardDialog onKeep={stay} onDiscard={onClose} />,
    delete: step && (
      <DeleteDialog
        question={t('steps.confirmDelete')}
        write={remove}
        target={step}
        onDeleted={onClose}
        onCancel={stay}
      />
    ),
  };

  return (
    <Sheet
      title={t(step ? 'steps.one' : 'steps.add')}
      onDismiss={leave}
      above={question && questions[question]}
      actions={[
        { title: t('action.cancel'), variant: 'secondary', onPress: leave },
        { title: t('action.save'), disabled: save.isPending, onPress: submit },
      ]}
    >
      <ErrorBanner error={save.error} />
      <Choice
        label={t('steps.kind')}
        options={STEP_KINDS}
        labelOf={(option) => t(`terms.step.${option}`)}
        iconOf={(option) => STEP_ICONS[option]}
        value={kind.value}
        onChange={kind.onChange}
      />
      <DateField
        label={t('event.date')}
        latest={today}
        value={date.value}
        onChange={date.onChange}
        error={describeInvalid(
          errors.date,
          words,
          words.date(timingBoundsOf(dispute).earliestDate),
        )}
      />
      <CountedField
        multiline
        label={t('steps.note')}
        placeholder={t('steps.noteHint')}
        limit={STEP_NOTE_LIMIT}
        value={note.value}
        onChangeText={note.onChange}
      />
      {step && (
        <Button
          title={t('steps.delete')}
          variant="danger"
          icon="trash-outline"
          onPress={() => setQuestion('delete')}
        />
      )}
    </Sheet>
  );
}
