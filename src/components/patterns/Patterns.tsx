import { useMemo, useState, type ReactNode } from 'react';
import { groupByDay } from '@/domain/days';
import { figuresOf } from '@/domain/figures';
import { eventsIn } from '@/domain/log';
import { MIN_PATTERN_EVENTS } from '@/domain/pattern';
import { DEFAULT_PERIOD } from '@/domain/period';
import { weeklyTrend } from '@/domain/trend';
import { usePeriod } from '@/hooks/usePeriod';
import { useWording } from '@/hooks/useWording';
import { showRecord } from '@/lib/navigation';
import { Page } from '../common/Page';
import { Placard, Waiting } from '../common/Placard';
import { Unreadable } from '../common/ReadFailure';
import type { RecordsProps } from '../common/WithRecords';
import { Charts } from './Charts';
import { Overview } from './Overview';
import { PeriodPicker } from './PeriodPicker';

export function Patterns({ records }: RecordsProps): ReactNode {
  const { t } = useWording();
  const { log, steps } = records;
  const [choice, setChoice] = useState(DEFAULT_PERIOD);
  const { period, isLoaded } = usePeriod(choice, records);
  const { figures, weeks } = useMemo(() => {
    const days = groupByDay(eventsIn(log.events, period));
    return { figures: figuresOf(days, period), weeks: weeklyTrend(days, period) };
  }, [log.events, period]);

  const wayOut =
    log.events.length >= MIN_PATTERN_EVENTS
      ? { title: t('patterns.showAll'), onPress: () => setChoice({ kind: 'all' }) }
      : { title: t('timeline.toRecord'), onPress: showRecord };

  return (
    <Page inTab>
      <PeriodPicker choice={choice} period={period} steps={steps} onChange={setChoice} />
      <Unreadable count={log.unreadable} />
      {!isLoaded && <Waiting />}
      {isLoaded && figures.pattern && (
        <>
          <Overview figures={figures} />
          <Charts figures={figures} weeks={weeks} />
        </>
      )}
      {isLoaded && !figures.pattern && (
        <Placard
          icon="bar-chart-outline"
          title={t('patterns.tooFew')}
          help={t('patterns.tooFewHelp', { needed: MIN_PATTERN_EVENTS, found: figures.count })}
          action={wayOut}
        />
      )}
    </Page>
  );
}
