import { useEffect, useState } from 'react';

/**
 * Follows a value once the frame that shows the tap has been drawn. `useDeferredValue` may start
 * before that frame, and may pause mid-render, when FlashList has dropped rows that a scroll needs.
 */
export function useAfterPaint<T>(value: T, initial: T = value, isFollowing: boolean = true): T {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    if (!isFollowing) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setPainted(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value, isFollowing]);
  return painted;
}

/** False for the first frame, so that what starts below the screen's edge can wait. */
export const useIsPainted = (): boolean => useAfterPaint(true, false);
