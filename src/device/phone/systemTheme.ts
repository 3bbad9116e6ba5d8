import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { bestEffort } from '@/lib/bestEffort';
import type { SystemTheme } from '../system';

export const systemTheme: SystemTheme = {
  apply(appearance, backdrop) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    bestEffort(setBackgroundColorAsync(backdrop), 'Colouring the window');
  },
};
