import type { ReactNode } from 'react';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { typeScale } from '@/theme/tokens';

export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <FlashMessage position="top" floating statusBarHeight={top} titleStyle={typeScale.label} />
  );
}
