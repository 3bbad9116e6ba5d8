import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { episodeStart } from '@/domain/episodes';
import { dateOf } from '@/domain/localTime';
import type { Step } from '@/domain/step';
import { NO_FILTER } from '@/domain/timeline';
import { episodeWith, type EpisodeCard } from '@/domain/timelineRows';
import { useSelection } from '@/hooks/timeline/useSelection';
import { useTimelineView } from '@/hooks/timeline/useTimelineView';
import { useWording } from '@/hooks/useWording';
import { space } from '@/theme/tokens';
import { FixedPage } from '../common/Page';
import { UnreadableBanner } from '../common/ReadFailure';
import { StatusMessage } from '../common/StatusMessage';
import type { RecordsProps } from '../common/WithRecords';
import { StepSheet } from '../steps/StepSheet';
import { AddButton } from '../ui/AddButton';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { LiveText } from '../ui/LiveText';
import { EpisodeSheet } from './EpisodeSheet';
import { FilterBar } from './FilterBar';
import { JumpSheet } from './JumpSheet';
import { SelectionBar } from './SelectionBar';
import { TimelineEmpty } from './TimelineEmpty';
import { TimelineList } from './TimelineList';

export function Timeline({ records }: RecordsProps): ReactNode {
  const { dispute, log, steps } = records;
  const { t } = useWording();
  const view = useTimelineView(records);
  const { isFiltered, matches, changeFilter } = view;
  const selection = useSelection(log.events);
  const [isJumping, setJumping] = useState(false);
  const [openStep, setOpenStep] = useState<Step>();
  const [openCard, setOpenCard] = useState<EpisodeCard>();
  const isWhole = log.since === null;
  const matchCount = matches.events.length + matches.steps.length;

  const episode = openCard && episodeWith(view.episodes, openCard.shown[0]);
  // One on the oldest date read so far may have begun the day before, so its sheet waits.
  const isEpisodeRead = episode && dateOf(episodeStart(episode)) !== log.since;

  const clear = useMemo(
    () => ({ title: t('timeline.clear'), onPress: () => changeFilter(NO_FILTER) }),
    [t, changeFilter],
  );
  const empty = useMemo(() => {
    if (!isFiltered) return <TimelineEmpty />;
    const [title, help] = [t('timeline.noMatch'), t('timeline.noMatchHelp')];
    return <StatusMessage icon="search-outline" title={title} help={help} action={clear} />;
  }, [isFiltered, t, clear]);

  return (
    <FixedPage inTab>
      {(log.events.length + steps.length > 0 || isFiltered) && (
        <FilterBar
          filter={view.filter}
          onChange={changeFilter}
          onJump={() => setJumping(true)}
          onSelect={() => (selection.ids ? selection.end() : selection.tick([]))}
        />
      )}
      {log.unreadable > 0 && (
        <View style={styles.banner}>
          <UnreadableBanner count={log.unreadable} />
        </View>
      )}
      {isFiltered && matchCount > 0 && (
        <Row style={styles.matches}>
          <LiveText variant="label" color="secondary" fill>
            {isWhole ? t('timeline.matches', { count: matchCount }) : t('state.loading')}
          </LiveText>
          <Button compact variant="ghost" {...clear} />
        </Row>
      )}
      <TimelineList
        rows={view.rows}
        log={log}
        target={view.target}
        highlightedId={view.highlightedId}
        selection={selection.ids}
        empty={empty}
        onToggle={selection.toggle}
        onOpenEpisode={setOpenCard}
        onOpenStep={setOpenStep}
        onNearEnd={view.listMore}
      />
      {selection.ids ? (
        <SelectionBar
          selected={selection.selected}
          matches={matches.events}
          isWhole={isWhole}
          onSelectAll={() => selection.tick(matches.events)}
          onDone={selection.end}
        />
      ) : (
        <AddButton label={t('timeline.add')} onPress={() => router.navigate('/events/new')} />
      )}
      {isJumping && (
        <JumpSheet isReady={isWhole} onJump={view.jumpTo} onClose={() => setJumping(false)} />
      )}
      {isEpisodeRead && <EpisodeSheet episode={episode} onClose={() => setOpenCard(undefined)} />}
      {openStep && (
        <StepSheet disputeId={dispute.id} step={openStep} onClose={() => setOpenStep(undefined)} />
      )}
    </FixedPage>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
  matches: { paddingLeft: space.lg, paddingRight: space.sm },
});
