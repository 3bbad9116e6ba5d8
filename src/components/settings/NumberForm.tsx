import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';
import { typedNumber } from '@/domain/text';
import { useWording } from '@/hooks/useWording';
import { describeInvalid } from '@/i18n/errors';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';

// iOS's number pads have no minus sign.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFormProps {
  label: string;
  help: string;
  schema: z.ZodNumber;
  current?: string;
  isSigned?: boolean;
  action: string;
  disabled?: boolean;
  onSubmit: (value: number) => void;
}

/** One number, and the button that applies it. */
export function NumberForm({
  label,
  help,
  schema,
  current = '',
  isSigned,
  action,
  disabled,
  onSubmit,
}: NumberFormProps): ReactNode {
  const words = useWording();
  const resolver = useMemo(
    () => zodResolver(z.object({ value: typedNumber.pipe(schema) })),
    [schema],
  );
  const { control, handleSubmit } = useForm({ resolver, values: { value: current } });
  const { field, fieldState } = useController({ control, name: 'value' });
  const submit = handleSubmit(({ value }) => onSubmit(value));
  return (
    <Field label={label} help={help} error={describeInvalid(fieldState.error, words)}>
      <Row>
        <TextField
          fill
          aria-label={label}
          keyboardType={isSigned ? SIGNED_KEYPAD : 'decimal-pad'}
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => submit()}
        />
        <Button title={action} variant="secondary" disabled={disabled} onPress={submit} />
      </Row>
    </Field>
  );
}
