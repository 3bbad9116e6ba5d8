import { z } from 'zod';
import { AppError } from '@/domain/appError';
import { receiptSchema } from '@/domain/backupReceipt';
import { checkpointSchema } from '@/domain/checkpoint';
import { disputeSchema, type Dispute } from '@/domain/dispute';
import { eventSchema, type NoiseEvent } from '@/domain/event';
import { dateKeySchema, dateOf, timestampSchema } from '@/domain/localTime';
import { idSchema } from '@/domain/record';
import { settingsSchema } from '@/domain/settings';
import { stepSchema, type Step } from '@/domain/step';
import { parseJson } from '@/lib/json';
import { FORMAT_VERSION, migrate } from '../migrations';
import type { StoredValue } from './seal';

const pageRefSchema = z.object({
  serial: z.int(),
  from: dateKeySchema,
  to: dateKeySchema,
  count: z.int(),
  /** A change could not rewrite it, so it may hold events since deleted or saved elsewhere. */
  stale: z.boolean().optional(),
});
export type PageRef = z.infer<typeof pageRefSchema>;

export const deletionSchema = z.object({ at: timestampSchema, ids: z.array(z.string()) });
export type Deletion = z.infer<typeof deletionSchema>;

const versioned = z.object({ version: z.literal(FORMAT_VERSION) });
const newerSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });

/** Each kind of stored value. */
const SCHEMAS = {
  any: versioned.loose(),
  settings: versioned.extend({ settings: settingsSchema }),
  checkpoint: versioned.extend({ checkpoint: checkpointSchema }),
  receipt: versioned.extend({ receipt: receiptSchema }),
  page: versioned.extend({ events: z.custom<unknown[]>(Array.isArray) }),
  ids: versioned.extend({ ids: z.array(z.string()) }),
  deleted: versioned.extend({ deleted: z.array(deletionSchema) }),
  deletedDispute: versioned.extend({ deletedAt: timestampSchema }),
  manifest: z.compile(
    versioned.extend({
      dispute: disputeSchema,
      steps: z.array(z.unknown()).default([]),
      pages: z.array(pageRefSchema),
      events: z.array(z.unknown()),
      damaged: z.array(z.unknown()).default([]),
      deleted: z.array(deletionSchema).default([]),
      deletedLists: z.array(z.int()).default([]),
      movingTo: idSchema.optional(),
      salvaged: z.boolean().optional(),
    }),
  ),
};
type Decoded = { [Kind in keyof typeof SCHEMAS]: z.infer<(typeof SCHEMAS)[Kind]> };
const schemas: { [Kind in keyof Decoded]: z.ZodType<Decoded[Kind]> } = SCHEMAS;

/** The value under a dispute's key: the one commit point for all that belongs to the dispute. */
export interface DisputeManifest {
  dispute: Dispute;
  steps: readonly Step[];
  pages: readonly PageRef[];
  /** The events saved last, in order. */
  events: readonly NoiseEvent[];
  /** Entries that fail the schema. They are carried along as they are, never dropped. */
  damaged: readonly unknown[];
  /** The latest deletes of events and steps, and the serials of the lists of earlier ones. */
  deleted: readonly Deletion[];
  deletedLists: readonly number[];
  /** Set while events are being copied to that dispute. */
  movingTo?: string;
  /** Rebuilt from what was left of a damaged one. */
  salvaged?: boolean;
}

export interface Partition<T> {
  valid: T[];
  damaged: unknown[];
}

export const emptyManifest = (dispute: Dispute): DisputeManifest => ({
  dispute,
  steps: [],
  pages: [],
  events: [],
  damaged: [],
  deleted: [],
  deletedLists: [],
});

export const hasStalePages = ({ pages }: DisputeManifest): boolean =>
  pages.some(({ stale }) => stale);

export const pageRefOf = (serial: number, events: readonly NoiseEvent[]): PageRef => ({
  serial,
  from: dateOf(events[0].startedAt),
  to: dateOf(events[events.length - 1].startedAt),
  count: events.length,
});

export function partitionValid<T>(entries: readonly unknown[], schema: z.ZodType<T>): Partition<T> {
  const partition: Partition<T> = { valid: [], damaged: [] };
  for (const entry of entries) {
    const result = schema.safeParse(entry);
    if (result.success) partition.valid.push(result.data);
    else partition.damaged.push(entry);
  }
  return partition;
}

export const encode = (fields: object): string =>
  JSON.stringify({ version: FORMAT_VERSION, ...fields });

/** Undefined for a value that is missing or is not of that kind. */
export function decode<Kind extends keyof Decoded>(
  kind: Kind,
  stored: StoredValue | null,
): Decoded[Kind] | undefined {
  const value = migrate(parseJson(stored?.text ?? 'null'));
  const { data } = schemas[kind].safeParse(value);
  if (!data && stored?.seal !== 'broken' && newerSchema.safeParse(value).success) {
    throw new AppError('storeNewer');
  }
  return data;
}

export function decodeManifest(stored: StoredValue | null): DisputeManifest | undefined {
  const manifest = decode('manifest', stored);
  if (!manifest) return undefined;
  const events = partitionValid(manifest.events, eventSchema);
  const steps = partitionValid(manifest.steps, stepSchema);
  return {
    ...manifest,
    steps: steps.valid,
    events: events.valid,
    damaged: [...manifest.damaged, ...events.damaged, ...steps.damaged],
  };
}

/** A page with no list of events gives nothing; its count in the manifest says what is missing. */
export const decodePage = (stored: StoredValue | null): Partition<NoiseEvent> =>
  partitionValid(decode('page', stored)?.events ?? [], eventSchema);
