import { heatLevel } from '@/domain/figures';
import { isInWindow, NIGHT_END_HOUR, NIGHT_START_HOUR } from '@/domain/pattern';
import { holdsDate } from '@/domain/period';
import { hourLabel, twoDigits, type Wording } from '@/i18n/wording';
import type { Report } from '../model';
import { heading, NO_BLOCK, stack, type Block } from './blocks';
import { markup, NOTHING, text, type Html } from './html';
import { CONTENT_WIDTH, INK, LINE_HEIGHT } from './styles';

const AXIS = 40;
const PLOT_WIDTH = CONTENT_WIDTH - AXIS;
const COLUMN = PLOT_WIDTH / 24;
const BARS_HEIGHT = 72;
const LABEL_HEIGHT = 14;
const CELL_HEIGHT = 16;
const DIGIT_WIDTH = 5.5;
/** Room for the longest date under a bar. */
const DATE_WIDTH = 88;

const keyOf = (...notes: (string | false | null)[]): string => notes.filter(Boolean).join(' · ');

const leftOf = (hour: number): number => AXIS + hour * COLUMN;

const box = (x: number, y: number, width: number, height: number, fill: Html): Html =>
  markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const label = (x: number, y: number, value: string, fill: Html = INK.text): Html =>
  markup`<text x="${x}" y="${y}" fill="${fill}">${text(value)}</text>`;

const countLabel = (x: number, y: number, count: number, fill?: Html): Html =>
  count > 0 ? label(x, y, String(count), fill) : NOTHING;

/** Shapes of that height, with room under them for an axis. */
function drawing(height: number, shapes: readonly Html[]): Block {
  return {
    html: markup`<svg width="${CONTENT_WIDTH}" height="${height + LABEL_HEIGHT}">${shapes}</svg>`,
    height: height + LABEL_HEIGHT,
  };
}

const hourAxis = (y: number): Html[] =>
  Array.from({ length: 24 }, (_, hour) =>
    label(leftOf(hour) + COLUMN / 2, y + 11, twoDigits(hour)),
  );

/** Bars that stand on `base`. Each has its count, or only the tallest where they are too narrow. */
function bars(
  counts: readonly number[],
  base: number,
  { t }: Wording,
  isStrong: (index: number) => boolean,
): Html[] {
  const most = Math.max(1, ...counts);
  const slot = PLOT_WIDTH / counts.length;
  const width = Math.min(slot * 0.75, 48);
  const hasRoom = String(most).length * DIGIT_WIDTH < slot;
  const shapes = counts.flatMap((count, index) => {
    const height = Math.ceil((count / most) * (BARS_HEIGHT - LABEL_HEIGHT));
    const middle = AXIS + (index + 0.5) * slot;
    const isLabelled = hasRoom || index === counts.indexOf(most);
    return [
      box(
        middle - width / 2,
        base - height,
        width,
        height,
        isStrong(index) ? INK.strong : INK.plain,
      ),
      isLabelled ? countLabel(middle, base - height - 3, count) : NOTHING,
    ];
  });
  return [
    label(AXIS / 2 - 2, base - BARS_HEIGHT / 2, t('document.chart.axis')),
    ...shapes,
    box(AXIS, base, PLOT_WIDTH, 1, INK.text),
  ];
}

export function hourlyChart({ figures: { byHour, pattern } }: Report, words: Wording): Block {
  const { t } = words;
  const busiest =
    pattern &&
    t('document.chart.busiest', {
      from: hourLabel(pattern.startHour),
      to: hourLabel(pattern.startHour + 2),
    });
  const band = (from: number, to: number): Html =>
    box(leftOf(from), 0, (to - from) * COLUMN, BARS_HEIGHT, INK.band);
  return stack(
    heading(t('document.chart.byHour'), keyOf(busiest, t('document.chart.band'))),
    drawing(BARS_HEIGHT, [
      band(0, NIGHT_END_HOUR),
      band(NIGHT_START_HOUR, 24),
      ...bars(byHour, BARS_HEIGHT, words, (hour) => pattern !== null && isInWindow(pattern, hour)),
      ...hourAxis(BARS_HEIGHT),
    ]),
  );
}

