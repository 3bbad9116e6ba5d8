import type { ReactNode } from 'react';
import { useElapsedSeconds } from '@/hooks/capture/useElapsedSeconds';
import { twoDigits } from '@/i18n/wording';
import type { TypeStyle } from '@/theme/tokens';
import { Text } from '../ui/Text';

export function ElapsedClock({ variant }: { variant: TypeStyle }): ReactNode {
  const seconds = useElapsedSeconds();
  return (
    <Text role="timer" variant={variant} tabular>
      {`${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`}
    </Text>
  );
}
