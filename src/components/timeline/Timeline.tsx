import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { groupByDay } from '@/domain/days';
import type { NoiseEvent } from '@/domain/event';
import type { DateKey } from '@/domain/localTime';
import type { Step } from '@/domain/step';
import { filterEvents, isFiltering, logRows, NO_FILTER, rowOfDate } from '@/domain/timeline';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useWording } from '@/hooks/useWording';
import { toggled } from '@/lib/toggled';
import { FixedPage } from '../common/Page';
import type { RecordsProps } from '../common/WithRecords';
import { StepSheet } from '../steps/StepSheet';
import { AddButton } from '../ui/AddButton';
import { FilterBar } from './FilterBar';
import { JumpSheet } from './JumpSheet';
import type { LogListRef } from './LogList';
import { SelectionBar } from './SelectionBar';
import { TimelineList } from './TimelineList';

export function Timeline({ records: { dispute, log, steps } }: RecordsProps): ReactNode {
  const { t } = useWording();
  const list = useRef<LogListRef>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const [selection, setSelection] = useState<ReadonlySet<string>>();
  const [isJumping, setJumping] = useState(false);
  const [openStep, setOpenStep] = useState<Step>();

  // The keystroke shows at once; the list follows.
  const applied = useAfterPaint(filter);
  const isFiltered = isFiltering(applied);
  const events = useMemo(() => filterEvents(log.events, applied), [log.events, applied]);
  const rows = useMemo(
    () => logRows(groupByDay(events), isFiltered ? [] : steps, 'newestFirst'),
    [events, isFiltered, steps],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [applied]);

  const toggle = useCallback(
    ({ id }: NoiseEvent) => setSelection((ids) => toggled(ids ?? [], id)),
    [],
  );
  const clearFilter = useCallback(() => setFilter(NO_FILTER), []);
  const jumpTo = (date: DateKey): void => {
    setJumping(false);
    const index = rowOfDate(rows, date);
    if (index !== undefined) void list.current?.scrollToIndex({ index, animated: false });
  };

  return (
    <FixedPage inTab>
      {(log.events.length > 0 || isFiltered) && (
        <FilterBar
          filter={filter}
          onChange={setFilter}
          onJump={() => setJumping(true)}
          onSelect={() => setSelection(selection ? undefined : new Set())}
        />
      )}
      <TimelineList
        ref={list}
        rows={rows}
        log={log}
        matches={isFiltered ? events.length : undefined}
        selection={selection}
        onToggle={toggle}
        onOpenStep={setOpenStep}
        onClearFilter={clearFilter}
      />
      {selection ? (
        <SelectionBar
          selected={events.filter(({ id }) => selection.has(id))}
          onSelectAll={() => setSelection(new Set(events.map(({ id }) => id)))}
          onDone={() => setSelection(undefined)}
        />
      ) : (
        <AddButton label={t('timeline.add')} onPress={() => router.navigate('/events/new')} />
      )}
      {isJumping && (
        <JumpSheet isReady={log.since === null} onJump={jumpTo} onClose={() => setJumping(false)} />
      )}
      {openStep && (
        <StepSheet disputeId={dispute.id} step={openStep} onClose={() => setOpenStep(undefined)} />
      )}
    </FixedPage>
  );
}
