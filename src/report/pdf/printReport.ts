import { Mutex } from 'async-mutex';
import type { LocalFile } from '@/device/files';
import type { Printer } from '@/device/printer';
import { withErrorCode, AppError } from '@/domain/appError';
import { stageOf, throwIfCancelled, type Job } from '@/lib/job';
import type { Report } from '../model';
import { documentOf, layOut } from './document';

const PART_TIMEOUT_MS = 90_000;
const LAYOUT_SHARE = 0.1;

/** Two prints at once hang, and a cancelled job's last print is still running. */
const printLock = new Mutex();

/** A dead renderer never answers. */
function withinTime(printing: Promise<LocalFile>): Promise<LocalFile> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('printTimeout')), PART_TIMEOUT_MS);
    void printing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Makes the report's PDF, or its numbered parts. */
export function printReport(report: Report, printer: Printer, job: Job = {}): Promise<LocalFile[]> {
  return printLock.runExclusive(async () => {
    const parts = await layOut(report, stageOf(job, 0, LAYOUT_SHARE));
    const printing = stageOf(job, LAYOUT_SHARE, 1);
    const files: LocalFile[] = [];
    for (const index of parts.keys()) {
      printing.onProgress?.(index / parts.length);
      const { html, fileName } = documentOf(report, parts, index);
      files.push(
        await withinTime(withErrorCode('printFailed', () => printer.toPdf(html, fileName))),
      );
      throwIfCancelled(job);
    }
    return files;
  });
}
