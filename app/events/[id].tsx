import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordNotFound } from '@/components/common/RecordNotFound';
import { Spinner } from '@/components/common/StatusMessage';
import { WithRecords, type RecordsProps } from '@/components/common/WithRecords';
import { EditEvent } from '@/components/events/EditEvent';
import { useLastKnown } from '@/hooks/useLastKnown';

function EventDetail({ records: { dispute, log } }: RecordsProps): ReactNode {
  const params = useLocalSearchParams<{ id: string }>();
  const event = useLastKnown(log.events.findLast(({ id }) => id === params.id));
  if (event) return <EditEvent dispute={dispute} event={event} />;
  return log.since === null ? <RecordNotFound /> : <Spinner />;
}

export default function EventRoute(): ReactNode {
  return <WithRecords view={EventDetail} />;
}
