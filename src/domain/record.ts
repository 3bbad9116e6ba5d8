import { z } from 'zod';
import { instantOf, timestampNow, timestampSchema, toTimestamp } from './localTime';

export const idSchema = z.string().min(1).max(100);

/** What every dispute, event and step has. */
export const recordSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type StoredRecord = z.infer<typeof recordSchema>;

export function newRecord(id: string): StoredRecord {
  const now = timestampNow();
  return { id, createdAt: now, updatedAt: now };
}

export const idsOf = (records: readonly StoredRecord[]): string[] => records.map(({ id }) => id);

export const isLater = (record: StoredRecord, other: Pick<StoredRecord, 'updatedAt'>): boolean =>
  instantOf(record.updatedAt) > instantOf(other.updatedAt);

/** Whether a date or timestamp is one that a phone's clock or date picker could have given. */
export const hasRealYear = (date: string): boolean => date >= '1890' && date < '2200';

/** Adds records to a list, in place of any with the same id. */
export function withRecords<T extends StoredRecord>(list: readonly T[], saved: readonly T[]): T[] {
  return [...new Map([...list, ...saved].map((record) => [record.id, record])).values()];
}

export const withoutRecord = <T extends StoredRecord>(list: readonly T[], id: string): T[] =>
  list.filter((record) => record.id !== id);

/** `updatedAt` always moves on, even if the clock went back, so an old backup never wins. */
export function revised<T extends StoredRecord>(record: T, changes: Partial<NoInfer<T>>): T {
  const last = hasRealYear(record.updatedAt) ? instantOf(record.updatedAt) : 0;
  const updatedAt = toTimestamp(Math.max(Date.now(), last + 1));
  return { ...record, ...changes, updatedAt };
}
