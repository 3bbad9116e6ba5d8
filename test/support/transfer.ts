import { applyRestore } from '@/backup/applyRestore';
import { planRestore } from '@/backup/planRestore';
import { readBackup } from '@/backup/readBackup';
import { takeSnapshot } from '@/backup/snapshot';
import { writeBackup } from '@/backup/writeBackup';
import { aFile, memoryFiles } from './memoryFiles';

export async function backupOf(repository) {
  const files = memoryFiles();
  const file = await writeBackup(await takeSnapshot(repository), files);
  return files.written.get(file.name);
}

export async function restore(repository, contents, { bringsBack = false, job = {} } = {}) {
  const plan = await planRestore(await readBackup(aFile(contents)), repository);
  await applyRestore(bringsBack ? plan.withDeleted : plan, repository, job);
  return plan;
}
