import type { ReactNode } from 'react';
import { DisputeNeeded } from '@/components/disputes/DisputeNeeded';
import { AddEvent } from '@/components/events/AddEvent';
import { useActiveDispute } from '@/hooks/queries/useDisputes';

export default function NewEventRoute(): ReactNode {
  const dispute = useActiveDispute();
  return dispute?.status === 'active' ? <AddEvent dispute={dispute} /> : <DisputeNeeded />;
}
