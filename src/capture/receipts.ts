import type { EnteredDetails } from '@/domain/checkpoint';
import { EPISODE_GAP_MINUTES } from '@/domain/episodes';
import type { CaptureState, Moment, Notice, Receipt } from './state';

/** Tomorrow, a stray tap on Undo must not take last night's record. */
const UNDO_MS = 30_000;

const NOTICE_MS: Record<Notice['kind'], number> = {
  undone: 8000,
  limit: EPISODE_GAP_MINUTES * 60_000,
  bedsideEnded: 12 * 3_600_000,
};

export const withReceipt = (
  state: CaptureState,
  receipt: Omit<Receipt, 'loggedMs'>,
  now: Moment,
): CaptureState => ({
  ...state,
  receipts: [...state.receipts, { ...receipt, loggedMs: now.wallMs }],
  notice: null,
});

export function changeUndo(
  state: CaptureState,
  isChosen: (receipt: Receipt) => boolean,
  undo: Receipt['undo'],
): CaptureState {
  if (!state.receipts.some(isChosen)) return state;
  return {
    ...state,
    receipts: state.receipts.map((each) => (isChosen(each) ? { ...each, undo } : each)),
  };
}

export function dropReceipts(
  state: CaptureState,
  isChosen: (receipt: Receipt) => boolean,
): CaptureState {
  if (!state.receipts.some(isChosen)) return state;
  return { ...state, receipts: state.receipts.filter((receipt) => !isChosen(receipt)) };
}

/** Details end the offer of Undo, which asks nothing. Keep measuring carries their type over. */
export function followDetails(
  state: CaptureState,
  eventId: string,
  { type }: Pick<EnteredDetails, 'type'>,
): CaptureState {
  const next = changeUndo(state, ({ event }) => event.id === eventId, 'none');
  const { notice } = next;
  const isCarried = notice?.kind === 'limit' && notice.eventId === eventId && type !== undefined;
  return isCarried ? { ...next, notice: { ...notice, type } } : next;
}

/** Takes away what has been on screen for long enough. */
export function tickReceipts(state: CaptureState, now: Moment): CaptureState {
  const ageOf = (wallMs: number): number => Math.abs(now.wallMs - wallMs);
  const isOld = ({ loggedMs }: Receipt): boolean => ageOf(loggedMs) >= UNDO_MS;
  const next =
    state.measurement.status === 'bedside'
      ? changeUndo(state, (receipt) => receipt.undo === 'offered' && isOld(receipt), 'none')
      : dropReceipts(state, isOld);
  const { notice } = next;
  return notice && ageOf(notice.sinceMs) >= NOTICE_MS[notice.kind]
    ? { ...next, notice: null }
    : next;
}
