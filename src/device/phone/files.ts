import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Files } from '../files';

const EXPORTS = 'Exports';
/** Ours, expo-print's and expo-document-picker's. */
const TEMPORARY_FOLDERS = [EXPORTS, 'Print', 'DocumentPicker'];

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** A free place for a file that is about to be shared. */
export function exportPlace(name: string): File {
  const folder = new Directory(Paths.cache, EXPORTS);
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  remove(file);
  return file;
}

export const files: Files = {
  create(name, mimeType) {
    const file = exportPlace(name);
    file.create();
    return {
      write: (text) => file.write(text, { append: true }),
      close: () => ({ uri: file.uri, name, mimeType }),
      discard: () => remove(file),
    };
  },

  async pick() {
    const { assets } = await getDocumentAsync({
      // Messengers rename files and change their MIME type.
      type: '*/*',
      // iOS hands over a copy already. With a second, the first would be left behind.
      copyToCacheDirectory: Platform.OS !== 'ios',
    });
    if (!assets) return null;
    const copy = new File(assets[0].uri);
    return { size: copy.size, text: () => copy.text(), release: () => remove(copy) };
  },

  async clearTemporary() {
    for (const name of TEMPORARY_FOLDERS) remove(new Directory(Paths.cache, name));
  },
};
