import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { Page } from './Page';
import { Placard } from './Placard';

export function Gone(): ReactNode {
  const { t } = useWording();
  return (
    <Page>
      <Placard
        icon="trash-outline"
        title={t('state.gone')}
        help={t('state.goneHelp')}
        action={{ title: t('action.close'), onPress: goBack }}
      />
    </Page>
  );
}
