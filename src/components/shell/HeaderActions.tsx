import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { size } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const HeaderActions = memo(function HeaderActions({
  withSteps,
}: {
  withSteps: boolean;
}): ReactNode {
  const { t } = useWording();
  return (
    <Row>
      {withSteps && (
        <Touchable aria-label={t('steps.title')} onPress={() => router.navigate('/steps')}>
          <Row gap="xs">
            <Icon name="flag-outline" color="onHeader" size={size.smallIcon} />
            <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.2}>
              {t('steps.title')}
            </Text>
          </Row>
        </Touchable>
      )}
      <IconButton
        icon="help-circle-outline"
        color="onHeader"
        label={t('help.title')}
        onPress={() => router.navigate('/help')}
      />
    </Row>
  );
});
