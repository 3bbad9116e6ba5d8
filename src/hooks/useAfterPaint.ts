import { startTransition, useEffect, useState } from 'react';

/**
 * Follows a value once the frame that shows the tap has been drawn. `useDeferredValue` alone may
 * start its work before that frame, and a pass over a long log can't be interrupted.
 */
export function useAfterPaint<T>(value: T, initial: T = value): T {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setSettled(value)));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return settled;
}
