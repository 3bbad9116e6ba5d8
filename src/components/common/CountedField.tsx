import type { ReactNode } from 'react';
import { textLength } from '@/domain/text';
import { useWording } from '@/hooks/useWording';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface CountedFieldProps extends Omit<TextFieldProps, 'value'> {
  value: string | null | undefined;
  limit: number;
}

/** Counts as the person types, says when the text is too long, and never cuts it. */
export function CountedField({ value, limit, error, ...field }: CountedFieldProps): ReactNode {
  const { t } = useWording();
  const length = textLength(value ?? '');
  return (
    <TextField
      {...field}
      value={value ?? ''}
      counter={`${length} / ${limit}`}
      error={length > limit ? t('invalid.tooLong', { limit }) : error}
    />
  );
}
