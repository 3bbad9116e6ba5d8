import { useEffect, useState } from 'react';

import { DOUBLE_TAP_MS } from '@/theme/tokens';

/** Rests a button after each tap, so that a sleepy double tap acts once. */
export function useTapGuard(): { isResting: boolean; guarded: (action: () => void) => () => void } {
  const [isResting, setResting] = useState(false);
  useEffect(() => {
    if (!isResting) return undefined;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  return {
    isResting,
    guarded: (action) => () => {
      setResting(true);
      action();
    },
  };
}
