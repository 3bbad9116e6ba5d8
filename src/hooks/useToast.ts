import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { describeError } from '@/i18n/errors';
import { logError } from '@/lib/logError';
import { useTheme } from '@/theme/theme';
import { useWording } from './useWording';

interface Toast {
  success(message: string): void;
  failure(error: unknown): void;
}

export function useToast(): Toast {
  const words = useWording();
  const { colors } = useTheme();
  const show = (message: string, backgroundColor: string, duration: number): void => {
    showMessage({ message, backgroundColor, color: colors.onAccent, duration });
    AccessibilityInfo.announceForAccessibility(message);
  };
  return {
    success: (message) => show(message, colors.green, 2000),
    failure: (error) => {
      logError('An action', error);
      show(describeError(error, words), colors.red, 6000);
    },
  };
}
