import {
  createContext,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ComponentPropsWithRef,
  type ReactNode,
} from 'react';
import { ScrollView, type NativeMethods } from 'react-native';
import { space } from '@/theme/tokens';

type Part = Pick<NativeMethods, 'measureInWindow'> | null;

interface Scrolling {
  /** Scrolls just far enough to show the part. */
  reveal: (part: Part) => void;
  /** Keeps the part in view when the keyboard takes room away. */
  follow: (part: Part) => void;
  /** How often the form was submitted. Each time, a field with an error shows itself. */
  submitCount?: number;
}

export const ScrollingContext = createContext<Scrolling | null>(null);

/** A ScrollView for forms: neither the field being typed in nor an error stays out of sight. */
export function FormScrollView({
  ref,
  submitCount,
  onScroll,
  onLayout,
  ...props
}: ComponentPropsWithRef<typeof ScrollView> & Pick<Scrolling, 'submitCount'>): ReactNode {
  const view = useRef<ScrollView>(null);
  const followed = useRef<Part>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => view.current, []);

  const reveal = useCallback((part: Part) => {
    part?.measureInWindow((_x, partTop, _width, partHeight) => {
      view.current?.getNativeScrollRef()?.measureInWindow((_left, top, _across, height) => {
        const below = partTop + partHeight + space.xl - (top + height);
        const distance = Math.max(below, Math.min(0, partTop - space.xl - top));
        if (distance !== 0)
          view.current?.scrollTo({ y: offset.current + distance, animated: false });
      });
    });
  }, []);
  const scrolling = useMemo(
    (): Scrolling => ({ reveal, follow: (part) => void (followed.current = part), submitCount }),
    [reveal, submitCount],
  );

  return (
    <ScrollingContext value={scrolling}>
      <ScrollView
        {...props}
        ref={view}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          offset.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
        onLayout={(event) => {
          reveal(followed.current);
          onLayout?.(event);
        }}
      />
    </ScrollingContext>
  );
}
