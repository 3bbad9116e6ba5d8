import type { ReactNode } from 'react';
import { hasErrorCode } from '@/domain/appError';
import { useResetSettings } from '@/hooks/mutations/useSettingsWrites';
import { useReread } from '@/hooks/queries/useReread';
import { useWording } from '@/hooks/useWording';
import { describeError } from '@/i18n/errors';
import { Banner } from '../ui/Banner';
import { Page } from './Page';
import { StatusMessage } from './StatusMessage';

export function ReadFailure({ error }: { error: unknown }): ReactNode {
  const words = useWording();
  const { t } = words;
  const reread = useReread();
  const resetSettings = useResetSettings();
  const action = hasErrorCode(error, 'settingsDamaged')
    ? { title: t('state.resetSettings'), onPress: resetSettings.mutate }
    : { title: t('action.retry'), onPress: reread };
  return (
    <Page>
      <StatusMessage
        icon="warning-outline"
        tone="red"
        title={t('state.failed')}
        help={describeError(error, words)}
        action={action}
      />
    </Page>
  );
}

interface UnreadableBannerProps {
  count: number;
  of?: 'unreadable' | 'unreadableDisputes';
}

/** Says how much of the store is missing from what the screen shows, if any is. */
export function UnreadableBanner({ count, of = 'unreadable' }: UnreadableBannerProps): ReactNode {
  const { t } = useWording();
  const retry = { title: t('action.retry'), onPress: useReread() };
  return count > 0 && <Banner text={t(`state.${of}`, { count })} actions={[retry]} />;
}
