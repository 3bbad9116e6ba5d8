import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { ListItem } from '../ui/ListItem';

export function HelpLink(): ReactNode {
  const { t } = useWording();
  return (
    <ListItem
      icon="call-outline"
      title={t('help.link')}
      detail={t('help.linkHelp')}
      onPress={() => router.navigate('/help')}
    />
  );
}
