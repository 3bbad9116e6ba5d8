import type { ReactNode } from 'react';
import { hasErrorCode } from '@/domain/appError';
import { useResetSettings } from '@/hooks/mutations/useSettingsWrites';
import { useReread } from '@/hooks/queries/useReread';
import { useWording } from '@/hooks/useWording';
import { describeError } from '@/i18n/errors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Page } from './Page';
import { StatusMessage } from './StatusMessage';

export function ReadFailure({ error }: { error: unknown }): ReactNode {
  const words = useWording();
  const { t } = words;
  const reread = useReread();
  const resetSettings = useResetSettings();
  return (
    <Page>
      <StatusMessage
        icon="warning-outline"
        tone="red"
        title={t(hasErrorCode(error, 'wipeUnfinished') ? 'wipe.unfinished' : 'state.failed')}
        help={describeError(error, words)}
        action={{ title: t('action.retry'), onPress: reread }}
      />
      {hasErrorCode(error, 'settingsDamaged') && (
        <Button
          title={t('state.resetSettings')}
          variant="secondary"
          onPress={() => resetSettings.mutate()}
        />
      )}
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
