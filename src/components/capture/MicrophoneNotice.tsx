import type { ReactNode } from 'react';
import { useSaveSettings } from '@/hooks/mutations/useSettingsWrites';
import { useMicrophoneAccess, useSetMicrophoneAccess } from '@/hooks/queries/useMicrophoneAccess';
import { useSettings } from '@/hooks/queries/useSettings';
import { useWording } from '@/hooks/useWording';
import { bestEffort } from '@/lib/bestEffort';
import { useServices } from '@/services/services';
import { useCaptureStore } from '@/stores/capture.store';
import { Banner } from '../ui/Banner';
import { useIsTallScreen } from '../ui/useIsTallScreen';

export function MicrophoneNotice(): ReactNode {
  const { t } = useWording();
  const { meter, links } = useServices();
  const access = useMicrophoneAccess();
  const setAccess = useSetMicrophoneAccess();
  const trouble = useCaptureStore((state) => state.trouble);
  const isTall = useIsTallScreen();
  const { microphoneOffered } = useSettings();
  const saveSettings = useSaveSettings();

  const textOf = (key: 'denied' | 'failed' | 'offer'): string =>
    t(`microphone.${key}`) + (isTall ? ` ${t(`microphone.${key}More`)}` : '');

  const isDenied = access === 'denied' || (trouble === 'denied' && access !== 'granted');
  if (isDenied || trouble === 'failed') {
    return (
      <Banner
        icon="mic-off"
        text={textOf(isDenied ? 'denied' : 'failed')}
        actions={[{ title: t('microphone.openSettings'), onPress: links.openAppSettings }]}
      />
    );
  }
  if (access !== 'undetermined' || microphoneOffered) return null;
  return (
    <Banner
      tone="accent"
      icon="mic"
      text={textOf('offer')}
      actions={[
        {
          title: t('microphone.notNow'),
          onPress: () => saveSettings.mutate({ microphoneOffered: true }),
        },
        {
          title: t('microphone.allow'),
          onPress: () =>
            bestEffort(meter.requestAccess().then(setAccess), 'Asking for the microphone'),
        },
      ]}
    />
  );
}
