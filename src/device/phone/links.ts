import { Linking } from 'react-native';
import { logError } from '@/lib/logError';
import type { Links } from '../system';

const succeeds = (opening: Promise<unknown>): Promise<boolean> =>
  opening.then(
    () => true,
    (error: unknown) => {
      logError('Opening a link', error);
      return false;
    },
  );

export const links: Links = {
  async dial(phoneNumber) {
    const url = `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
    const canCall = await Linking.canOpenURL(url).catch(() => false);
    return canCall && succeeds(Linking.openURL(url));
  },
  openPage: (url) => succeeds(Linking.openURL(url)),
  openAppSettings: () => succeeds(Linking.openSettings()),
};
