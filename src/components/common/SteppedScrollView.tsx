import { useRef, type ComponentType, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** About two rows, and well inside the margin of rows that the list keeps mounted. */
const STEP = 80;

interface SteppedScrollViewProps extends ScrollViewProps {
  /** What does the scrolling, if not a plain ScrollView. */
  scrollView?: ComponentType<ScrollViewProps>;
  /** Called for each move, however small. */
  onOffset?: (offset: number) => void;
}

/**
 * Reports a scroll only once it has gone some way. FlashList draws itself again whenever a row
 * enters or leaves, which with short rows is nearly every frame, and costs more than the rows do.
 */
export function SteppedScrollView({
  scrollView: InnerScrollView = ScrollView,
  onScroll,
  onOffset,
  ...props
}: SteppedScrollViewProps): ReactNode {
  const reported = useRef(0);
  return (
    <InnerScrollView
      {...props}
      scrollEventThrottle={1}
      onScroll={(event) => {
        const { y } = event.nativeEvent.contentOffset;
        onOffset?.(y);
        if (Math.abs(y - reported.current) < STEP) return;
        reported.current = y;
        onScroll?.(event);
      }}
    />
  );
}
