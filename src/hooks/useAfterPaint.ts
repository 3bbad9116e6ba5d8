import { useEffect, useState } from 'react';

/** Returns the way to cancel. */
function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/**
 * Follows a value once the frame that shows the tap has been drawn. `useDeferredValue` may start
 * before that frame, and may pause mid-render, when FlashList has dropped rows that a scroll needs.
 */
export function useAfterPaint<T>(value: T, initial: T = value, isFollowing: boolean = true): T {
  const [painted, setPainted] = useState(initial);
  useEffect(
    () => (isFollowing ? afterPaint(() => setPainted(value)) : undefined),
    [value, isFollowing],
  );
  return painted;
}

/** The same for slow work, which then does not share a task with the drawing of its result. */
export function useResultAfterPaint<T>(work: () => T): T {
  const [done, setDone] = useState(() => ({ work, result: work() }));
  const isDone = done.work === work;
  useEffect(
    () => (isDone ? undefined : afterPaint(() => setDone({ work, result: work() }))),
    [work, isDone],
  );
  return done.result;
}

/** False for the first frame, so that what starts below the screen's edge can wait. */
export const useIsPainted = (): boolean => useAfterPaint(true, false);
