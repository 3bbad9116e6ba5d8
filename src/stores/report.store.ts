import { create } from 'zustand';
import { DEFAULT_PERIOD, type PeriodChoice } from '@/domain/period';
import { toggled } from '@/lib/toggled';
import type { ReportLayout } from '@/report/model';

interface ReportDraft {
  choice: PeriodChoice;
  layout: ReportLayout;
  includeSteps: boolean;
  excludedEventIds: ReadonlySet<string>;
  /** The reporter label as it is being typed. Null until it is touched. */
  typedLabel: string | null;
}

export const useReportStore = create<ReportDraft>(() => ({
  choice: DEFAULT_PERIOD,
  layout: 'full',
  // Like memos, notes on steps are private until the person chooses otherwise.
  includeSteps: false,
  excludedEventIds: new Set(),
  typedLabel: null,
}));

export const changeReportDraft = (changes: Partial<ReportDraft>): void =>
  useReportStore.setState(changes);

export function toggleExcluded({ id }: { id: string }): void {
  changeReportDraft({ excludedEventIds: toggled(useReportStore.getState().excludedEventIds, id) });
}
