import { episodeStart, type Episode } from '@/domain/episodes';
import type { Figures } from '@/domain/figures';
import { dateOf } from '@/domain/localTime';
import type { document } from '@/i18n/en/document';
import { approx, signed, type Wording } from '@/i18n/wording';
import type { Report, ReportStep } from './model';

const MAIN_TYPES = 3;

export type FactKey = keyof typeof document.fact;

/** A labelled value, worded once for the preview, the copied texts and the PDF. */
export interface Fact {
  label: string;
  value: string;
}

export const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

export const factText = ({ label, value }: Fact): string => `${label}: ${value}`;

function mainTypes({ byType }: Figures, { t, type }: Wording): string {
  return byType
    .filter(({ key }) => key !== null)
    .slice(0, MAIN_TYPES)
    .map(({ key, count }) => t('document.value.tally', { name: type(key), count }))
    .join(', ');
}

function episodeText(episode: Episode, { t, terms, date, span, length }: Wording): string {
  const when = `${date(dateOf(episodeStart(episode)))} ${span(episode)}`;
  const count = episode.events.length;
  if (count === 1) return `${when}, ${length(episode.events[0])}`;
  return `${when}, ${terms.onAndOff}, ${t('terms.events', { count })}`;
}

function offsetText({ dbOffsets }: Figures, { t }: Wording): string {
  const [from, to] = [dbOffsets[0], dbOffsets[dbOffsets.length - 1]].map(signed);
  return t('document.value.offset', {
    offset: from === to ? from : t('document.value.offsetRange', { from, to }),
  });
}

/** A fact with no value is left out. */
const VALUES: Record<
  FactKey,
  (report: Report, words: Wording) => string | false | null | undefined
> = {
  source: ({ sourceDescription }) => sourceDescription,
  reporter: ({ sender }) => sender.reporterLabel,
  period: ({ period }, words) => words.period(period),
  generated: ({ generatedOn }, { date }) => date(generatedOn),
  days: ({ figures }, { t }) =>
    t('document.value.days', { some: figures.daysWithRecords, all: figures.daysInPeriod }),
  count: ({ figures }, { t }) => t('terms.events', { count: figures.count }),
  duration: ({ figures }, { minutes }) => minutes(figures.totalSec),
  median: ({ figures: { medianPeakDb } }, { terms }) =>
    medianPeakDb === null ? terms.notMeasured : `${approx(medianPeakDb)} dB (${terms.reference})`,
  episodes: ({ figures }, { t }) => t('document.value.episodes', { count: figures.episodeCount }),
  longest: ({ figures: { longestEpisode } }, words) =>
    longestEpisode && episodeText(longestEpisode, words),
  night: ({ figures: { nightCount, nightDays } }, { t }) =>
    nightCount > 0 &&
    t('document.value.night', {
      events: t('terms.events', { count: nightCount }),
      days: t('terms.days', { count: nightDays }),
    }),
  woken: ({ figures: { timesWoken } }, { t }) =>
    timesWoken > 0 && t('terms.times', { count: timesWoken }),
  types: ({ figures }, words) => mainTypes(figures, words),
  room: ({ figures }, { t, room }) => {
    const main = figures.byRoom.at(0);
    return main && t('document.value.tally', { name: room(main.key), count: main.count });
  },
  offset: ({ figures }, words) => figures.dbOffsets.length > 0 && offsetText(figures, words),
};

export function factsOf(report: Report, words: Wording, keys: readonly FactKey[]): Fact[] {
  return keys.flatMap((key) => {
    const value = VALUES[key](report, words);
    return value ? { label: words.t(`document.fact.${key}`), value: oneLine(value) } : [];
  });
}

/** Whose report it is, and about what. */
export const SUBJECT_FACTS: readonly FactKey[] = ['source', 'reporter', 'period'];

/** "1. 3 Mar 2026 · Told the office" */
export const stepTitle = ({ number, date, kind }: ReportStep, words: Wording): string =>
  `${number}. ${words.date(date)} · ${words.terms.step[kind]}`;

/** Says that the totals may be too low, if they may. */
export function missingNote({ unreadable, awaitsRestore }: Report, { t }: Wording): string | null {
  if (unreadable > 0) return t('document.unreadable', { count: unreadable });
  return awaitsRestore ? t('document.mayBeMissing') : null;
}
