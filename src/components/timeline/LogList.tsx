import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { isDay, isEvent, type LogRow } from '@/domain/timeline';

export type LogListRef = FlashListRef<LogRow>;

const keyOf = (row: LogRow): string => (isDay(row) ? row.date : row.id);
const kindOf = (row: LogRow): string => (isEvent(row) ? 'event' : isDay(row) ? 'day' : 'step');
// Left on, a new top row would stay hidden above the visible ones.
const FOLLOW_TOP = { disabled: true };

/** A row's size can arrive after it was recycled, and the old row's handler would then throw. */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => void (latest.current = onLayout));
  return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

/** Days, events and steps, with only the rows near the screen mounted. */
export function LogList(props: FlashListProps<LogRow> & { ref?: Ref<LogListRef> }): ReactNode {
  const { data, stickyHeaderIndices, renderItem, ListEmptyComponent } = props;
  // FlashList drops its layouts while it renders. In a deferred render, which can pause, a scroll
  // would then ask for a row that is gone. So it gets new rows in a render of their own.
  const [rows, setRows] = useState({ data, stickyHeaderIndices, renderItem, ListEmptyComponent });
  useEffect(
    // eslint-disable-next-line react-hooks/set-state-in-effect -- that second render is the point
    () => setRows({ data, stickyHeaderIndices, renderItem, ListEmptyComponent }),
    [data, stickyHeaderIndices, renderItem, ListEmptyComponent],
  );

  return (
    <FlashList
      CellRendererComponent={Cell}
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...rows}
    />
  );
}
