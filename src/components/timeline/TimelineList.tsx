import { router } from 'expo-router';
import { memo, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import { eventsIn, type EventLog } from '@/domain/log';
import type { Step } from '@/domain/step';
import { isDay, isEvent } from '@/domain/timeline';
import {
  isCard,
  rowOfDate,
  type EpisodeCard,
  type TimelineRow,
  type TimelineRows,
} from '@/domain/timelineRows';
import type { ScrollTarget } from '@/hooks/timeline/useTimelineView';
import { size, space } from '@/theme/tokens';
import { Spinner } from '../common/StatusMessage';
import { StepRow } from '../steps/StepRow';
import { DayHeading } from './DayHeading';
import { EpisodeHeading } from './EpisodeHeading';
import { EventRow } from './EventRow';
import { LogList, type LogListRef } from './LogList';

/** A saved row stops this far down the screen, clear of the date's heading and the toast. */
const SAVED_ROW_POSITION = 0.4;

const openEvent = ({ id }: NoiseEvent): void =>
  router.navigate({ pathname: '/events/[id]', params: { id } });

function scrollTo(list: LogListRef<TimelineRow>, rows: TimelineRow[], target: ScrollTarget): void {
  const { eventId, date } = target;
  if (eventId) {
    const index = rows.findIndex((row) => isEvent(row) && row.id === eventId);
    void list.scrollToIndex({ index, viewPosition: SAVED_ROW_POSITION, animated: false });
  } else if (date) void list.scrollToIndex({ index: rowOfDate(rows, date), animated: false });
  else list.scrollToOffset({ offset: 0, animated: false });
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
  const list = useRef<LogListRef<TimelineRow>>(null);
  const reached = useRef<ScrollTarget>(undefined);
  const toggleEvent = useCallback((event: NoiseEvent) => onToggle([event]), [onToggle]);
  const toggleCard = useCallback(({ shown }: EpisodeCard) => onToggle(shown), [onToggle]);

  const goToTarget = (): void => {
    if (!list.current || !target || target === reached.current) return;
    reached.current = target;
    scrollTo(list.current, rows.rows, target);
  };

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
    const card = rows.cards.get(item);
    return (
      <EventRow
        event={item}
        slice={card ? (card.shown.at(-1) === item ? 'last' : 'middle') : 'whole'}
        checked={selection?.has(item.id)}
        isHighlighted={item.id === highlightedId}
        onPress={selection ? toggleEvent : openEvent}
        onLongPress={toggleEvent}
      />
    );
  };

  return (
    <LogList
      ref={list}
      data={rows.rows}
      stickyHeaderIndices={rows.dayIndices}
      renderItem={renderRow}
      onRows={goToTarget}
      onEndReached={props.onNearEnd}
      onEndReachedThreshold={3}
      ListEmptyComponent={isWhole && log.unreadable === 0 ? empty : null}
      ListFooterComponent={isWhole ? null : Spinner}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: size.addButton + space.xxl },
  step: { marginHorizontal: space.lg, marginVertical: space.xs },
});
