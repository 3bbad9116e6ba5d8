import { useSyncExternalStore } from 'react';
import { useMeasuring } from '@/stores/capture.store';

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, 200);
  return () => clearInterval(timer);
}

export function useElapsedSeconds(): number {
  const startedMs = useMeasuring(({ started }) => started.monoMs);
  return useSyncExternalStore(subscribe, () =>
    startedMs === undefined ? 0 : Math.floor((performance.now() - startedMs) / 1000),
  );
}
