import { analyse, type Analysis } from '@/domain/analysis';
import { changeAround, type Change } from '@/domain/change';
import type { Dispute } from '@/domain/dispute';
import type { NoiseEvent } from '@/domain/event';
import type { DateKey } from '@/domain/localTime';
import { eventsIn } from '@/domain/log';
import { overlapOf, type Period } from '@/domain/period';
import type { Language } from '@/domain/settings';
import type { Step } from '@/domain/step';
import { wordingFor } from '@/i18n/wording';
import type { Sender } from './sender';

/** The full report is for an office or a committee, and the diary for the mediation center. */
export const REPORT_LAYOUTS = ['full', 'diary'] as const;
export type ReportLayout = (typeof REPORT_LAYOUTS)[number];

interface ReportOptions {
  includeMemos: boolean;
  sender: Sender;
  language: Language;
  /** `summary` is the full report's page one, by itself. */
  layout: ReportLayout | 'summary';
  generatedOn: DateKey;
  /** How many stored events could not be read. Their dates are unknown. */
  unreadable: number;
  /** Records may be missing until a restore is made or finished. */
  awaitsRestore: boolean;
  /** The dates that the dispute has run. Others would read as quiet days. */
  allDates: Period;
}

interface EventChoice {
  /** The dispute's log, in order. */
  events: readonly NoiseEvent[];
  period: Period;
  excludedEventIds: ReadonlySet<string>;
}

export interface ReportSetup extends ReportOptions {
  dispute: Dispute;
  steps: readonly Step[];
  includeSteps: boolean;
}

export type ReportRequest = ReportSetup & EventChoice;

interface TickedEvents extends Analysis {
  /** How many of the period's events were left out. */
  unticked: number;
}

export interface ReportStep extends Step {
  /** From 1. It marks the step on the trend. */
  number: number;
  change: Change | null;
}

/**
 * What the preview, the summary, the PDF and the CSV are all made from. It leaves out the
 * dispute's private name, so none of them can show it.
 */
export interface Report extends ReportOptions, TickedEvents {
  sourceDescription: string | null;
  /** What the person asks for, or else the neutral default. */
  request: string;
  /** Every step up to the period's end: forms ask what was tried before, too. */
  steps: readonly ReportStep[];
}

export function analyseTicked({ events, period, excludedEventIds }: EventChoice): TickedEvents {
  const inPeriod = eventsIn(events, period);
  const ticked =
    excludedEventIds.size === 0 ? inPeriod : inPeriod.filter(({ id }) => !excludedEventIds.has(id));
  return { ...analyse(ticked, period), unticked: inPeriod.length - ticked.length };
}

/** It makes no pass over the log, so a change of options is cheap. */
export function reportOf(ticked: TickedEvents, setup: ReportSetup): Report {
  const { dispute, includeMemos, sender, language, layout, generatedOn } = setup;
  const { unreadable, awaitsRestore, allDates } = setup;
  const { events, period } = ticked;
  const steps = setup.includeSteps ? setup.steps.filter(({ date }) => date <= period.to) : [];
  return {
    ...ticked,
    ...{ includeMemos, sender, language, layout, generatedOn, unreadable, awaitsRestore, allDates },
    sourceDescription: dispute.sourceDescription,
    request: dispute.request || wordingFor(language).t('document.summary.request'),
    steps: steps.map((step, index) => ({
      ...step,
      number: index + 1,
      change: changeAround(step.date, events, overlapOf(period, allDates)),
    })),
  };
}

export const buildReport = (request: ReportRequest): Report =>
  reportOf(analyseTicked(request), request);
