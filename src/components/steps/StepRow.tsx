import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Step, StepKind } from '@/domain/step';
import { useWording } from '@/hooks/useWording';
import { space } from '@/theme/tokens';
import { useCardSurface } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const STEP_ICONS: Record<StepKind, IconName> = {
  security: 'shield',
  neighbour: 'chatbubble-ellipses',
  office: 'business',
  building_committee: 'home',
  center: 'call',
  visit: 'people',
  measurement: 'speedometer',
  dispute_committee: 'library',
  other: 'flag',
};

interface StepRowProps {
  step: Step;
  onPress: (step: Step) => void;
  style?: StyleProp<ViewStyle>;
}

export function StepRow({ step, onPress, style }: StepRowProps): ReactNode {
  const { t, date } = useWording();
  return (
    <Touchable onPress={() => onPress(step)} style={[useCardSurface(), styles.row, style]}>
      <IconCircle icon={STEP_ICONS[step.kind]} tone="green" />
      <Column fill>
        <Text variant="caption" color="green">
          {`${t('steps.one')} · ${date(step.date)}`}
        </Text>
        <Text variant="strong">{t(`terms.step.${step.kind}`)}</Text>
        {step.note !== null && (
          <Text variant="note" color="secondary" numberOfLines={3}>
            {step.note}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
