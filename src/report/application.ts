import { analyse } from '@/domain/analysis';
import { holdsDate, laterOf } from '@/domain/period';
import type { Step } from '@/domain/step';
import { wordingFor, type Wording } from '@/i18n/wording';
import { factsOf, factText, missingNote, type FactKey } from './facts';
import type { Report } from './model';

/** What the center's measurement application asks, in its order. */
export const QUESTIONS = ['visit', 'since', 'source', 'hours'] as const;
type Question = (typeof QUESTIONS)[number];

/** The pattern or, with too few events for one, each hour that has any. */
function busyHours({ figures: { pattern, byHour } }: Report, words: Wording): string {
  if (pattern) return words.sentence(pattern);
  return byHour.flatMap((count, hour) => (count > 0 ? words.hour(hour) : [])).join(', ');
}

/** Each answer is empty where the records have nothing to say. */
export function applicationAnswers(
  report: Report,
  steps: readonly Step[],
): Record<Question, string> {
  const words = wordingFor(report.language);
  const { from, to } = report.period;
  const visit = steps.filter(({ kind }) => kind === 'visit').at(-1);
  const period = { from: visit ? laterOf(visit.date, report.allDates.from) : from, to };
  const sinceVisit = { ...report, ...analyse(report.events, period) };

  const facts = (of: Report, keys: FactKey[]): string[] => factsOf(of, words, keys).map(factText);
  const lines = (...parts: (string | null)[]): string => parts.filter(Boolean).join('\n');
  const since = lines(
    ...facts(sinceVisit, ['period', 'days', 'count']),
    ...(sinceVisit.figures.count > 0 ? facts(sinceVisit, ['duration', 'woken']) : []),
    missingNote(report, words),
  );
  return {
    visit: visit ? words.date(visit.date) : '',
    since: holdsDate(report.period, period.from) ? since : '',
    source: lines(...facts(report, ['source', 'types', 'room'])),
    hours: lines(busyHours(report, words), ...facts(report, ['night'])),
  };
}
