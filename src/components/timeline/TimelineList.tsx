import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoiseEvent } from '@/domain/event';
import type { EventLog } from '@/domain/log';
import type { Step } from '@/domain/step';
import { isDay, isEvent, type LogRow, type LogRows } from '@/domain/timeline';
import { useWording } from '@/hooks/useWording';
import { showRecord } from '@/lib/navigation';
import { size, space } from '@/theme/tokens';
import { UnreadableBanner } from '../common/ReadFailure';
import { StatusMessage, Spinner } from '../common/StatusMessage';
import { StepRow } from '../steps/StepRow';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { DayHeading } from './DayHeading';
import { EventRow } from './EventRow';
import { LogList, type LogListRef } from './LogList';

const openEvent = ({ id }: NoiseEvent): void =>
  router.navigate({ pathname: '/events/[id]', params: { id } });

interface TimelineListProps {
  ref: Ref<LogListRef>;
  rows: LogRows;
  log: EventLog;
  /** Set while a filter is on. */
  matches?: number;
  /** Set while the person is selecting. */
  selection?: ReadonlySet<string>;
  onToggle: (event: NoiseEvent) => void;
  onOpenStep: (step: Step) => void;
  onClearFilter: () => void;
}

export const TimelineList = memo(function TimelineList({
  ref,
  rows,
  log,
  matches,
  selection,
  onToggle,
  onOpenStep,
  onClearFilter,
}: TimelineListProps): ReactNode {
  const { t } = useWording();
  const isWhole = log.since === null;
  const clear = { title: t('timeline.clear'), onPress: onClearFilter };

  const renderRow = ({ item }: { item: LogRow }): ReactElement => {
    if (isDay(item)) return <DayHeading day={item} />;
    if (!isEvent(item)) return <StepRow step={item} onPress={onOpenStep} style={styles.inset} />;
    return (
      <EventRow
        event={item}
        checked={selection?.has(item.id)}
        onPress={selection ? onToggle : openEvent}
        onLongPress={onToggle}
      />
    );
  };
  const empty =
    matches === undefined ? (
      <StatusMessage
        icon="moon-outline"
        title={t('timeline.emptyTitle')}
        help={t('timeline.empty')}
        action={{ title: t('timeline.toRecord'), onPress: showRecord }}
      />
    ) : (
      <StatusMessage
        icon="search-outline"
        title={t('timeline.noMatch')}
        help={t('timeline.noMatchHelp')}
        action={clear}
      />
    );

  return (
    <>
      {log.unreadable > 0 && (
        <View style={styles.inset}>
          <UnreadableBanner count={log.unreadable} />
        </View>
      )}
      {matches !== undefined && matches > 0 && (
        <Row style={styles.matches}>
          <Text variant="label" color="secondary" aria-live="polite" fill>
            {isWhole ? t('timeline.matches', { count: matches }) : t('state.loading')}
          </Text>
          <Button compact variant="ghost" {...clear} />
        </Row>
      )}
      <LogList
        ref={ref}
        data={rows.rows}
        stickyHeaderIndices={rows.dayIndices}
        renderItem={renderRow}
        ListEmptyComponent={isWhole && log.unreadable === 0 ? empty : null}
        ListFooterComponent={isWhole ? null : Spinner}
        contentContainerStyle={styles.content}
      />
    </>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: size.addButton + space.xxl },
  inset: { marginHorizontal: space.lg, marginVertical: space.xs },
  matches: { paddingLeft: space.lg, paddingRight: space.sm },
});
