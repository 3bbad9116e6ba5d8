import { use, useEffect, useRef, type ReactNode } from 'react';
import type { TextStyle, View, ViewStyle } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';
import { FormScrollingContext } from './FormScrollView';
import { Column, Row } from './Layout';
import { useAnnouncement } from './LiveText';
import { Text } from './Text';

/** The box around a text or date input. */
export function useFieldFrame(isInvalid: boolean = false): TextStyle & ViewStyle {
  const { colors } = useTheme();
  return {
    minHeight: size.field,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: isInvalid ? colors.red : colors.fieldBorder,
    backgroundColor: colors.card,
  };
}

export interface FieldProps {
  label?: string;
  help?: string;
  error?: string;
  /** Shown at the end of the label's line, such as "12 / 60". */
  counter?: string;
  fill?: boolean;
  children?: ReactNode;
}

export function Field({ label, help, error, counter, fill, children }: FieldProps): ReactNode {
  const note = error ?? help;
  useAnnouncement(error);
  const self = useRef<View>(null);
  const scrolling = use(FormScrollingContext);
  useEffect(() => {
    if (error && self.current) scrolling?.scrollToField(self.current);
  }, [error, scrolling]);

  return (
    <Column ref={self} collapsable={false} gap="xs" fill={fill}>
      {label !== undefined && (
        <Row>
          <Text variant="label" color="secondary" fill>
            {label}
          </Text>
          {counter !== undefined && (
            <Text variant="caption" color={error ? 'red' : 'tertiary'} tabular>
              {counter}
            </Text>
          )}
        </Row>
      )}
      {children}
      {note !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'red' : 'tertiary'}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}
