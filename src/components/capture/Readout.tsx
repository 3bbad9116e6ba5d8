import type { ReactNode } from 'react';
import { useCaptureTarget } from '@/hooks/capture/useCaptureTarget';
import { useDisputePrompt } from '@/hooks/useDisputePrompt';
import { useCaptureStore } from '@/stores/capture.store';
import { DisputeSwitcher } from '../disputes/DisputeSwitcher';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { IdleReadout, type OpensEpisode } from './IdleReadout';
import { MeasuringReadout } from './MeasuringReadout';

function DisputePrompt(): ReactNode {
  const { title, help, action, switcher } = useDisputePrompt();
  return (
    <Column gap="sm">
      <Text role="heading" variant="subheading" centered>
        {title}
      </Text>
      <Text variant="note" color="secondary" centered>
        {help}
      </Text>
      <Button {...action} />
      {switcher && <DisputeSwitcher {...switcher} />}
    </Column>
  );
}

/** What stands above the button: the measurement, the latest noise, or why there can be neither. */
export function Readout(props: OpensEpisode): ReactNode {
  const target = useCaptureTarget();
  const status = useCaptureStore(({ measurement }) => measurement.status);
  if (status === 'bedside') return null;
  if (status === 'measuring') return <MeasuringReadout />;
  return target ? (
    <IdleReadout key={target.disputeId} disputeId={target.disputeId} {...props} />
  ) : (
    <DisputePrompt />
  );
}
