import { Directory, File, Paths } from 'expo-file-system';
import type { KeyValueStore } from '@/storage/keyValue/store';
import { SPARE_FOLDER } from '../spareFolder';

// Not percent-encoding, which the file's URI would encode or decode once more.
const nameOf = (key: string): string =>
  key.replace(/[^\w-]/g, (char) => `.${char.charCodeAt(0).toString(16).padStart(4, '0')}`);
const keyOf = (name: string): string =>
  name.replace(/\.([\da-f]{4})/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

const folder = (): Directory => new Directory(Paths.document, SPARE_FOLDER);
const fileOf = (key: string): File => new File(folder(), nameOf(key));

/** A file for each key. A crash can tear a write, which the value's seal then shows. */
export const spareStore: KeyValueStore = {
  async getItem(key) {
    const file = fileOf(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    folder().create({ idempotent: true });
    fileOf(key).write(value);
  },
  async removeItem(key) {
    const file = fileOf(key);
    if (file.exists) file.delete();
  },
  // list() would make a native object for each file, at every launch.
  getAllKeys: async () => (folder().exists ? (folder().info().files ?? []).map(keyOf) : []),
};
