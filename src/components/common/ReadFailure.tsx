import type { ReactNode } from 'react';
import { isFault } from '@/domain/fault';
import { useResetSettings } from '@/hooks/mutations/useSettingsWrites';
import { useReread } from '@/hooks/queries/useReread';
import { useWording } from '@/hooks/useWording';
import { describeError } from '@/i18n/errors';
import { Banner } from '../ui/Banner';
import { Page } from './Page';
import { Placard } from './Placard';

export function ReadFailure({ error }: { error: unknown }): ReactNode {
  const words = useWording();
  const { t } = words;
  const reread = useReread();
  const resetSettings = useResetSettings();
  const action = isFault(error, 'settingsDamaged')
    ? { title: t('state.resetSettings'), onPress: resetSettings.mutate }
    : { title: t('action.retry'), onPress: reread };
  return (
    <Page>
      <Placard
        icon="warning-outline"
        tone="red"
        title={t('state.failed')}
        help={describeError(error, words)}
        action={action}
      />
    </Page>
  );
}

interface UnreadableProps {
  count: number;
  of?: 'unreadable' | 'unreadableDisputes';
}

/** Says how much of the store is missing from what the screen shows, if any is. */
export function Unreadable({ count, of = 'unreadable' }: UnreadableProps): ReactNode {
  const { t } = useWording();
  const retry = { title: t('action.retry'), onPress: useReread() };
  return count > 0 && <Banner text={t(`state.${of}`, { count })} actions={[retry]} />;
}
