import type { ComponentType, ReactNode } from 'react';
import type { Dispute } from '@/domain/dispute';
import { useActiveDispute } from '@/hooks/queries/useDisputes';
import { DisputeNeeded } from '../disputes/DisputeNeeded';

/** Shows a view that adds events to the selected dispute, or why none can be added. */
export function WithOpenDispute({
  view: View,
}: {
  view: ComponentType<{ dispute: Dispute }>;
}): ReactNode {
  const dispute = useActiveDispute();
  return dispute?.status === 'active' ? <View dispute={dispute} /> : <DisputeNeeded />;
}
