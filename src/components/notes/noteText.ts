import { MAX_MANUAL_SEC, MEMO_LIMIT, type Timing } from '@/domain/event';
import { dateOf, exactClockOf, type DateKey } from '@/domain/localTime';
import type { Wording } from '@/i18n/wording';
import type { Cause, Passage } from '@/notes/note';

/** More than a row shows. A line may be a megabyte long. */
const SHOWN_CHARACTERS = 300;

export const passageText = ({ line, text }: Passage, { t }: Wording): string =>
  `${t('notes.line', { line })}: ${text.slice(0, SHOWN_CHARACTERS).trim().replace(/\s+/g, ' ')}`;

export const causeText = (cause: Cause, earliest: DateKey, words: Wording): string =>
  words.t(`notes.cause.${cause}`, {
    earliest: words.date(earliest),
    longest: words.duration(MAX_MANUAL_SEC),
    characters: MEMO_LIMIT,
  });

/** The date, time and length of each reading. */
const partsOf = (timings: readonly Timing[], words: Wording): string[][] => [
  timings.map(({ startedAt }) => words.date(dateOf(startedAt), 'weekday')),
  timings.map(({ startedAt }) => exactClockOf(startedAt).replace(/:00$/, '')),
  timings.map(({ durationSec }) => words.length({ source: 'manual', durationSec })),
];
const isShared = (part: string[]): boolean => part.every((text) => text === part[0]);
const sharedText = (parts: string[][]): string =>
  parts
    .filter(isShared)
    .map(([text]) => text)
    .join(' · ');

/** As much of the start, and of the length, as all the readings agree on. */
export const startText = (timings: readonly Timing[], words: Wording): string =>
  sharedText(partsOf(timings, words).slice(0, 2));
export const lengthText = (timings: readonly Timing[], words: Wording): string =>
  sharedText(partsOf(timings, words).slice(2));

/** Each reading by only what sets it apart, so that it fits a chip. */
export function choiceLabels(timings: readonly Timing[], words: Wording): string[] {
  const [dates, clocks, lengths] = partsOf(timings, words);
  const differing = [dates, clocks, lengths].filter((part) => !isShared(part));
  const shown = differing.length > 0 ? differing : [dates, clocks];
  const isBrief =
    shown.length > 1 && isShared(timings.map(({ startedAt }) => startedAt.slice(0, 4)));
  return timings.map(({ startedAt }, index) =>
    shown
      .map((part) =>
        part === dates && isBrief ? words.date(dateOf(startedAt), 'monthDay') : part[index],
      )
      .join(' · '),
  );
}
