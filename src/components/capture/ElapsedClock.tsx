import { useSyncExternalStore, type ReactNode } from 'react';
import { twoDigits } from '@/i18n/wording';
import { useCaptureStore } from '@/stores/capture.store';
import type { TypeStyle } from '@/theme/tokens';
import { Text } from '../ui/Text';

function ticking(onTick: () => void): () => void {
  const timer = setInterval(onTick, 200);
  return () => clearInterval(timer);
}
const still = (): (() => void) => () => undefined;

export function ElapsedClock({ variant }: { variant: TypeStyle }): ReactNode {
  const running = useCaptureStore((state) => state.running);
  const seconds = useSyncExternalStore(running ? ticking : still, () =>
    running ? Math.floor((performance.now() - running.startedMs) / 1000) : 0,
  );
  return (
    <Text role="timer" variant={variant} color={running ? 'text' : 'tertiary'} tabular>
      {`${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`}
    </Text>
  );
}
