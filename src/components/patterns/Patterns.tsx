import { memo, useState, type ReactNode } from 'react';
import { analyse } from '@/domain/analysis';
import type { NoiseEvent } from '@/domain/event';
import { MIN_PATTERN_EVENTS } from '@/domain/pattern';
import { DEFAULT_PERIOD, type Period, type PeriodChoice } from '@/domain/period';
import type { Step } from '@/domain/step';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { usePeriod } from '@/hooks/usePeriod';
import { useWording } from '@/hooks/useWording';
import { showRecord } from '@/lib/navigation';
import { PlainPage } from '../common/Page';
import { UnreadableBanner } from '../common/ReadFailure';
import { StatusMessage, Spinner } from '../common/StatusMessage';
import type { RecordsProps } from '../common/WithRecords';
import { ChangeCard } from './ChangeCard';
import { Charts } from './Charts';
import { Overview } from './Overview';
import { PeriodPicker } from './PeriodPicker';

interface FindingsProps {
  events: readonly NoiseEvent[];
  period: Period;
  steps: readonly Step[];
  onChoose: (choice: PeriodChoice) => void;
}

const Findings = memo(function Findings(props: FindingsProps): ReactNode {
  const { events, period, steps, onChoose } = props;
  const { t } = useWording();
  const analysis = analyse(events, period);
  const { figures } = analysis;
  if (figures.pattern) {
    return (
      <>
        <Overview figures={figures} />
        <Charts analysis={analysis} steps={steps} />
      </>
    );
  }
  return (
    <StatusMessage
      icon="bar-chart-outline"
      title={t('patterns.tooFew')}
      help={t('patterns.tooFewHelp', { needed: MIN_PATTERN_EVENTS, found: figures.count })}
      action={
        events.length >= MIN_PATTERN_EVENTS
          ? { title: t('patterns.showAll'), onPress: () => onChoose({ kind: 'all' }) }
          : { title: t('timeline.toRecord'), onPress: showRecord }
      }
    />
  );
});

export function Patterns({ records }: RecordsProps): ReactNode {
  const { log, steps } = records;
  const [choice, setChoice] = useState(DEFAULT_PERIOD);
  const { period, isLoaded } = usePeriod(choice, records);
  // The chip shows at once; the charts follow.
  const settled = useAfterPaint(isLoaded ? period : undefined);
  return (
    <PlainPage>
      <PeriodPicker choice={choice} period={period} steps={steps} onChange={setChoice} />
      <UnreadableBanner count={log.unreadable} />
      {settled ? (
        <Findings events={log.events} period={settled} steps={steps} onChoose={setChoice} />
      ) : (
        <Spinner />
      )}
      <ChangeCard records={records} />
    </PlainPage>
  );
}
