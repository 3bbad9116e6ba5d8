import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useActiveDispute, useDisputes } from '@/hooks/queries/useDisputes';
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

interface DisputePickerProps {
  /** The person has switched, or is leaving to edit or create one. */
  onDone?: () => void;
}

export function DisputePicker({ onDone }: DisputePickerProps): ReactNode {
  const { t, date } = useWording();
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
      {disputes.map(({ id, name, status, startDate }) => (
        <Row key={id}>
          <Touchable
            role="radio"
            aria-checked={id === active?.id}
            disabled={isMeasuring}
            onPress={() => saveSettings.mutate({ activeDisputeId: id }, { onSuccess: onDone })}
            style={styles.choice}
          >
            <Icon
              name={id === active?.id ? 'radio-button-on' : 'radio-button-off'}
              color="accent"
            />
            <TitleAndDetail
              title={name}
              detail={`${t(`dispute.statuses.${status}`)} · ${t('dispute.since', { date: date(startDate, 'compact') })}`}
            />
          </Touchable>
          <IconButton
            icon="create-outline"
            label={t('dispute.edit', { name })}
            disabled={isMeasuring}
            onPress={() => open({ pathname: '/disputes/[id]', params: { id } })}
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
