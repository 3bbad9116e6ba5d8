import type { ReactNode } from 'react';
import { Chip, type ChipShape } from './Chip';
import { Field } from './Field';
import type { IconName } from './Icon';
import { Row } from './Layout';

interface ChoiceProps<T> {
  label: string;
  options: readonly T[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  labelOf: (option: T) => string;
  iconOf?: (option: T) => IconName;
  shape?: ChipShape;
  help?: string;
}

/** One of a few options, as chips. */
export function Choice<T extends string>({
  options,
  value,
  onChange,
  labelOf,
  iconOf,
  shape,
  ...field
}: ChoiceProps<T>): ReactNode {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            shape={shape}
            label={labelOf(option)}
            icon={iconOf?.(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}
