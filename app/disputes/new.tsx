import type { ReactNode } from 'react';
import { DisputeForm } from '@/components/disputes/DisputeForm';

export default function NewDisputeRoute(): ReactNode {
  return <DisputeForm />;
}
