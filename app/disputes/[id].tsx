import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordNotFound } from '@/components/common/RecordNotFound';
import { DisputeForm } from '@/components/disputes/DisputeForm';
import { useDisputes } from '@/hooks/queries/useDisputes';
import { useLastKnown } from '@/hooks/useLastKnown';

export default function EditDisputeRoute(): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const dispute = useLastKnown(useDisputes().disputes.find(({ id }) => id === params.id));
  return dispute ? <DisputeForm dispute={dispute} /> : <RecordNotFound />;
}
