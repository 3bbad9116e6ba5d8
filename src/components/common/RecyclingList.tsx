import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { SteppedScrollView } from './SteppedScrollView';

// Left on, a new top row would stay hidden above the visible ones.
const FOLLOW_TOP = { disabled: true };
/** How far beyond the screen rows are mounted. It is FlashList's own choice on a phone. */
const DRAW_DISTANCE = 250;

/** A row's size can arrive after it was recycled, and the old row's handler would then throw. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => void (latest.current = onLayout));
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

/** A long list, with only the rows near the screen mounted. */
export function RecyclingList<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      renderScrollComponent={SteppedScrollView}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
