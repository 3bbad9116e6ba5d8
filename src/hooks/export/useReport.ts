import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { settingsSchema } from '@/domain/settings';
import { bestEffort } from '@/lib/bestEffort';
import { buildReport, type Report, type ReportRequest } from '@/report/model';
import { layOut, pageCount } from '@/report/pdf/document';
import { useReportStore } from '@/stores/report.store';
import type { DisputeRecords } from '../queries/useLog';
import { useSettings } from '../queries/useSettings';
import { usePeriod } from '../usePeriod';
import { useToday } from '../useToday';
import { useWording } from '../useWording';

/** Pages are counted only once the person pauses. */
const COUNT_DELAY_MS = 250;

interface ReportState {
  request: ReportRequest;
  /** Undefined until the period's events have been read. */
  report?: Report;
  /** True when there is something to copy or export. */
  isReady: boolean;
  isLabelValid: boolean;
}

export function useReport(records: DisputeRecords): ReportState {
  const { choice, layout, includeSteps, excludedEventIds, typedLabel } = useReportStore();
  const settings = useSettings();
  const appLanguage = useWording().language;
  const language = settings.reportLanguage ?? appLanguage;
  const includeMemos = settings.includeMemosDefault;
  const label = settingsSchema.shape.reporterLabel.safeParse(typedLabel ?? settings.reporterLabel);
  const reporterLabel = label.data ?? null;
  const generatedOn = useToday();
  const { period, isLoaded } = usePeriod(choice, records);

  const request = useMemo((): ReportRequest => {
    const { dispute, log, steps } = records;
    const options = { layout, language, includeMemos, includeSteps, reporterLabel, generatedOn };
    return { dispute, events: log.events, steps, period, excludedEventIds, ...options };
  }, [
    records,
    period,
    excludedEventIds,
    layout,
    language,
    includeMemos,
    includeSteps,
    reporterLabel,
    generatedOn,
  ]);

  // A tick or a chip shows at once; the totals follow.
  const settled = useDeferredValue(isLoaded ? request : undefined);
  const report = useMemo(() => settled && buildReport(settled), [settled]);
  const isReady = isLoaded && label.success && Boolean(report?.figures.count);
  return { request, report, isReady, isLabelValid: label.success };
}

interface PageCount {
  pages: number;
  parts: number;
}

/** Undefined while the pages are being laid out. */
export function usePageCount(report: Report): PageCount | undefined {
  const [counted, setCounted] = useState<PageCount & { report: Report }>();
  useEffect(() => {
    const controller = new AbortController();
    const count = async (): Promise<void> => {
      const parts = await layOut(report, { signal: controller.signal });
      setCounted({ report, pages: pageCount(parts), parts: parts.length });
    };
    const timer = setTimeout(() => bestEffort(count()), COUNT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [report]);
  return counted?.report === report ? counted : undefined;
}
