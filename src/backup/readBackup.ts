import { z } from 'zod';
import type { PickedFile } from '@/device/files';
import { withErrorCode } from '@/domain/appError';
import { timestampSchema } from '@/domain/localTime';
import { hasRealYear } from '@/domain/record';
import { inBatches, pacer, type Job } from '@/lib/job';
import { byteLength, hasMoreThan, parseJson } from '@/lib/json';
import { FORMAT_VERSION, migrate } from '@/storage/migrations';
import {
  BACKUP_FORMAT,
  MAX_BACKUP_BYTES,
  portableSettingsSchema,
  type Backup,
  type RecordKind,
} from './format';
import { incomingSchemas } from './incomingRecords';
import { InvalidBackupError, type InvalidField } from './invalidBackup';

const BOM_BYTES = 3;
/** More than a real backup of the largest size has. Parsing many more would run out of memory. */
const MAX_PARTS = { containers: 400_000, commas: 2_800_000 };

const labelSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().catch(0) });
const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema.refine(hasRealYear, 'unrealYear'),
  disputes: z.array(z.unknown()),
  events: z.array(z.unknown()),
  steps: z.array(z.unknown()).nullish(),
  settings: portableSettingsSchema.nullish(),
});

function check<T>(schema: z.ZodType<T>, value: unknown, record?: InvalidField['record']): T {
  const result = schema.safeParse(value, { reportInput: true });
  if (!result.success) throw new InvalidBackupError({ record, issue: result.error.issues[0] });
  return result.data;
}

function openEnvelope(fileText: string, size: number): z.infer<typeof envelopeSchema> {
  // This also drops a byte-order mark.
  const text = fileText.trim();
  if (text === '') throw new InvalidBackupError('empty');
  if (hasMoreThan(text, MAX_PARTS)) throw new InvalidBackupError('tooManyEntries');
  const value = parseJson(text);
  const label = labelSchema.safeParse(value).data;
  if (!label) {
    const wasOurs =
      text.includes(BACKUP_FORMAT) ||
      text.includes('"disputes"') ||
      `{"format":"${BACKUP_FORMAT}`.startsWith(text);
    throw new InvalidBackupError(
      value === undefined && text[0] === '{' && wasOurs ? 'cutOff' : 'foreign',
    );
  }
  if (label.version > FORMAT_VERSION) throw new InvalidBackupError('newer');
  // A byte that is not UTF-8 arrives as this three-byte character, and would garble a memo.
  if (text.includes('\ufffd') && ![0, BOM_BYTES].includes(size - byteLength(fileText)))
    throw new InvalidBackupError('encoding');
  return check(envelopeSchema, migrate(value));
}

/** Checks the whole file. Rejects with an `InvalidBackupError` that names the first thing wrong. */
export async function readBackup(
  file: Omit<PickedFile, 'release'>,
  job: Job = {},
): Promise<Backup> {
  if (file.size > MAX_BACKUP_BYTES) throw new InvalidBackupError('tooLarge');
  const envelope = openEnvelope(await withErrorCode('fileRead', () => file.text()), file.size);

  async function checkAll<T>(kind: RecordKind, schema: z.ZodType<T>): Promise<T[]> {
    const records: T[] = [];
    const pace = pacer(kind === 'events' ? job : { signal: job.signal });
    await inBatches(envelope[kind] ?? [], pace, (batch) => {
      for (const entry of batch) {
        records.push(check(schema, entry, { kind, number: records.length + 1 }));
      }
    });
    return records;
  }

  const backup: Backup = {
    exportedAt: envelope.exportedAt,
    disputes: await checkAll('disputes', incomingSchemas.disputes),
    events: await checkAll('events', incomingSchemas.events),
    steps: await checkAll('steps', incomingSchemas.steps),
    settings: envelope.settings ?? portableSettingsSchema.parse({}),
  };

  const disputeIds = new Set(backup.disputes.map(({ id }) => id));
  for (const kind of ['events', 'steps'] as const) {
    const index = backup[kind].findIndex(({ disputeId }) => !disputeIds.has(disputeId));
    if (index < 0) continue;
    throw new InvalidBackupError({
      record: { kind, number: index + 1 },
      issue: { code: 'custom', path: ['disputeId'], message: 'unknownDispute' },
    });
  }
  return backup;
}
