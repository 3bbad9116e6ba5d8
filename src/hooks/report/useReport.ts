import { useCallback, useMemo } from 'react';
import type { NoiseEvent } from '@/domain/event';
import { eventsIn } from '@/domain/log';
import { isInOrder } from '@/domain/period';
import {
  analyseTicked,
  buildReport,
  reportOf,
  type Report,
  type ReportSetup,
} from '@/report/model';
import { readSender } from '@/report/sender';
import { useReportChoice, useReportStore } from '@/stores/report.store';
import type { DisputeRecords } from '../queries/useDisputeRecords';
import { useDisputes } from '../queries/useDisputes';
import { useSettings } from '../queries/useSettings';
import { useAfterPaint, useResultAfterPaint } from '../useAfterPaint';
import { usePeriod } from '../usePeriod';
import { useToday } from '../useToday';
import { useWording } from '../useWording';

interface ReportFlow {
  /** Undefined until the period's events have been read. It may be a moment behind the last tap. */
  report?: Report;
  /** The events of that report's period, ticked or not. */
  events: readonly NoiseEvent[];
  /** Why that report can't be copied or exported. */
  obstacle?: string;
  isReady: boolean;
  /** The report with the last tap in it. */
  latest: () => Report;
}

export function useReport(records: DisputeRecords): ReportFlow {
  const { id } = records.dispute;
  const { t, language: appLanguage } = useWording();
  const choice = useReportChoice(id, 'choice');
  const layout = useReportChoice(id, 'layout');
  const includeSteps = useReportChoice(id, 'includeSteps');
  const excludedEventIds = useReportChoice(id, 'excludedEventIds');
  const typed = useReportStore((state) => state.typed);
  const settings = useSettings();
  const generatedOn = useToday();
  const { period, isLoaded } = usePeriod(choice, records);
  const { period: allDates } = usePeriod({ kind: 'all' }, records);
  const { salvagedIds = [] } = useDisputes();
  const awaitsRestore = settings.unfinishedRestores.length > 0 || salvagedIds.includes(id);

  const { sender, tooLong } = useMemo(
    () => readSender({ ...settings, ...typed }, layout === 'diary'),
    [settings, typed, layout],
  );
  const eventChoice = useMemo(
    () => ({ events: records.log.events, period, excludedEventIds }),
    [records.log.events, period, excludedEventIds],
  );
  const options = useMemo(
    (): ReportSetup => ({
      dispute: records.dispute,
      steps: records.steps,
      unreadable: records.log.unreadable,
      language: settings.reportLanguage ?? appLanguage,
      includeMemos: settings.includeMemosDefault,
      ...{ layout, includeSteps, sender, generatedOn, allDates, awaitsRestore },
    }),
    [
      records,
      settings,
      appLanguage,
      layout,
      includeSteps,
      sender,
      generatedOn,
      allDates,
      awaitsRestore,
    ],
  );

  // A tick or a chip shows at once; the totals follow.
  const [shownChoice, ticked] = useResultAfterPaint(
    useCallback(
      () => (isLoaded ? ([eventChoice, analyseTicked(eventChoice)] as const) : ([] as const)),
      [isLoaded, eventChoice],
    ),
  );
  const shownOptions = useAfterPaint(options);
  const report = useMemo(() => ticked && reportOf(ticked, shownOptions), [ticked, shownOptions]);
  const { events: log, period: dates } = shownChoice ?? {};
  const events = useMemo(() => (log && dates ? eventsIn(log, dates) : []), [log, dates]);

  function findObstacle(): string | undefined {
    if (choice.kind === 'custom' && !isInOrder(choice)) return t('invalid.periodOrder');
    if (!report) return t('report.loading');
    if (events.length === 0) return t('report.empty');
    if (report.figures.count === 0) return t('report.noneTicked');
    return tooLong && t(`report.tooLong.${tooLong}`);
  }

  const obstacle = findObstacle();
  return {
    report,
    events,
    obstacle,
    isReady: isLoaded && obstacle === undefined,
    latest: () => buildReport({ ...options, ...eventChoice }),
  };
}
