import type { ReactNode } from 'react';
import {
  DEFAULT_PERIOD,
  isInOrder,
  PRESET_DAYS,
  type Period,
  type PeriodChoice,
} from '@/domain/period';
import type { Step } from '@/domain/step';
import { useWording } from '@/hooks/useWording';
import { DateField } from '../common/DateField';
import { Chip, ChipStrip, ChipTrack } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface PeriodPickerProps {
  choice: PeriodChoice;
  /** The dates that the choice comes to. */
  period: Period;
  steps: readonly Step[];
  onChange: (choice: PeriodChoice) => void;
}

const keyOf = (choice: PeriodChoice): string | number =>
  choice.kind === 'days' ? choice.days : choice.kind === 'step' ? choice.stepId : choice.kind;

export function PeriodPicker({ choice, period, steps, onChange }: PeriodPickerProps): ReactNode {
  const words = useWording();
  const { t } = words;
  const options: [string, PeriodChoice][] = [
    ...PRESET_DAYS.map((days): [string, PeriodChoice] => [
      t('period.days', { count: days }),
      { kind: 'days', days },
    ]),
    [t('period.all'), { kind: 'all' }],
    [t('period.custom'), { kind: 'custom', ...period }],
  ];
  const sinceSteps = [...steps]
    .reverse()
    .map(({ id, date, kind }): [string, PeriodChoice] => [
      t('period.since', { date: words.date(date, 'monthDay'), step: t(`terms.step.${kind}`) }),
      { kind: 'step', stepId: id },
    ]);
  const isGone = choice.kind === 'step' && !steps.some(({ id }) => id === choice.stepId);
  const selected = keyOf(isGone ? DEFAULT_PERIOD : choice);
  const chip = ([label, option]: [string, PeriodChoice]): ReactNode => (
    <Chip
      key={keyOf(option)}
      role="radio"
      shape={option.kind === 'step' ? 'pill' : 'segment'}
      label={label}
      selected={keyOf(option) === selected}
      onPress={() => onChange(option)}
    />
  );

  return (
    <Column gap="sm">
      <Column gap="sm" role="radiogroup" aria-label={t('period.title')}>
        <ChipTrack>{options.map(chip)}</ChipTrack>
        {steps.length > 0 && <ChipStrip>{sinceSteps.map(chip)}</ChipStrip>}
      </Column>
      {choice.kind === 'custom' ? (
        <Field
          error={isInOrder(choice) ? undefined : t('invalid.periodOrder')}
          help={
            period.to < choice.to
              ? t('period.countedTo', { date: words.date(period.to) })
              : undefined
          }
        >
          <Row top>
            {(['from', 'to'] as const).map((end) => (
              <DateField
                key={end}
                fill
                label={t(`period.${end}`)}
                isInvalid={!isInOrder(choice)}
                value={choice[end]}
                onChange={(date) => onChange({ ...choice, [end]: date })}
              />
            ))}
          </Row>
        </Field>
      ) : (
        <Text variant="label" color="secondary">
          {words.period(period)}
        </Text>
      )}
    </Column>
  );
}
