import type { Dispute } from './dispute';
import type { NoiseEvent } from './event';
import { dateOf, daysBetween, shiftDate, type DateKey } from './localTime';
import type { Step } from './step';

/** Both ends count. */
export interface Period {
  from: DateKey;
  to: DateKey;
}

export const PRESET_DAYS = [7, 30, 90] as const;

/** What the person picked. Kept apart from the dates so that it follows today past midnight. */
export type PeriodChoice =
  | { kind: 'days'; days: number }
  | { kind: 'all' }
  | { kind: 'step'; stepId: string }
  | ({ kind: 'custom' } & Period);

export const DEFAULT_PERIOD: PeriodChoice = { kind: 'days', days: 30 };

export interface PeriodContext {
  today: DateKey;
  dispute: Pick<Dispute, 'startDate' | 'status'>;
  /** In order. With `since`, there are older events that have not been read yet. */
  log: { events: readonly NoiseEvent[]; since: DateKey | null };
  /** In order. */
  steps: readonly Step[];
}

export const earlierOf = (a: DateKey, b: DateKey = a): DateKey => (b < a ? b : a);
export const laterOf = (a: DateKey, b: DateKey = a): DateKey => (b > a ? b : a);

/** The dates that both periods hold. With none, its ends are out of order. */
export const overlapOf = (a: Period, b: Period): Period => ({
  from: laterOf(a.from, b.from),
  to: earlierOf(a.to, b.to),
});

/** Days before the dispute began, or still to come, would read as quiet days, so none are added. */
export function resolvePeriod(choice: PeriodChoice, context: PeriodContext): Period {
  const { today, dispute, log, steps } = context;
  const [firstEvent, lastEvent] = [log.events.at(0), log.events.at(-1)].map(
    (event) => event && dateOf(event.startedAt),
  );
  const firstDay = earlierOf(earlierOf(dispute.startDate, today), log.since ?? firstEvent);
  const lastDay = laterOf(today, lastEvent);
  const lastRecord = laterOf(laterOf(firstDay, lastEvent), steps.at(-1)?.date);
  const disputeEnd = dispute.status === 'closed' ? earlierOf(lastRecord, lastDay) : lastDay;
  const startingAt = (date: DateKey): DateKey =>
    log.since === null ? laterOf(date, firstDay) : date;

  switch (choice.kind) {
    case 'days':
      return { from: startingAt(shiftDate(today, 1 - choice.days)), to: today };
    case 'custom':
      return { from: choice.from, to: earlierOf(choice.to, lastDay) };
    case 'step': {
      const step = steps.find(({ id }) => id === choice.stepId);
      if (!step) return resolvePeriod(DEFAULT_PERIOD, context);
      return { from: startingAt(step.date), to: disputeEnd };
    }
    case 'all':
      return { from: firstDay, to: disputeEnd };
  }
}

export const isInOrder = ({ from, to }: Period): boolean => from <= to;
export const holdsDate = ({ from, to }: Period, date: DateKey): boolean =>
  from <= date && date <= to;
export const lengthInDays = ({ from, to }: Period): number =>
  Math.max(0, daysBetween(from, to) + 1);
