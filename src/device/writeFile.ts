import { withErrorCode } from '@/domain/appError';
import type { Files, LocalFile } from './files';

/** Writes a text file piece by piece. A failed or cancelled one leaves nothing behind. */
export function writeFile(
  files: Files,
  { name, mimeType }: Omit<LocalFile, 'uri'>,
  fill: (write: (text: string) => void) => Promise<void>,
): Promise<LocalFile> {
  return withErrorCode('fileWrite', async () => {
    const writer = files.create(name, mimeType);
    try {
      await fill((text) => writer.write(text));
      return writer.close();
    } catch (error) {
      writer.discard();
      throw error;
    }
  });
}
