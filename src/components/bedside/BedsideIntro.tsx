import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { LOOK_BACK_SEC } from '@/capture/lookBack';
import { useWording } from '@/hooks/useWording';
import { size } from '@/theme/tokens';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const POINTS = (
  [
    ['place', 'battery-charging-outline'],
    ['noSound', 'mic-off-outline'],
    ['onlyTaps', 'hand-left-outline'],
    ['ownSounds', 'person-outline'],
    ['otherAudio', 'musical-notes-outline'],
  ] as const
).filter(([key]) => key !== 'otherAudio' || Platform.OS !== 'android');

/** How it works, then each point. */
export const bedsideExplanation = (t: TFunction): string[] => [
  t('bedside.how', { seconds: LOOK_BACK_SEC }),
  ...POINTS.map(([key]) => t(`bedside.points.${key}`)),
];

export function BedsideIntro(): ReactNode {
  const { t } = useWording();
  const [how, ...points] = bedsideExplanation(t);
  return (
    <Column gap="xl">
      <Column gap="sm">
        <Text variant="title">{t('bedside.log')}</Text>
        <Text>{how}</Text>
      </Column>
      <Column gap="md">
        {POINTS.map(([key, icon], index) => (
          <Row key={key} gap="md" top>
            <Icon name={icon} size={size.smallIcon} />
            <Text variant="note" color="secondary" fill>
              {points[index]}
            </Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}
