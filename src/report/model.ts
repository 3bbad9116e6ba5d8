import { groupByDay, type Day } from '@/domain/days';
import type { Dispute } from '@/domain/dispute';
import type { NoiseEvent } from '@/domain/event';
import { figuresOf, type Figures } from '@/domain/figures';
import type { DateKey } from '@/domain/localTime';
import { eventsIn } from '@/domain/log';
import type { Period } from '@/domain/period';
import type { Language } from '@/domain/settings';
import type { Step } from '@/domain/step';

export const REPORT_LAYOUTS = ['full', 'diary'] as const;
export type ReportLayout = (typeof REPORT_LAYOUTS)[number];

interface ReportOptions {
  period: Period;
  includeMemos: boolean;
  reporterLabel: string | null;
  language: Language;
  layout: ReportLayout;
  generatedOn: DateKey;
}

export interface ReportRequest extends ReportOptions {
  dispute: Dispute;
  /** The dispute's log, in order. */
  events: readonly NoiseEvent[];
  steps: readonly Step[];
  includeSteps: boolean;
  excludedEventIds: ReadonlySet<string>;
}

/**
 * What the preview, the summary, the PDF and the CSV are all made from. It leaves out the
 * dispute's private name, so none of them can show it.
 */
export interface Report extends ReportOptions {
  sourceDescription: string | null;
  /** Included events only, oldest first. */
  days: readonly Day[];
  figures: Figures;
  /** How many of the period's events were left out. */
  unticked: number;
  /** Every step up to the period's end: forms ask what was tried before, too. */
  steps: readonly Step[];
}

export function buildReport(request: ReportRequest): Report {
  const { dispute, events, steps, includeSteps, excludedEventIds, ...options } = request;
  const { period } = options;
  const inPeriod = eventsIn(events, period);
  const included =
    excludedEventIds.size === 0 ? inPeriod : inPeriod.filter(({ id }) => !excludedEventIds.has(id));
  const days = groupByDay(included);
  return {
    ...options,
    sourceDescription: dispute.sourceDescription,
    days,
    figures: figuresOf(days, period),
    unticked: inPeriod.length - included.length,
    steps: includeSteps ? steps.filter(({ date }) => date <= period.to) : [],
  };
}
