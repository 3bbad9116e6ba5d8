import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { EventFields, EventFormValues } from '@/domain/editing';
import { maxDurationOf, type NoiseEvent } from '@/domain/event';
import type { DateKey } from '@/domain/localTime';
import { useWording } from '@/hooks/useWording';
import { describeInvalid } from '@/i18n/errors';
import { DurationFields } from './DurationFields';
import { StartFields } from './StartFields';

interface TimingFieldsProps {
  control: Control<EventFormValues, unknown, EventFields>;
  earliest: DateKey;
  event?: NoiseEvent;
}

/** An event's start and duration, with a broken rule shown under the one that it concerns. */
export function TimingFields({ control, earliest, event }: TimingFieldsProps): ReactNode {
  const words = useWording();
  const { field, fieldState } = useController({ control, name: 'timing' });
  const { error } = fieldState;
  const source = event?.source ?? 'manual';
  const isStartError = error?.message === 'future' || error?.message === 'tooEarly';
  const limit = isStartError ? words.date(earliest) : words.duration(maxDurationOf(source));
  const cause = describeInvalid(error, words, limit);
  const shared = {
    event,
    isManual: source === 'manual',
    value: field.value,
    onChange: field.onChange,
  };

  return (
    <>
      <StartFields {...shared} error={isStartError ? cause : undefined} />
      <DurationFields {...shared} error={isStartError ? undefined : cause} />
    </>
  );
}
