import { EPISODE_GAP_MINUTES } from '@/domain/episodes';
import { wordingFor, type Wording } from '@/i18n/wording';
import {
  factsOf,
  factText,
  oneLine,
  stepTitle,
  SUBJECT_FACTS,
  missingNote,
  type FactKey,
} from './facts';
import type { Report } from './model';

const FACTS: readonly FactKey[] = [
  ...SUBJECT_FACTS,
  ...(['days', 'count', 'duration', 'episodes', 'longest', 'types', 'room'] as const),
  ...(['night', 'woken', 'median', 'offset'] as const),
];

function stepsText({ steps }: Report, words: Wording): string {
  const lines = steps.map((step) =>
    [
      stepTitle(step, words),
      step.note && oneLine(step.note),
      step.change && words.change(step.change),
    ]
      .filter(Boolean)
      .join('\n   '),
  );
  return [words.t('steps.title'), ...lines].join('\n');
}

/** The complaint text for the management office. */
export function summaryText(report: Report): string {
  const words = wordingFor(report.language);
  const { t } = words;
  const { pattern } = report.figures;
  return [
    t('document.summary.opening'),
    factsOf(report, words, FACTS)
      .map((fact) => `- ${factText(fact)}`)
      .join('\n'),
    missingNote(report, words),
    pattern && words.sentence(pattern),
    report.steps.length > 0 && stepsText(report, words),
    report.request,
    `${t('document.summary.method', { minutes: EPISODE_GAP_MINUTES })}\n${t('document.disclaimer.full')}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
