import type { Target } from '@/capture/state';
import { useActiveDispute } from '../queries/useDisputes';
import { useSettings } from '../queries/useSettings';

/** Where a noise would be logged now. Undefined unless an open dispute is selected. */
export function useCaptureTarget(): Target | undefined {
  const dispute = useActiveDispute();
  const { dbOffset } = useSettings();
  return dispute?.status === 'active' ? { disputeId: dispute.id, dbOffset } : undefined;
}
