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

/** Adds records to a list, in place of any with the same id. */
export function withRecords<T extends StoredRecord>(list: readonly T[], saved: readonly T[]): T[] {
  return [...new Map([...list, ...saved].map((record) => [record.id, record])).values()];
}

export const withoutRecord = <T extends StoredRecord>(list: readonly T[], id: string): T[] =>
  list.filter((record) => record.id !== id);

/** `updatedAt` always moves on, even if the clock went back, so an old backup never wins. */
export function revised<T extends StoredRecord>(record: T, changes: Partial<NoInfer<T>>): T {
  const updatedAt = toTimestamp(Math.max(Date.now(), instantOf(record.updatedAt) + 1));
  return { ...record, ...changes, updatedAt };
}
