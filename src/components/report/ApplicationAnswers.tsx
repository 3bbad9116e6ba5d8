import type { ReactNode } from 'react';
import type { Step } from '@/domain/step';
import { useCopy } from '@/hooks/useCopy';
import { useWording } from '@/hooks/useWording';
import { applicationAnswers, QUESTIONS } from '@/report/application';
import type { Report } from '@/report/model';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface ApplicationAnswersProps {
  report: Report;
  steps: readonly Step[];
}

export function ApplicationAnswers({ report, steps }: ApplicationAnswersProps): ReactNode {
  const { t } = useWording();
  const copy = useCopy();
  const answers = applicationAnswers(report, steps);
  return QUESTIONS.map((key) => {
    const question = t(`application.question.${key}`);
    const answer = answers[key];
    return (
      <Row key={key} top>
        <Column fill>
          <Text variant="label">{question}</Text>
          <Text variant="note" color={answer ? 'secondary' : 'tertiary'} selectable>
            {answer || t(`application.missing.${key}`)}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          label={t('application.copy', { question })}
          disabled={!answer}
          onPress={() => copy(answer, t('application.copied'))}
        />
      </Row>
    );
  });
}
