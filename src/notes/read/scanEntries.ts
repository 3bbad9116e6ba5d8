import { pacer, type Job } from '@/lib/job';
import { linesOf } from '../lines';
import { scan, type Scan } from '../scan/scan';
import { LONGEST_ENTRY, type Entry } from '../split/entry';
import { splitEntries } from '../split/splitEntries';
import { hasWords } from './words';

export interface Scanned {
  entry: Entry;
  body: Scan;
  stamp?: Scan;
  next?: Scanned;
}

export const saysWhen = ({ stamp, body: { dates, times, relativeDay } }: Scanned): boolean =>
  Boolean(stamp ?? relativeDay) || dates.length + times.length > 0;

function scanEntry(entry: Entry): Scanned {
  if (entry.text.length > LONGEST_ENTRY) return { entry, body: scan('') };
  const body = scan(entry.body);
  if (entry.otherwise && body.times.length === 0) {
    const { line, lastLine, text } = entry;
    return scanEntry({ kind: 'row', line, lastLine, text, body: entry.otherwise });
  }
  return { entry, body, stamp: entry.stamp === undefined ? undefined : scan(entry.stamp) };
}

/** A message may go on in further lines, and so may a note that has only said when so far. */
function mayGoOn({ entry, stamp, body }: Scanned): boolean {
  if (stamp) return body.dates.length === 0;
  return entry.kind === 'line' && !entry.rest && body.times.length > 0 && !hasWords(body.left);
}

export async function scanEntries(pasted: string, job: Job): Promise<Scanned[]> {
  const pace = pacer(job);
  const lines = linesOf(pasted);
  const all: Scanned[] = [];
  for (const entry of splitEntries(lines)) {
    await pace(entry.lastLine / lines.length);
    if (entry.kind === 'blank') continue;
    const scanned = scanEntry(entry);
    const last = all.at(-1);

    if (last && entry.kind === 'line' && mayGoOn(last)) {
      if (!saysWhen(scanned)) {
        last.entry.rest = [last.entry.rest, entry.body].filter(Boolean).join('\n');
        last.entry.text += `\n${entry.text}`;
        last.entry.lastLine = entry.lastLine;
        continue;
      }
      const { dates, times } = scanned.body;
      if (dates.length === 0 && times.length > 0) scanned.stamp = last.stamp;
    }
    if (last) last.next = scanned;
    all.push(scanned);
  }
  return all;
}