/** Step numbers over their bars. Steps too close to tell apart share a mark, such as "2–4". */
function stepMarks({ steps, trend }: Report): Html[] {
  const slot = PLOT_WIDTH / trend.bars.length;
  const marks: { x: number; first: number; last: number }[] = [];
  for (const { date, number } of steps) {
    const index = trend.bars.findIndex((bar) => holdsDate(bar, date));
    if (index < 0) continue;
    const x = AXIS + (index + 0.5) * slot;
    const previous = marks.at(-1);
    const widest = `${number}–${number}`.length * DIGIT_WIDTH;
    if (previous && x - previous.x < widest) previous.last = number;
    else marks.push({ x, first: number, last: number });
  }
  return marks.flatMap(({ x, first, last }) => [
    label(x, 8, first === last ? `${first}` : `${first}–${last}`),
    markup`<path d="M${x - 4} 10h8l-4 7z" fill="${INK.strong}"/>`,
  ]);
}

export function trendChart(report: Report, words: Wording): Block {
  const { t } = words;
  const { trend } = report;
  if (trend.bars.length < 2) return NO_BLOCK;
  const marks = stepMarks(report);
  const base = BARS_HEIGHT + (marks.length > 0 ? LABEL_HEIGHT + 2 : 0);
  const slot = PLOT_WIDTH / trend.bars.length;
  const dates = trend.bars.flatMap(({ from }, index) => {
    const x = AXIS + (index + 0.5) * slot;
    const fits = index % Math.ceil(DATE_WIDTH / slot) === 0 && x + DATE_WIDTH / 2 <= CONTENT_WIDTH;
    return fits ? [box(x - 0.5, base, 1, 3, INK.text), label(x, base + 12, words.date(from))] : [];
  });
  const counts = trend.bars.map(({ count }) => count);
  return stack(
    heading(
      t(`document.chart.trend.${trend.unit}`),
      keyOf(
        t(`document.chart.partial.${trend.unit}`),
        marks.length > 0 && t('document.chart.stepMarks'),
      ),
    ),
    drawing(base, [...marks, ...bars(counts, base, words, () => false), ...dates]),
  );
}

export function weekdayGrid(
  { figures: { byWeekdayHour } }: Report,
  { t, weekdays }: Wording,
): Block {
  const most = Math.max(...byWeekdayHour.flat());
  const rows = byWeekdayHour.flatMap((counts, weekday) => {
    const top = weekday * CELL_HEIGHT;
    const cells = counts.flatMap((count, hour) => {
      const level = heatLevel(count, most);
      return [
        box(leftOf(hour), top, COLUMN - 1, CELL_HEIGHT - 1, INK.ramp[level]),
        countLabel(leftOf(hour) + COLUMN / 2, top + 11, count, level > 2 ? INK.onStrong : INK.text),
      ];
    });
    return [label(AXIS / 2 - 2, top + 11, weekdays[weekday]), ...cells];
  });
  return stack(
    heading(t('document.chart.byWeekday'), t('document.chart.darker')),
    drawing(7 * CELL_HEIGHT, [...rows, ...hourAxis(7 * CELL_HEIGHT)]),
  );
}

export function typeCounts({ figures: { byType } }: Report, { t, type, number }: Wording): Block {
  const cells = byType.map(
    ({ key, count }) => markup`<div>${text(type(key))} <b>${text(number(count))}</b></div>`,
  );
  return stack(heading(t('document.chart.byType')), {
    html: markup`<div class="grid types">${cells}</div>`,
    height: Math.ceil(cells.length / 3) * LINE_HEIGHT,
  });
}
