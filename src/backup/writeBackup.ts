import type { Files, LocalFile } from '@/device/files';
import { writeFile } from '@/device/writeFile';
import { AppError } from '@/domain/appError';
import { dateOf } from '@/domain/localTime';
import { inBatches, pacer, type Job } from '@/lib/job';
import { byteLength } from '@/lib/json';
import { FORMAT_VERSION } from '@/storage/migrations';
import { BACKUP_FORMAT, MAX_BACKUP_BYTES } from './format';
import { isWhole, type Snapshot } from './snapshot';

export function writeBackup(snapshot: Snapshot, files: Files, job: Job = {}): Promise<LocalFile> {
  const { exportedAt, disputes, events, steps, settings } = snapshot;
  const name = `${BACKUP_FORMAT}_${dateOf(exportedAt)}${isWhole(snapshot.gaps) ? '' : '_incomplete'}.json`;
  return writeFile(files, { name, mimeType: 'application/json' }, async (append) => {
    let bytes = 0;
    const write = (text: string): void => {
      bytes += byteLength(text);
      // Better refused now than on the new phone.
      if (bytes > MAX_BACKUP_BYTES) throw new AppError('backupTooLarge');
      append(text);
    };
    const label = { format: BACKUP_FORMAT, version: FORMAT_VERSION, exportedAt };
    write(`${JSON.stringify({ ...label, disputes }).slice(0, -1)},"events":[\n`);
    await inBatches(events, pacer(job), (batch, start) =>
      write((start > 0 ? ',\n' : '') + batch.map((event) => JSON.stringify(event)).join(',\n')),
    );
    write(`\n],${JSON.stringify({ steps, settings }).slice(1)}\n`);
  });
}
