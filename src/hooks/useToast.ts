import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';
import { describeError } from '@/i18n/errors';
import { logError } from '@/lib/logError';
import { useTheme } from '@/theme/theme';
import { useWording } from './useWording';

interface Toast {
  success(message: string): void;
  failure(error: unknown): void;
}

let isFailureShown = false;

/** For when a save has worked after all. */
export function hideFailureToast(): void {
  if (isFailureShown) hideMessage();
  isFailureShown = false;
}

export function useToast(): Toast {
  const words = useWording();
  const { colors } = useTheme();
  const show = (message: string, tone: 'green' | 'red', duration: number): void => {
    isFailureShown = tone === 'red';
    showMessage({ message, backgroundColor: colors[tone], color: colors.onAccent, duration });
    AccessibilityInfo.announceForAccessibility(message);
  };
  return {
    success: (message) => show(message, 'green', 2000),
    failure: (error) => {
      logError('An action', error);
      show(describeError(error, words), 'red', 6000);
    },
  };
}
