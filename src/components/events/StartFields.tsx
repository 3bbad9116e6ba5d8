import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import { clockOf, dateOf, shiftDate } from '@/domain/localTime';
import { endOf, timingOf, withEnd, withStart, type TimingValues } from '@/domain/timingForm';
import { useToday } from '@/hooks/useToday';
import { useWording } from '@/hooks/useWording';
import { size } from '@/theme/tokens';
import { DateField } from '../common/DateField';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Layout';

export interface TimingPartProps {
  event?: NoiseEvent;
  isManual: boolean;
  value: TimingValues;
  error?: string;
  onChange: (value: TimingValues) => void;
}

/** The date and start time, and for a manual event its end time. */
export function StartFields(props: TimingPartProps): ReactNode {
  const { event, isManual, value, error, onChange } = props;
  const { t } = useWording();
  const today = useToday();
  const dates = { yesterday: shiftDate(today, -1), today };
  const end = endOf(timingOf(value, event));
  const setDate = (date: string): void => onChange(withStart(value, { date }, event));

  return (
    <Field error={error} help={dateOf(end) > value.date ? t('event.nextDay') : undefined}>
      <Column gap="md">
        <Row wrap style={styles.dateRow}>
          <Column style={styles.date}>
            <DateField
              label={t('event.date')}
              latest={today}
              isInvalid={Boolean(error)}
              value={value.date}
              onChange={setDate}
            />
          </Column>
          <Row gap="xs" role="radiogroup" style={styles.chips}>
            {(['yesterday', 'today'] as const).map((day) => (
              <Chip
                key={day}
                role="radio"
                label={t(`event.${day}`)}
                selected={value.date === dates[day]}
                onPress={() => setDate(dates[day])}
              />
            ))}
          </Row>
        </Row>
        <Row top>
          <DateField
            fill
            mode="time"
            label={t('event.time')}
            isInvalid={Boolean(error)}
            value={value.clock}
            onChange={(clock) => onChange(withStart(value, { clock }, event))}
          />
          {isManual && (
            <DateField
              fill
              mode="time"
              label={t('event.endTime')}
              value={value.pickedEnd ?? clockOf(end)}
              onChange={(clock) => onChange(withEnd(value, clock, event))}
            />
          )}
        </Row>
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  dateRow: { alignItems: 'flex-end' },
  date: { flexGrow: 1, minWidth: size.field * 3 },
  chips: { minHeight: size.field },
});
