import { useState, type ReactNode } from 'react';
import type { Step } from '@/domain/step';
import { useWording } from '@/hooks/useWording';
import { Page } from '../common/Page';
import { StatusMessage } from '../common/StatusMessage';
import type { RecordsProps } from '../common/WithRecords';
import { Text } from '../ui/Text';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

export function StepList({ records: { dispute, steps } }: RecordsProps): ReactNode {
  const { t } = useWording();
  const [sheet, setSheet] = useState<{ step?: Step }>();
  return (
    <Page actions={[{ title: t('steps.add'), icon: 'add', onPress: () => setSheet({}) }]}>
      {steps.length === 0 ? (
        <StatusMessage icon="flag-outline" title={t('steps.empty')} help={t('steps.help')} />
      ) : (
        <Text variant="note" color="secondary">
          {t('steps.help')}
        </Text>
      )}
      {[...steps].reverse().map((step) => (
        <StepRow key={step.id} step={step} onPress={() => setSheet({ step })} />
      ))}
      {sheet && (
        <StepSheet disputeId={dispute.id} step={sheet.step} onClose={() => setSheet(undefined)} />
      )}
    </Page>
  );
}
