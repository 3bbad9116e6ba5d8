import { z } from 'zod';
import { AppError } from '@/domain/appError';
import { checkpointSchema, type Checkpoint } from '@/domain/checkpoint';
import { disputeSchema, type Dispute } from '@/domain/dispute';
import { eventSchema, type NoiseEvent } from '@/domain/event';
import { dateKeySchema } from '@/domain/localTime';
import { settingsSchema, type Settings } from '@/domain/settings';
import { stepSchema, type Step } from '@/domain/step';
import { parseJson } from '@/lib/json';
import { FORMAT_VERSION, migrate } from '../migrations';

export const KEY_PREFIX = 'noiselog:';
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const CHECKPOINT_KEY = `${KEY_PREFIX}checkpoint`;
export const MANIFEST_PREFIX = `${KEY_PREFIX}dispute:`;
export const PAGE_PREFIX = `${KEY_PREFIX}page:`;
export const pageKey = (disputeId: string, serial: number): string =>
  `${PAGE_PREFIX}${disputeId}:${serial}`;

export function readPageKey(key: string): { disputeId: string; serial: number } {
  const split = key.lastIndexOf(':');
  return { disputeId: key.slice(PAGE_PREFIX.length, split), serial: Number(key.slice(split + 1)) };
}

const pageRefSchema = z.object({
  serial: z.int(),
  from: dateKeySchema,
  to: dateKeySchema,
  count: z.int(),
});
export type PageRef = z.infer<typeof pageRefSchema>;

const versioned = z.object({ version: z.literal(FORMAT_VERSION) });
const newerSchema = z.object({ version: z.number().gt(FORMAT_VERSION) });
const storedSettingsSchema = versioned.extend({ settings: settingsSchema });
const storedCheckpointSchema = versioned.extend(checkpointSchema.shape);
const storedPageSchema = versioned.extend({ events: z.custom<unknown[]>(Array.isArray) });
const storedManifestSchema = z.compile(
  versioned.extend({
    dispute: disputeSchema,
    steps: z.array(z.unknown()).default([]),
    pages: z.array(pageRefSchema),
    events: z.array(z.unknown()),
    damaged: z.array(z.unknown()).default([]),
  }),
);

export interface Partition<T> {
  valid: T[];
  damaged: unknown[];
}

/** The value under a dispute's key: the one commit point for all that belongs to the dispute. */
export interface DisputeManifest {
  dispute: Dispute;
  steps: readonly Step[];
  pages: readonly PageRef[];
  /** The events saved last, in order. */
  events: readonly NoiseEvent[];
  /** Entries that fail the schema. They are carried along as they are, never dropped. */
  damaged: readonly unknown[];
}

function partitionValid<T>(entries: readonly unknown[], schema: z.ZodType<T>): Partition<T> {
  const partition: Partition<T> = { valid: [], damaged: [] };
  for (const entry of entries) {
    const result = schema.safeParse(entry);
    if (result.success) partition.valid.push(result.data);
    else partition.damaged.push(entry);
  }
  return partition;
}

function decodeVersioned<T>(text: string | null, schema: z.ZodType<T>): T | undefined {
  const value = migrate(parseJson(text ?? ''));
  const { data } = schema.safeParse(value);
  if (!data && newerSchema.safeParse(value).success) throw new AppError('storeNewer');
  return data;
}

export const encodeSettings = (settings: Settings): string =>
  JSON.stringify({ version: FORMAT_VERSION, settings });

export function decodeSettings(text: string | null): Settings {
  const stored = decodeVersioned(text, storedSettingsSchema);
  if (!stored) throw new AppError('settingsDamaged');
  return stored.settings;
}

export const encodeManifest = (manifest: DisputeManifest): string =>
  JSON.stringify({ version: FORMAT_VERSION, ...manifest });

export function decodeManifest(text: string | null): DisputeManifest {
  const stored = decodeVersioned(text, storedManifestSchema);
  if (!stored) throw new AppError('storeUnreadable');
  const events = partitionValid(stored.events, eventSchema);
  const steps = partitionValid(stored.steps, stepSchema);
  return {
    dispute: stored.dispute,
    steps: steps.valid,
    pages: stored.pages,
    events: events.valid,
    damaged: [...stored.damaged, ...events.damaged, ...steps.damaged],
  };
}

export const encodeCheckpoint = (checkpoint: Checkpoint): string =>
  JSON.stringify({ version: FORMAT_VERSION, ...checkpoint });

export const decodeCheckpoint = (text: string | null): Checkpoint | null =>
  decodeVersioned(text, storedCheckpointSchema) ?? null;

export const encodePage = (events: readonly NoiseEvent[]): string =>
  JSON.stringify({ version: FORMAT_VERSION, events });

/** A page with no list of events gives nothing; its count in the manifest says what is missing. */
export function decodePage(text: string | null): Partition<NoiseEvent> {
  const { data } = storedPageSchema.safeParse(migrate(parseJson(text ?? '')));
  return partitionValid(data?.events ?? [], eventSchema);
}
