import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { Page } from './Page';
import { StatusMessage } from './StatusMessage';

export function RecordNotFound(): ReactNode {
  const { t } = useWording();
  return (
    <Page>
      <StatusMessage
        icon="trash-outline"
        title={t('state.gone')}
        help={t('state.goneHelp')}
        action={{ title: t('action.close'), onPress: goBack }}
      />
    </Page>
  );
}
