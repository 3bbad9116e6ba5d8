import { heatLevel, type Figures } from '@/domain/figures';
import { isInWindow, NIGHT_END_HOUR, NIGHT_START_HOUR } from '@/domain/pattern';
import { twoDigits, type Wording } from '@/i18n/wording';
import { markup, NOTHING, text, type Html } from './html';
import { CONTENT_WIDTH, INK } from './sheet';

const AXIS = 40;
const COLUMN = (CONTENT_WIDTH - AXIS) / 24;
const BARS_HEIGHT = 112;
const LABEL_HEIGHT = 14;
const CELL_HEIGHT = 17;

const leftOf = (hour: number): number => AXIS + hour * COLUMN;

const box = (x: number, y: number, width: number, height: number, fill: Html): Html =>
  markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

const label = (x: number, y: number, value: string, fill: Html = INK.text): Html =>
  markup`<text x="${x}" y="${y}" fill="${fill}">${text(value)}</text>`;

const countLabel = (hour: number, y: number, count: number, fill?: Html): Html =>
  count > 0 ? label(leftOf(hour) + COLUMN / 2, y, String(count), fill) : NOTHING;

function withHourAxis(height: number, shapes: readonly Html[]): Html {
  const hours = Array.from({ length: 24 }, (_, hour) =>
    label(leftOf(hour) + COLUMN / 2, height + 11, twoDigits(hour)),
  );
  return markup`<svg width="${CONTENT_WIDTH}" height="${height + LABEL_HEIGHT}">${shapes}${hours}</svg>`;
}

export function hourlyChart({ byHour, pattern }: Figures, { t }: Wording): Html {
  const most = Math.max(1, ...byHour);
  const band = (from: number, to: number): Html =>
    box(leftOf(from), 0, (to - from) * COLUMN, BARS_HEIGHT, INK.band);
  const bars = byHour.flatMap((count, hour) => {
    const height = Math.ceil((count / most) * (BARS_HEIGHT - LABEL_HEIGHT));
    const top = BARS_HEIGHT - height;
    const fill = pattern && isInWindow(pattern, hour) ? INK.strong : INK.plain;
    return [box(leftOf(hour) + 3, top, COLUMN - 6, height, fill), countLabel(hour, top - 3, count)];
  });
  return withHourAxis(BARS_HEIGHT, [
    band(0, NIGHT_END_HOUR),
    band(NIGHT_START_HOUR, 24),
    label(AXIS / 2 - 2, BARS_HEIGHT / 2, t('document.chart.axis')),
    ...bars,
    box(AXIS, BARS_HEIGHT, 24 * COLUMN, 1, INK.text),
  ]);
}

export function weekdayGrid({ byWeekdayHour }: Figures, { weekdays }: Wording): Html {
  const most = Math.max(...byWeekdayHour.flat());
  const rows = byWeekdayHour.flatMap((counts, weekday) => {
    const top = weekday * CELL_HEIGHT;
    const cells = counts.flatMap((count, hour) => {
      const level = heatLevel(count, most);
      return [
        box(leftOf(hour), top, COLUMN - 1, CELL_HEIGHT - 1, INK.ramp[level]),
        countLabel(hour, top + 11, count, level > 2 ? INK.onStrong : INK.text),
      ];
    });
    return [label(AXIS / 2 - 2, top + 11, weekdays[weekday]), ...cells];
  });
  return withHourAxis(7 * CELL_HEIGHT, rows);
}
