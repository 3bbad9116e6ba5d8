import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateInputProps } from '@/device/datePicking';
import { useWording } from '@/hooks/useWording';
import { useServices } from '@/services/services';
import { size, space } from '@/theme/tokens';
import { Field, useFieldFrame } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface DateFieldProps extends Pick<DateInputProps, 'label' | 'value' | 'latest' | 'onChange'> {
  mode?: DateInputProps['mode'];
  error?: string;
  /** For one of a pair whose error stands below both. */
  isInvalid?: boolean;
  fill?: boolean;
}

export function DateField({
  mode = 'date',
  error,
  isInvalid = Boolean(error),
  fill,
  ...input
}: DateFieldProps): ReactNode {
  const { DateInput } = useServices();
  const { language, date } = useWording();
  const frame = useFieldFrame(isInvalid);
  return (
    <Field label={input.label} error={error} fill={fill}>
      <View style={[frame, styles.frame]}>
        <DateInput {...input} mode={mode} language={language}>
          <Row gap="xs" style={styles.face}>
            <Text fill>{mode === 'date' ? date(input.value, 'compact') : input.value}</Text>
            <Icon
              name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
              size={size.smallIcon}
            />
          </Row>
        </DateInput>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  face: { minHeight: size.touch, paddingLeft: space.md, paddingRight: space.sm },
});
