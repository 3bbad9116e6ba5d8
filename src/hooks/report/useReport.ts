import { useMemo } from 'react';
import type { NoiseEvent } from '@/domain/event';
import { eventsIn } from '@/domain/log';
import { settingsSchema } from '@/domain/settings';
import { buildReport, type Report, type ReportRequest } from '@/report/model';
import { useReportStore } from '@/stores/report.store';
import type { DisputeRecords } from '../queries/useLog';
import { useSettings } from '../queries/useSettings';
import { useAfterPaint } from '../useAfterPaint';
import { usePeriod } from '../usePeriod';
import { useToday } from '../useToday';
import { useWording } from '../useWording';

/** The request without its ticks, so that a tick does not redraw the options. */
export type ReportSetup = Omit<ReportRequest, 'excludedEventIds'>;

export interface ShownReport {
  setup: ReportSetup;
  /** Undefined until the period's events have been read. It may be a moment behind the last tap. */
  report?: Report;
  /** The events of that report's period, ticked or not. */
  events: readonly NoiseEvent[];
  /** True when there is something to copy or export. */
  isReady: boolean;
  isLabelValid: boolean;
}

export function useReport(records: DisputeRecords): ShownReport & { latest: () => Report } {
  const { choice, layout, includeSteps, excludedEventIds, typedLabel } = useReportStore();
  const settings = useSettings();
  const appLanguage = useWording().language;
  const language = settings.reportLanguage ?? appLanguage;
  const includeMemos = settings.includeMemosDefault;
  const label = settingsSchema.shape.reporterLabel.safeParse(typedLabel ?? settings.reporterLabel);
  const reporterLabel = label.data ?? null;
  const generatedOn = useToday();
  const { period, isLoaded } = usePeriod(choice, records);

  const setup = useMemo((): ReportSetup => {
    const { dispute, log, steps } = records;
    const options = { layout, language, includeMemos, includeSteps, reporterLabel, generatedOn };
    return { dispute, events: log.events, steps, period, ...options };
  }, [records, period, layout, language, includeMemos, includeSteps, reporterLabel, generatedOn]);

  // A tick or a chip shows at once; the totals follow.
  const settled = useAfterPaint(isLoaded ? setup : undefined);
  const settledIds = useAfterPaint(excludedEventIds);
  const report = useMemo(
    () => settled && buildReport({ ...settled, excludedEventIds: settledIds }),
    [settled, settledIds],
  );
  const { events: log, period: dates } = settled ?? {};
  const events = useMemo(() => (log && dates ? eventsIn(log, dates) : []), [log, dates]);

  return {
    setup,
    report,
    events,
    isReady: isLoaded && label.success && Boolean(report?.figures.count),
    isLabelValid: label.success,
    latest: () => buildReport({ ...setup, excludedEventIds }),
  };
}
