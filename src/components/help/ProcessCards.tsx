import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { STEP_ICONS } from '../steps/StepRow';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Layout';
import { TitleAndDetail } from '../ui/ListItem';
import { Text } from '../ui/Text';

const STAGES = ['office', 'center', 'visit', 'measurement'] as const;
const FACTS = ['forms', 'scope', 'others'] as const;

export function ProcessCards(): ReactNode {
  const { t } = useWording();
  return (
    <>
      <Card title={t('help.official')}>
        <Text color="secondary">{t('help.officialHelp')}</Text>
      </Card>
      <Card title={t('help.usual')}>
        {STAGES.map((stage, index) => (
          <Row key={stage} gap="md" top>
            <IconCircle icon={STEP_ICONS[stage]} tone="green" />
            <TitleAndDetail
              title={`${index + 1}. ${t(`help.stages.${stage}.title`)}`}
              detail={t(`help.stages.${stage}.text`)}
            />
          </Row>
        ))}
      </Card>
      {FACTS.map((fact) => (
        <Card key={fact} title={t(`help.facts.${fact}.title`)}>
          <Text color="secondary">{t(`help.facts.${fact}.text`)}</Text>
        </Card>
      ))}
      <Text variant="caption" color="tertiary">
        {t('help.notAdvice')}
      </Text>
    </>
  );
}
