import { instantOf } from '@/domain/localTime';

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Version 1 stored "Just heard it" like a typed event, but in the very moment that it started. */
function markTapped(event: unknown): unknown {
  if (!isFields(event) || event.source !== 'manual') return event;
  const { startedAt, durationSec } = isFields(event.original) ? event.original : event;
  if (typeof startedAt !== 'string' || typeof event.createdAt !== 'string') return event;
  const delayMs = Math.abs(instantOf(event.createdAt) - instantOf(startedAt));
  return durationSec === 1 && delayMs < 1000 ? { entry: 'tapped', ...event } : event;
}

/**
 * The first takes version 1 to 2, and so on. Each is given settings, disputes' keys, pages and
 * backups alike, unchecked, and passes on whatever it does not know.
 */
const UPGRADES: readonly ((value: Fields) => Fields)[] = [
  (value) =>
    Array.isArray(value.events) ? { ...value, events: value.events.map(markTapped) } : value,
];

/** Of the store and of the backup file. */
export const FORMAT_VERSION = UPGRADES.length + 1;

export const isVersionOne = (parsed: unknown): boolean =>
  Array.isArray(parsed) || (isFields(parsed) && parsed.version === 1);

/**
 * Brings a parsed value to the current version, in memory. Each stored value carries its own
 * version, so an upgrade costs nothing at launch, and can be cut off between any two.
 */
export function migrate(parsed: unknown): unknown {
  // A version 1 page is a bare list.
  const value = Array.isArray(parsed) ? { version: 1, events: parsed } : parsed;
  if (!isFields(value)) return value;
  return UPGRADES.reduce(
    (current, upgrade, index) =>
      current.version === index + 1 ? { ...upgrade(current), version: index + 2 } : current,
    value,
  );
}
