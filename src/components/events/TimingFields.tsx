import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DURATION_UNITS, type EventFields, type EventFormValues } from '@/domain/editing';
import { MAX_MANUAL_SEC } from '@/domain/event';
import type { DateKey } from '@/domain/localTime';
import { useToday } from '@/hooks/useToday';
import { useWording } from '@/hooks/useWording';
import { describeInvalid } from '@/i18n/errors';
import { DateField } from '../common/DateField';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';

interface TimingFieldsProps {
  control: Control<EventFormValues, unknown, EventFields>;
  earliest: DateKey;
  maxSec: number;
  help?: string;
}

export function TimingFields({ control, earliest, maxSec, help }: TimingFieldsProps): ReactNode {
  const words = useWording();
  const { t } = words;
  const today = useToday();
  const { field: date, fieldState: start } = useController({ control, name: 'date' });
  const { field: clock } = useController({ control, name: 'clock', rules: { deps: 'date' } });
  const { field: duration, fieldState: length } = useController({ control, name: 'duration' });
  const units = DURATION_UNITS.slice(maxSec === MAX_MANUAL_SEC ? 0 : 1);

  return (
    <>
      <Field error={describeInvalid(start.error, words, words.date(earliest))}>
        <Row top>
          <Column style={styles.date}>
            <DateField
              label={t('event.date')}
              latest={today}
              isInvalid={start.invalid}
              value={date.value}
              onChange={date.onChange}
            />
          </Column>
          <DateField
            fill
            mode="time"
            label={t('event.time')}
            isInvalid={start.invalid}
            value={clock.value}
            onChange={clock.onChange}
          />
        </Row>
      </Field>
      <Field
        label={t('event.duration')}
        help={help}
        error={describeInvalid(length.error, words, words.duration(maxSec))}
      >
        <Row top>
          {units.map((unit) => (
            <TextField
              key={unit}
              fill
              aria-label={t(`event.${unit}`)}
              help={t(`event.${unit}`)}
              inputMode="numeric"
              selectTextOnFocus
              value={duration.value[unit]}
              onChangeText={(text) => duration.onChange({ ...duration.value, [unit]: text })}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 1.5 } });
