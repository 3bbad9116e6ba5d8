import type { ReactNode } from 'react';
import { DisputeNeeded } from '@/components/disputes/DisputeNeeded';
import { EventForm } from '@/components/events/EventForm';
import { useActiveDispute } from '@/hooks/queries/useDisputes';

export default function NewEventRoute(): ReactNode {
  const dispute = useActiveDispute();
  return dispute?.status === 'active' ? <EventForm dispute={dispute} /> : <DisputeNeeded />;
}
