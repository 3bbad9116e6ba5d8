import { readBackup } from '@/backup/readBackup';
import { applyRestore, planRestore } from '@/backup/restore';
import { writeBackup } from '@/backup/writeBackup';
import { aFile, memoryFiles } from './memoryFiles';

export async function backupOf(repository) {
  const files = memoryFiles();
  const { file } = await writeBackup(repository, files);
  return files.written.get(file.name);
}

export async function restore(repository, contents) {
  const plan = await planRestore(await readBackup(aFile(contents)), repository);
  await applyRestore(plan, repository);
  return plan;
}
