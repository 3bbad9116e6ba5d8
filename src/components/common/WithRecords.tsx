import { memo, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { Dispute } from '@/domain/dispute';
import type { LogSpan } from '@/hooks/queries/queryClient';
import { useActiveDispute } from '@/hooks/queries/useDisputes';
import { useDisputeRecords, type DisputeRecords } from '@/hooks/queries/useLog';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { DisputeNeeded } from '../disputes/DisputeNeeded';
import { ReadFailure } from './ReadFailure';
import { Spinner } from './StatusMessage';

/** The rest of a long log is read only after the view has had time to draw. */
const FIRST_DRAW_MS = 200;

export interface RecordsProps {
  records: DisputeRecords;
}

interface WithRecordsProps {
  /** What the view needs before it can open. The rest of the log follows. */
  firstSpan: LogSpan;
  view: ComponentType<RecordsProps>;
}

const Shown = memo(function Shown({
  view: View,
  records,
}: RecordsProps & Pick<WithRecordsProps, 'view'>) {
  return <View records={records} />;
});

function Loader({ dispute, firstSpan, view }: WithRecordsProps & { dispute: Dispute }): ReactNode {
  const [wantsWhole, setWantsWhole] = useState(false);
  const { records, error } = useDisputeRecords(dispute, firstSpan, wantsWhole);
  // A tab switch or a saved noise shows at once, ahead of the work that a long log brings.
  const settled = useAfterPaint(records ?? null, null);
  const isShown = settled !== null;
  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setWantsWhole(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  if (error) return <ReadFailure error={error} />;
  return settled ? <Shown view={view} records={settled} /> : <Spinner />;
}

/** Shows a view of the selected dispute's records, or why it can't yet. */
export function WithRecords(props: WithRecordsProps): ReactNode {
  const dispute = useActiveDispute();
  return dispute ? <Loader key={dispute.id} {...props} dispute={dispute} /> : <DisputeNeeded />;
}
