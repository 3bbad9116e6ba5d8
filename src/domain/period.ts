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
  startDate: DateKey;
  /** The whole log, in order. */
  events: readonly NoiseEvent[];
  steps: readonly Step[];
}

export function resolvePeriod(choice: PeriodChoice, context: PeriodContext): Period {
  const { today, startDate, events, steps } = context;
  switch (choice.kind) {
    case 'days':
      return { from: shiftDate(today, 1 - choice.days), to: today };
    case 'custom':
      return { from: choice.from, to: choice.to };
    case 'step': {
      const step = steps.find(({ id }) => id === choice.stepId);
      return step ? { from: step.date, to: today } : resolvePeriod(DEFAULT_PERIOD, context);
    }
    case 'all': {
      const ends = [events.at(0), events.at(-1)].flatMap((event) =>
        event ? dateOf(event.startedAt) : [],
      );
      return {
        from: [startDate, today, ...ends].sort()[0],
        to: [today, ...ends].sort().reverse()[0],
      };
    }
  }
}

export const isInOrder = ({ from, to }: Period): boolean => from <= to;
export const holdsDate = ({ from, to }: Period, date: DateKey): boolean =>
  from <= date && date <= to;
export const lengthInDays = ({ from, to }: Period): number =>
  Math.max(0, daysBetween(from, to) + 1);
