import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { IconButton } from '../ui/IconButton';

function BackButton(): ReactNode {
  const { t } = useWording();
  return (
    <IconButton icon="chevron-back" color="onHeader" label={t('action.back')} onPress={goBack} />
  );
}

export const backButtonOptions: NativeStackNavigationOptions = {
  headerLeft: () => <BackButton />,
  // iOS reads this instead. From iOS 26 it would put light glass behind the white chevron.
  unstable_headerLeftItems: () => [
    { type: 'custom', element: <BackButton />, hidesSharedBackground: true },
  ],
};
