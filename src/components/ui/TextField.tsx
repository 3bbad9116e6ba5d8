import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/theme';
import { size, space, typeScale } from '@/theme/tokens';
import { Field, useFieldFrame, type FieldProps } from './Field';

// No maxLength: it cuts Hangul in the middle of a syllable.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'>, FieldProps {
  /** For many lines at once. */
  tall?: boolean;
}

export function TextField({
  label,
  help,
  error,
  counter,
  fill,
  tall,
  ...input
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const frame = useFieldFrame(Boolean(error));
  return (
    <Field {...{ label, help, error, counter, fill }}>
      <TextInput
        aria-label={label ?? input.placeholder}
        placeholderTextColor={colors.tertiary}
        keyboardAppearance={scheme}
        {...input}
        style={[
          frame,
          styles.input,
          input.multiline && styles.multiline,
          tall && styles.tall,
          { color: colors.text },
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: space.md,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  multiline: {
    minHeight: size.field * 1.5,
    maxHeight: size.field * 3,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
  tall: { minHeight: size.field * 5, maxHeight: size.field * 5 },
});
