import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { isDay, isEvent, type LogRow } from '@/domain/timeline';

export type LogListRef = FlashListRef<LogRow>;

const keyOf = (row: LogRow): string => (isDay(row) ? row.date : row.id);
const kindOf = (row: LogRow): string => (isEvent(row) ? 'event' : isDay(row) ? 'day' : 'step');
// Left on, a new top row would stay hidden above the visible ones.
const FOLLOW_TOP = { disabled: true };

/** Days, events and steps, with only the rows near the screen mounted. */
export function LogList(props: FlashListProps<LogRow> & { ref?: Ref<LogListRef> }): ReactNode {
  return (
    <FlashList
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={FOLLOW_TOP}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
