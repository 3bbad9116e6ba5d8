import { useMemo, type ComponentType, type ReactNode } from 'react';
import type { Dispute } from '@/domain/dispute';
import { useDisputeRecords, type DisputeRecords } from '@/hooks/queries/useDisputeRecords';
import { useActiveDispute } from '@/hooks/queries/useDisputes';
import { DisputeNeeded } from '../disputes/DisputeNeeded';
import { ReadFailure } from './ReadFailure';
import { Spinner } from './StatusMessage';

export interface RecordsProps {
  records: DisputeRecords;
}

interface WithRecordsProps {
  view: ComponentType<RecordsProps>;
}

function Loader({ dispute, view: View }: WithRecordsProps & { dispute: Dispute }): ReactNode {
  const { records, error } = useDisputeRecords(dispute);
  const shown = useMemo(
    () => (records ? <View records={records} /> : <Spinner />),
    [View, records],
  );
  return error ? <ReadFailure error={error} /> : shown;
}

/** Shows a view of the selected dispute's records, or why it can't yet. */
export function WithRecords(props: WithRecordsProps): ReactNode {
  const dispute = useActiveDispute();
  return dispute ? <Loader key={dispute.id} {...props} dispute={dispute} /> : <DisputeNeeded />;
}
