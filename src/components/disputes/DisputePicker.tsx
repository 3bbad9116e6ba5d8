import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Dispute } from '@/domain/dispute';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useActiveDispute, useDisputes } from '@/hooks/queries/useDisputes';
import { useEventCount } from '@/hooks/queries/useEventCount';
import { useWording } from '@/hooks/useWording';
import { useIsMeasuring } from '@/stores/capture.store';
import { ErrorBanner } from '../common/ErrorBanner';
import { UnreadableBanner } from '../common/ReadFailure';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Touchable } from '../ui/Touchable';

function DisputeSummary({ dispute }: { dispute: Dispute }): ReactNode {
  const { t, date } = useWording();
  const count = useEventCount(dispute.id);
  const facts = [
    t(`dispute.statuses.${dispute.status}`),
    count !== undefined && t('terms.events', { count }),
    t('dispute.since', { date: date(dispute.startDate, 'compact') }),
  ];
  return <TitleAndDetail title={dispute.name} detail={facts.filter(Boolean).join(' · ')} />;
}

interface DisputePickerProps {
  /** The person has switched, or is leaving to edit or create one. */
  onDone?: () => void;
}

export function DisputePicker({ onDone }: DisputePickerProps): ReactNode {
  const { t } = useWording();
  const { disputes, unreadable } = useDisputes();
  const active = useActiveDispute();
  const saveSettings = useSaveSettings();
  const isMeasuring = useIsMeasuring();
  const open = (href: Href): void => {
    onDone?.();
    router.navigate(href);
  };

  return (
    <>
      {isMeasuring && <Banner tone="accent" icon="lock-closed" text={t('dispute.locked')} />}
      <UnreadableBanner count={unreadable} of="unreadableDisputes" />
      {disputes.map((dispute) => (
        <Row key={dispute.id}>
          <Touchable
            role="radio"
            guarded
            aria-checked={dispute.id === active?.id}
            disabled={isMeasuring}
            onPress={() =>
              saveSettings.mutate({ activeDisputeId: dispute.id }, { onSuccess: onDone })
            }
            style={styles.choice}
          >
            <Icon
              name={dispute.id === active?.id ? 'radio-button-on' : 'radio-button-off'}
              color="accent"
            />
            <DisputeSummary dispute={dispute} />
          </Touchable>
          <IconButton
            icon="create-outline"
            label={t('dispute.edit', { name: dispute.name })}
            disabled={isMeasuring}
            onPress={() => open({ pathname: '/disputes/[id]', params: { id: dispute.id } })}
          />
        </Row>
      ))}
      <ErrorBanner error={saveSettings.error} />
      <Button
        title={t('dispute.add')}
        variant="secondary"
        icon="add"
        disabled={isMeasuring}
        onPress={() => open('/disputes/new')}
      />
    </>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1 } });
