import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { HelpLink } from '../help/HelpLink';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';

export function AboutCard(): ReactNode {
  const { t } = useWording();
  return (
    <Card title={t('settings.privacy')}>
      <Text variant="note" color="secondary">
        {t('settings.privacyHelp')}
      </Text>
      <ListItem
        icon="information-circle-outline"
        title={t('settings.notice')}
        detail={t('settings.noticeHelp')}
        onPress={() => router.navigate('/notice')}
      />
      <HelpLink />
      <Text variant="caption" color="tertiary">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Card>
  );
}
