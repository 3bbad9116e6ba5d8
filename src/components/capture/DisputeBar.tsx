import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveDispute } from '@/hooks/queries/useDisputes';
import { useTodayCount } from '@/hooks/queries/useTodayCount';
import { useOnAppState } from '@/hooks/useOnAppState';
import { useWording } from '@/hooks/useWording';
import { useIsMeasuring } from '@/stores/capture.store';
import { DisputePicker } from '../disputes/DisputePicker';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function TodayCount({ disputeId }: { disputeId: string }): ReactNode {
  const { t } = useWording();
  const count = useTodayCount(disputeId);
  return (
    <Text variant="strong" color="secondary" tabular style={styles.count}>
      {count !== undefined && t('record.today', { count })}
    </Text>
  );
}

export function DisputeBar(): ReactNode {
  const { t } = useWording();
  const dispute = useActiveDispute();
  const isMeasuring = useIsMeasuring();
  const [isSwitching, setSwitching] = useState(false);
  const close = (): void => setSwitching(false);
  useOnAppState('background', close);

  if (!dispute) return null;
  return (
    <Row gap="md" style={styles.bar}>
      <Chip
        role="button"
        icon="swap-horizontal"
        label={dispute.name}
        spokenLabel={`${t('dispute.switch')}: ${dispute.name}`}
        disabled={isMeasuring}
        onPress={() => setSwitching(true)}
      />
      <TodayCount disputeId={dispute.id} />
      {isSwitching && (
        <Sheet
          title={t('dispute.switch')}
          onDismiss={close}
          actions={[{ title: t('action.close'), variant: 'ghost', onPress: close }]}
        >
          <DisputePicker onDone={close} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  count: { flexShrink: 0 },
});
