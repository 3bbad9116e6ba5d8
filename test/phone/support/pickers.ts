import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { settle, tap } from './app';

/** Through the library's own component on iOS, and its own dialog code on Android. */
export async function pick(label, moment) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(moment);
    return tap(label);
  }
  expect(screen.UNSAFE_getAllByType(DateTimePicker).length).toBeGreaterThan(0);
  fireEvent(screen.getByLabelText(label), 'change', {
    nativeEvent: { timestamp: moment.getTime() },
  });
  return settle();
}
