import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Dispute } from '@/domain/dispute';
import { eventFormSchema, type EventFields, type EventFormValues } from '@/domain/editing';
import type { NoiseEvent } from '@/domain/event';
import { timingBoundsOf } from '@/domain/timingRules';
import { FormExit } from '../common/FormExit';
import { Page } from '../common/Page';
import type { ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailsFields } from './DetailsFields';
import { TimingFields } from './TimingFields';

interface SubmitAction extends Omit<ButtonProps, 'onPress'> {
  onSubmit: (fields: EventFields, isChanged: boolean) => void;
}

interface EventFormProps {
  dispute: Dispute;
  /** Without one, the form is for a new manual event. */
  event?: NoiseEvent;
  defaultValues: EventFormValues;
  actions: readonly SubmitAction[];
  header: ReactNode;
  footer?: ReactNode;
  isDone: boolean;
  onDone: () => void;
}

/** The page that adding and editing an event share. */
export function EventForm(props: EventFormProps): ReactNode {
  const { dispute, event, defaultValues, actions, header, footer, isDone, onDone } = props;
  const { control, handleSubmit, setValues, formState } = useForm({
    resolver: zodResolver(eventFormSchema(dispute, event)),
    defaultValues,
  });
  const { isDirty, submitCount } = formState;
  const details = useWatch({ control });

  return (
    <Page
      submitCount={submitCount}
      actions={actions.map(({ onSubmit, ...button }) => ({
        ...button,
        onPress: handleSubmit((fields) => onSubmit(fields, isDirty)),
      }))}
    >
      {header}
      <Card>
        <TimingFields
          control={control}
          earliest={timingBoundsOf(dispute).earliestDate}
          event={event}
        />
      </Card>
      <Card>
        <DetailsFields
          withRoom
          value={details}
          onChange={(changes) => setValues(changes, { shouldDirty: true })}
        />
      </Card>
      {footer}
      <FormExit isDirty={isDirty} isDone={isDone} onDone={onDone} />
    </Page>
  );
}
