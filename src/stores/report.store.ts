import { create } from 'zustand';
import type { NoiseEvent } from '@/domain/event';
import { DEFAULT_PERIOD, type PeriodChoice } from '@/domain/period';
import { toggled } from '@/lib/toggled';
import type { ReportLayout } from '@/report/model';
import type { Sender, SenderField } from '@/report/sender';

/** The choices made for one dispute's report. */
interface ReportDraft {
  choice: PeriodChoice;
  layout: ReportLayout;
  includeSteps: boolean;
  excludedEventIds: ReadonlySet<string>;
}

const NEW_DRAFT: ReportDraft = {
  choice: DEFAULT_PERIOD,
  layout: 'full',
  // Like memos, notes on steps are private until the person chooses otherwise.
  includeSteps: false,
  excludedEventIds: new Set(),
};

interface ReportState {
  /** By dispute id. */
  drafts: ReadonlyMap<string, ReportDraft>;
  /** The sender's fields as they are being typed, which may be too long to save. */
  typed: Sender;
}

export const useReportStore = create<ReportState>(() => ({ drafts: new Map(), typed: {} }));

const draftIn = ({ drafts }: ReportState, disputeId: string): ReportDraft =>
  drafts.get(disputeId) ?? NEW_DRAFT;

export const useReportChoice = <Key extends keyof ReportDraft>(
  disputeId: string,
  key: Key,
): ReportDraft[Key] => useReportStore((state) => draftIn(state, disputeId)[key]);

export const useIsTicked = ({ id, disputeId }: NoiseEvent): boolean =>
  useReportStore((state) => !draftIn(state, disputeId).excludedEventIds.has(id));

export function changeReportDraft(disputeId: string, changes: Partial<ReportDraft>): void {
  useReportStore.setState((state) => ({
    drafts: new Map(state.drafts).set(disputeId, { ...draftIn(state, disputeId), ...changes }),
  }));
}

export function toggleTicked({ id, disputeId }: NoiseEvent): void {
  const { excludedEventIds } = draftIn(useReportStore.getState(), disputeId);
  changeReportDraft(disputeId, { excludedEventIds: toggled(excludedEventIds, id) });
}

/** Without text, the field shows what is stored again. */
export function setTyped(field: SenderField, text?: string): void {
  useReportStore.setState(({ typed: { [field]: _replaced, ...others } }) => ({
    typed: text === undefined ? others : { ...others, [field]: text },
  }));
}
