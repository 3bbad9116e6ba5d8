import type { ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { factsOf, stepTitle, type Fact } from '@/report/facts';
import type { Report } from '@/report/model';
import { DIARY_FIELDS } from '@/report/sender';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Heads the preview, with every word of the person's that the report holds outside its events. */
export function PreviewIntro({ report }: { report: Report }): ReactNode {
  const words = useWording();
  const { t } = words;
  const facts: Fact[] = [
    ...DIARY_FIELDS.flatMap((field) => {
      const value = report.sender[field];
      return value ? { label: t(`document.diary.${field}`), value } : [];
    }),
    ...factsOf(report, words, ['source', 'reporter', 'days', 'episodes']),
    { label: t('document.summary.requestTitle'), value: report.request },
  ];
  return (
    <Column gap="sm">
      <Text role="heading" variant="subheading">
        {t('report.preview')}
      </Text>
      <Card>
        <Column gap="xs">
          {facts.map(({ label, value }) => (
            <Text key={label} variant="note">
              <Text variant="label" color="secondary">{`${label}: `}</Text>
              {value}
            </Text>
          ))}
        </Column>
        {report.steps.map((step) => (
          <Column key={step.id}>
            <Text variant="label">{stepTitle(step, words)}</Text>
            {step.note !== null && <Text variant="note">{step.note}</Text>}
            {step.change && (
              <Text variant="caption" color="tertiary">
                {words.change(step.change)}
              </Text>
            )}
          </Column>
        ))}
      </Card>
    </Column>
  );
}
