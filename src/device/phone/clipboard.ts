import { setStringAsync } from 'expo-clipboard';
import { Fault } from '@/domain/fault';
import type { Clipboard } from '../system';

export const clipboard: Clipboard = {
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Fault('copyFailed');
  },
};
