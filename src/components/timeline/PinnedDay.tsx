import type { FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { firstIndex } from '@/domain/log';
import type { TimelineRow, TimelineRows } from '@/domain/timelineRows';

export interface PinnedDayRef {
  /** For when the list has scrolled, or with no offset, when its rows have moved. */
  follow: (offset?: number) => void;
}

interface PinnedDayProps {
  ref: Ref<PinnedDayRef>;
  list: RefObject<FlashListRef<TimelineRow> | null>;
  rows: TimelineRows;
  renderRow: (info: { item: TimelineRow }) => ReactNode;
}

/**
 * Holds the heading of the date in view at the top of the list. FlashList's sticky headers need
 * every scroll event, which `SteppedScrollView` does not give it.
 */
export function PinnedDay({ ref, list, rows, renderRow }: PinnedDayProps): ReactNode {
  const [day, setDay] = useState<TimelineRow>();
  const lastOffset = useRef(0);
  useImperativeHandle(ref, () => ({
    follow: (offset = lastOffset.current) => {
      lastOffset.current = offset;
      const next = firstIndex(rows.dayIndices, (index) => {
        const layout = list.current?.getLayout(index);
        return !layout || layout.y - layout.height / 2 > offset;
      });
      setDay(offset > 0 ? rows.rows[rows.dayIndices[next - 1]] : undefined);
    },
  }));

  return (
    day && (
      <View aria-hidden style={styles.pinned}>
        {renderRow({ item: day })}
      </View>
    )
  );
}

const styles = StyleSheet.create({ pinned: { position: 'absolute', top: 0, left: 0, right: 0 } });
