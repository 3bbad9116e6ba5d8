import { setStringAsync } from 'expo-clipboard';
import { AppError } from '@/domain/appError';
import type { Clipboard } from '../system';

export const clipboard: Clipboard = {
  async copy(text) {
    if (!(await setStringAsync(text))) throw new AppError('copyFailed');
  },
};
