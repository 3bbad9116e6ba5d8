import { approx, wordingFor } from '@/i18n/wording';
import type { Report } from './model';

/** A labelled value, worded once for both the copied summary and the PDF. */
export interface Fact {
  label: string;
  value: string;
}

/** Whose report it is, and about what. */
export function subjectFacts(report: Report): Fact[] {
  const words = wordingFor(report.language);
  return (
    [
      ['source', report.sourceDescription],
      ['reporter', report.reporterLabel],
      ['period', words.period(report.period)],
    ] as const
  ).flatMap(([key, value]) =>
    value ? { label: words.t(`document.fact.${key}`), value: value.replace(/\s+/g, ' ') } : [],
  );
}

export function figureFacts({ figures, language }: Report): Fact[] {
  const { t, number, minutes } = wordingFor(language);
  const { medianPeakDb, nightsWoken } = figures;
  return (
    [
      ['days', `${number(figures.daysWithRecords)} / ${number(figures.daysInPeriod)}`],
      ['count', t('terms.events', { count: figures.count })],
      ['duration', minutes(figures.totalSec)],
      [
        'median',
        medianPeakDb === null
          ? t('terms.notMeasured')
          : `${approx(medianPeakDb)} dB (${t('terms.reference')})`,
      ],
      [
        'night',
        t('document.nightValue', {
          events: t('terms.events', { count: figures.nightCount }),
          nights: t('terms.nights', { count: figures.nightsAffected }),
        }),
      ],
      ['woken', nightsWoken > 0 && t('terms.nights', { count: nightsWoken })],
    ] as const
  ).flatMap(([key, value]) => (value ? { label: t(`document.fact.${key}`), value } : []));
}

/** The complaint text for the management office. */
export function summaryText(report: Report): string {
  const { t, sentence } = wordingFor(report.language);
  const { pattern, nightsAffected, nightsWoken, daysWithRecords } = report.figures;
  const hasMoreNights = Math.max(nightsAffected, nightsWoken) > daysWithRecords;
  const facts = [...subjectFacts(report), ...figureFacts(report)];
  return [
    t('document.summary.opening'),
    facts.map(({ label, value }) => `- ${label}: ${value}`).join('\n'),
    ...(hasMoreNights ? [t('document.summary.nights')] : []),
    ...(pattern ? [sentence(pattern)] : []),
    t('document.summary.request'),
    t('document.disclaimer.full'),
  ].join('\n\n');
}
