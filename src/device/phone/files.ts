import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Files } from '../files';

const EXPORTS = 'Exports';
/** Ours, expo-print's and expo-document-picker's. */
const TEMPORARY_FOLDERS = [EXPORTS, 'Print', 'DocumentPicker'];
const PICKER_CLOSE_MS = 700;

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

/** On a full iPhone, `File.write` with `append` raises an exception that JavaScript can't catch. */
function append(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

export const files: Files = {
  create(name, mimeType) {
    const file = exportPlace(name);
    file.create();
    return {
      write: (text) => append(file, text),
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
    // iOS answers while its picker is still closing, and would not present our dialog over it.
    if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, PICKER_CLOSE_MS));
    const copy = new File(assets[0].uri);
    return { size: copy.size, text: () => copy.text(), release: () => remove(copy) };
  },

  async clearTemporary() {
    for (const name of TEMPORARY_FOLDERS) remove(new Directory(Paths.cache, name));
  },
};
