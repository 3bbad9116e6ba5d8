import type { Files, LocalFile } from '@/device/files';
import { writeFile } from '@/device/writeFile';
import { AppError } from '@/domain/appError';
import type { NoiseEvent } from '@/domain/event';
import { dateOf, timestampNow, type Timestamp } from '@/domain/localTime';
import type { Step } from '@/domain/step';
import { inBatches, pacer, stageOf, type Job } from '@/lib/job';
import { byteLength } from '@/lib/json';
import { FORMAT_VERSION } from '@/storage/migrations';
import type { Repository } from '@/storage/repository';
import { BACKUP_FORMAT, MAX_BACKUP_BYTES, portableSettingsSchema } from './format';

export interface WrittenBackup {
  file: LocalFile;
  exportedAt: Timestamp;
  /** Stored records that could not be read, and so are not in the file. */
  unreadable: number;
}

export async function writeBackup(
  repository: Repository,
  files: Files,
  job: Job = {},
): Promise<WrittenBackup> {
  const exportedAt = timestampNow();
  const settings = portableSettingsSchema.parse(await repository.loadSettings());
  const listed = await repository.listDisputes();
  const { disputes } = listed;
  let { unreadable } = listed;
  let events: NoiseEvent[] = [];
  let steps: Step[] = [];
  for (const { id } of disputes) {
    const log = await repository.listEvents(id);
    unreadable += log.unreadable;
    events = events.concat(log.events);
    steps = steps.concat(await repository.listSteps(id));
  }

  const name = `${BACKUP_FORMAT}_${dateOf(exportedAt)}.json`;
  const file = await writeFile(files, { name, mimeType: 'application/json' }, async (append) => {
    let bytes = 0;
    const write = (text: string): void => {
      bytes += byteLength(text);
      // Better refused now than on the new phone.
      if (bytes > MAX_BACKUP_BYTES) throw new AppError('backupTooLarge');
      append(text);
    };
    const label = { format: BACKUP_FORMAT, version: FORMAT_VERSION, exportedAt };
    write(`${JSON.stringify({ ...label, disputes }).slice(0, -1)},"events":[\n`);
    await inBatches(events, pacer(stageOf(job, 0.3, 1)), (batch, start) =>
      write((start > 0 ? ',\n' : '') + batch.map((event) => JSON.stringify(event)).join(',\n')),
    );
    write(`\n],${JSON.stringify({ steps, settings }).slice(1)}\n`);
  });
  return { file, exportedAt, unreadable };
}
