import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { clockOf, noonOf, toDateKey, toTimestamp } from '@/domain/localTime';
import { useTheme } from '@/theme/theme';
import { opacity, space } from '@/theme/tokens';
import type { DateInputProps } from '../datePicking';

/** Pickers need a whole date to show a time. No zone changed its clocks on this one. */
const STEADY_DATE = '2026-01-15';

export function SystemDateInput(props: DateInputProps): ReactNode {
  const { mode, value, label, language, latest, onChange, children } = props;
  const { scheme, colors } = useTheme();
  const picker = {
    mode,
    value: mode === 'date' ? noonOf(value) : new Date(`${STEADY_DATE}T${value}:00`),
    maximumDate: latest ? endOfDay(noonOf(latest)) : undefined,
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(mode === 'date' ? toDateKey(picked) : clockOf(toTimestamp(picked))),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        // British English gives the 24-hour clock that the rest of the app uses.
        locale={language === 'ko' ? 'ko-KR' : 'en-GB'}
        themeVariant={scheme}
        accentColor={colors.accent}
        accessibilityLabel={label}
        style={styles.compact}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      style={({ pressed }) => pressed && styles.pressed}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', marginHorizontal: space.xs },
  pressed: { opacity: opacity.pressed },
});
