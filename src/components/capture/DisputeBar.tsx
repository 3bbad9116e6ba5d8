import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePrefetchRecords } from '@/hooks/queries/useDisputeRecords';
import { useActiveDispute } from '@/hooks/queries/useDisputes';
import { useTodayCount } from '@/hooks/queries/useTodayCount';
import { useWording } from '@/hooks/useWording';
import { useIsMeasuring } from '@/stores/capture.store';
import { DisputeSwitcher } from '../disputes/DisputeSwitcher';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function TodayCount({ disputeId }: { disputeId: string }): ReactNode {
  const { t } = useWording();
  const count = useTodayCount(disputeId);
  usePrefetchRecords(count === undefined ? undefined : disputeId);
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
      {isSwitching && <DisputeSwitcher onClose={() => setSwitching(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between' },
  count: { flexShrink: 0 },
});
