import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { isDay, isEvent, type LogRow } from '@/domain/timeline';
import { isCard, type TimelineRow } from '@/domain/timelineRows';

export type LogListRef<Row = LogRow> = FlashListRef<Row>;

const keyOf = (row: TimelineRow): string => (isDay(row) ? row.date : row.id);
const kindOf = (row: TimelineRow): string =>
  isEvent(row) ? 'event' : isDay(row) ? 'day' : isCard(row) ? 'episode' : 'step';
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

interface LogListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<LogListRef<Row>>;
  /** Called once the list holds the `data` that came with it, and so can scroll to any row. */
  onRows?: () => void;
}

/** Days, episodes, events and steps, with only the rows near the screen mounted. */
export function LogList<Row extends TimelineRow = LogRow>({
  onRows,
  ...props
}: LogListProps<Row>): ReactNode {
  const { data, stickyHeaderIndices, renderItem, ListEmptyComponent } = props;
  // FlashList drops its layouts while it renders. In a deferred render, which can pause, a scroll
  // would then ask for a row that is gone. So it gets new rows in a render of their own.
  const [{ onRows: onHeld, ...rows }, setRows] = useState({
    data,
    stickyHeaderIndices,
    renderItem,
    ListEmptyComponent,
    onRows,
  });
  useEffect(
    // eslint-disable-next-line react-hooks/set-state-in-effect -- that second render is the point
    () => setRows({ data, stickyHeaderIndices, renderItem, ListEmptyComponent, onRows }),
    [data, stickyHeaderIndices, renderItem, ListEmptyComponent, onRows],
  );
  useEffect(() => onHeld?.(), [onHeld]);

  return (
    <FlashList
      CellRendererComponent={Cell}
      keyExtractor={keyOf}
      getItemType={kindOf}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...rows}
    />
  );
}
