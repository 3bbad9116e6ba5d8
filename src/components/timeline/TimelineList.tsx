import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import { eventsIn, type EventLog } from '@/domain/log';
import type { Step } from '@/domain/step';
import { isDay, isEvent } from '@/domain/timeline';
import {
  isCard,
  keyOfRow,
  rowOfDate,
  type EpisodeCard,
  type TimelineRow,
  type TimelineRows,
} from '@/domain/timelineRows';
import type { ScrollTarget } from '@/hooks/timeline/useTimelineView';
import { size, space } from '@/theme/tokens';
import { RecyclingList } from '../common/RecyclingList';
import { Spinner } from '../common/StatusMessage';
import { StepRow } from '../steps/StepRow';
import { Column } from '../ui/Layout';
import type { CardSlice } from './cardSlices';
import { DayHeading } from './DayHeading';
import { EpisodeHeading } from './EpisodeHeading';
import { EventRow } from './EventRow';
import { PinnedDay, type PinnedDayRef } from './PinnedDay';

/** A saved row stops this far down the screen, clear of the date's heading and the toast. */
const SAVED_ROW_POSITION = 0.4;

/** FlashList would fill the first screen two rows at a time, measuring after each. */
const FIRST_ROWS = 12;

const openEvent = ({ id }: NoiseEvent): void =>
  router.navigate({ pathname: '/events/[id]', params: { id } });

function scrollTo(
  list: FlashListRef<TimelineRow>,
  rows: TimelineRow[],
  target: ScrollTarget,
): void {
  const { eventId, date } = target;
  if (eventId) {
    const index = rows.findIndex((row) => isEvent(row) && row.id === eventId);
    void list.scrollToIndex({ index, viewPosition: SAVED_ROW_POSITION, animated: false });
  } else if (date) void list.scrollToIndex({ index: rowOfDate(rows, date), animated: false });
  else list.scrollToOffset({ offset: 0, animated: false });
}

function sliceOf(event: NoiseEvent, { cards }: TimelineRows): CardSlice {
  const card = cards.get(event);
  if (!card) return 'whole';
  return card.shown.at(-1) === event ? 'last' : 'middle';
}

function kindOf(row: TimelineRow, rows: TimelineRows): string {
  if (isEvent(row)) return rows.cards.has(row) ? 'inEpisode' : 'event';
  return isDay(row) ? 'day' : isCard(row) ? 'episode' : 'step';
}

function tickOf({ shown }: EpisodeCard, selection: ReadonlySet<string>): boolean | 'mixed' {
  const ticked = shown.filter(({ id }) => selection.has(id)).length;
  return ticked === shown.length || (ticked > 0 && 'mixed');
}

interface TimelineListProps {
  rows: TimelineRows;
  log: EventLog;
  /** The list scrolls once for each new one. */
  target?: ScrollTarget;
  highlightedId?: string;
  /** Set while the person is selecting. */
  selection?: ReadonlySet<string>;
  empty: ReactElement;
  onToggle: (events: readonly NoiseEvent[]) => void;
  onOpenEpisode: (card: EpisodeCard) => void;
  onOpenStep: (step: Step) => void;
  onNearEnd: () => void;
}

export const TimelineList = memo(function TimelineList(props: TimelineListProps): ReactNode {
  const { rows, log, target, highlightedId, selection, empty, onToggle } = props;
  const isWhole = log.since === null;
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const pinned = useRef<PinnedDayRef>(null);
  const pinDay = (offset?: number): void => pinned.current?.follow(offset);
  const reached = useRef<ScrollTarget>(undefined);
  const toggleEvent = useCallback((event: NoiseEvent) => onToggle([event]), [onToggle]);
  const toggleCard = useCallback(({ shown }: EpisodeCard) => onToggle(shown), [onToggle]);

  useEffect(() => {
    if (!list.current || !target || target === reached.current) return;
    reached.current = target;
    scrollTo(list.current, rows.rows, target);
  }, [rows, target]);

  const renderRow = ({ item }: { item: TimelineRow }): ReactElement => {
    if (isDay(item)) {
      const { date, events: shown } = item;
      const events = eventsIn(log.events, { from: date, to: date });
      return <DayHeading day={{ date, events }} shown={shown.length} />;
    }
    if (isCard(item)) {
      return (
        <EpisodeHeading
          card={item}
          checked={selection && tickOf(item, selection)}
          onPress={selection ? toggleCard : props.onOpenEpisode}
        />
      );
    }
    if (!isEvent(item))
      return <StepRow step={item} onPress={props.onOpenStep} style={styles.step} />;
    return (
      <EventRow
        event={item}
        slice={sliceOf(item, rows)}
        checked={selection?.has(item.id)}
        isHighlighted={item.id === highlightedId}
        onPress={selection ? toggleEvent : openEvent}
        onLongPress={toggleEvent}
      />
    );
  };

  return (
    <Column fill>
      <RecyclingList
        keyExtractor={keyOfRow}
        getItemType={(row) => kindOf(row, rows)}
        ref={list}
        data={rows.rows}
        overrideProps={{ onOffset: pinDay, initialDrawBatchSize: FIRST_ROWS }}
        onCommitLayoutEffect={pinDay}
        renderItem={renderRow}
        onEndReached={props.onNearEnd}
        onEndReachedThreshold={3}
        ListEmptyComponent={isWhole && log.unreadable === 0 ? empty : null}
        ListFooterComponent={isWhole ? null : Spinner}
        contentContainerStyle={styles.content}
      />
      <PinnedDay ref={pinned} list={list} rows={rows} renderRow={renderRow} />
    </Column>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: size.addButton + space.xxl },
  step: { marginHorizontal: space.lg, marginVertical: space.xs },
});
