import type { ReceiptKind } from '@/domain/backupReceipt';

export const KEY_PREFIX = 'noiselog:';
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const CHECKPOINT_KEY = `${KEY_PREFIX}checkpoint`;
export const RESERVE_KEY = `${KEY_PREFIX}reserve`;
export const WIPE_KEY = `${KEY_PREFIX}wipe`;
const MANIFEST_PREFIX = `${KEY_PREFIX}dispute:`;

/** What a manifest lists by serial: a page of events, that page's ids, or a list of deletes. */
export type Part = 'page' | 'ids' | 'deleted';
const PART_PREFIXES = ['page', 'ids', 'deleted'].map((part) => `${KEY_PREFIX}${part}:`);

export const receiptKey = (kind: ReceiptKind): string => `${KEY_PREFIX}backup:${kind}`;
export const manifestKey = (disputeId: string): string => MANIFEST_PREFIX + disputeId;
export const partKey = (part: Part, disputeId: string, serial: number): string =>
  `${KEY_PREFIX}${part}:${disputeId}:${serial}`;

export const isPart = (key: string, part: Part): boolean => key.startsWith(`${KEY_PREFIX}${part}:`);
export const serialOf = (key: string): number => Number(key.slice(key.lastIndexOf(':') + 1));

/** The dispute that a manifest or a part belongs to. */
export function disputeIdOf(key: string): string | undefined {
  const prefix = key.slice(0, key.indexOf(':', KEY_PREFIX.length) + 1);
  if (PART_PREFIXES.includes(prefix)) return key.slice(prefix.length, key.lastIndexOf(':'));
  return prefix === MANIFEST_PREFIX ? key.slice(prefix.length) : undefined;
}
