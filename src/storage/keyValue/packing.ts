import type { NoiseEvent } from '@/domain/event';
import { byteLength } from '@/lib/json';

/** Far below the 2 MB that Android can read back, and quick to rewrite on every save. */
const VALUE_LIMIT = 128 * 1024;
/** Leaves the newest events in the dispute's own key, where the first screen finds them. */
const PAGE_FILL = 96 * 1024;

const bytesOf = (value: unknown): number => byteLength(JSON.stringify(value));

/** Cuts ordered events into lists that each fit one stored value. */
export function pack(events: readonly NoiseEvent[]): (readonly NoiseEvent[])[] {
  if (events.length === 0) return [];
  if (bytesOf(events) <= VALUE_LIMIT) return [events];
  const lists: NoiseEvent[][] = [];
  let room = 0;
  for (const event of events) {
    const bytes = bytesOf(event) + 1;
    if (bytes > room) {
      lists.push([]);
      room = PAGE_FILL;
    }
    lists[lists.length - 1].push(event);
    room -= bytes;
  }
  return lists;
}
