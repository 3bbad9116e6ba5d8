import type { ReactNode } from 'react';
import { ONCE_SEC } from '@/domain/event';
import {
  DURATION_UNITS,
  QUICK_DURATIONS,
  timingOf,
  withQuickDuration,
  withTypedPart,
} from '@/domain/timingForm';
import { useWording } from '@/hooks/useWording';
import { Chip, ChipTrack } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import type { TimingPartProps } from './StartFields';

export function DurationFields(props: TimingPartProps): ReactNode {
  const { event, isManual, value, error, onChange } = props;
  const { t, terms } = useWording();
  const { durationSec } = timingOf(value, event);

  return (
    <Field label={t('event.duration')} help={event && t('event.editNote')} error={error}>
      <Column gap="sm">
        {isManual && (
          <Field help={value.isStartChosen ? undefined : t('event.countsBack')}>
            <Column role="radiogroup" aria-label={t('event.duration')}>
              <ChipTrack>
                {QUICK_DURATIONS.map((seconds) => (
                  <Chip
                    key={seconds}
                    role="radio"
                    shape="segment"
                    label={
                      seconds === ONCE_SEC ? t('event.once') : seconds / 60 + terms.unit.minutes
                    }
                    selected={seconds === durationSec}
                    onPress={() => onChange(withQuickDuration(value, seconds))}
                  />
                ))}
              </ChipTrack>
            </Column>
          </Field>
        )}
        <Row top>
          {DURATION_UNITS.slice(isManual ? 0 : 1).map((unit) => (
            <TextField
              key={unit}
              fill
              aria-label={t(`event.${unit}`)}
              help={t(`event.${unit}`)}
              inputMode="numeric"
              selectTextOnFocus
              value={value.duration?.[unit] ?? ''}
              onChangeText={(text) => onChange(withTypedPart(value, unit, text))}
            />
          ))}
        </Row>
      </Column>
    </Field>
  );
}
