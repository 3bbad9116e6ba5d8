import type { ReactNode } from 'react';
import { clockOf } from '@/domain/localTime';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useActiveDispute, useDisputes } from '@/hooks/queries/useDisputes';
import { useMicrophoneAccess, useSetMicrophoneAccess } from '@/hooks/queries/useMicrophoneAccess';
import { useSettings } from '@/hooks/queries/useSettings';
import { useWording } from '@/hooks/useWording';
import { bestEffort } from '@/lib/bestEffort';
import { useServices } from '@/services/services';
import { useCaptureStore } from '@/stores/capture.store';
import { openDraft, useDraftsStore } from '@/stores/drafts.store';
import { UnreadableBanner } from '../common/ReadFailure';
import { Banner } from '../ui/Banner';

function MicrophoneNotice(): ReactNode {
  const { t } = useWording();
  const { meter, links } = useServices();
  const access = useMicrophoneAccess();
  const setAccess = useSetMicrophoneAccess();
  const hasFailed = useCaptureStore((state) => state.microphoneFailed);
  const { microphoneOffered } = useSettings();
  const saveSettings = useSaveSettings();

  if (access === 'denied' || hasFailed) {
    return (
      <Banner
        icon="mic-off"
        text={t(access === 'denied' ? 'record.denied' : 'record.microphoneFailed')}
        actions={[{ title: t('record.openSettings'), onPress: links.openAppSettings }]}
      />
    );
  }
  if (access !== 'undetermined' || microphoneOffered) return null;
  return (
    <Banner
      tone="accent"
      icon="mic"
      text={t('record.offer')}
      actions={[
        {
          title: t('record.notNow'),
          onPress: () => saveSettings.mutate({ microphoneOffered: true }),
        },
        {
          title: t('record.allow'),
          onPress: () => bestEffort(meter.requestAccess().then(setAccess)),
        },
      ]}
    />
  );
}

export function CaptureNotices(): ReactNode {
  const { t } = useWording();
  const { unreadable } = useDisputes();
  const isOpen = useActiveDispute()?.status === 'active';
  const parked = useDraftsStore(({ drafts }) => drafts.find(({ isParked }) => isParked)?.event);
  return (
    <>
      <UnreadableBanner count={unreadable} of="unreadableDisputes" />
      {isOpen && <MicrophoneNotice />}
      {parked && (
        <Banner
          text={t('record.parked', { time: clockOf(parked.startedAt) })}
          actions={[{ title: t('record.review'), onPress: () => openDraft(parked) }]}
        />
      )}
    </>
  );
}
