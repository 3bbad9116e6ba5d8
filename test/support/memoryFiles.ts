import type { Files } from '@/device/files';

export function memoryFiles() {
  const written = new Map<string, string>();
  const files: Files = {
    create: (name, mimeType) => {
      written.set(name, '');
      return {
        write: (text) => void written.set(name, written.get(name) + text),
        close: () => ({ uri: name, name, mimeType }),
        discard: () => void written.delete(name),
      };
    },
    pick: async () => null,
    clearTemporary: async () => written.clear(),
  };
  return Object.assign(files, { written });
}

/** The text passes through bytes, as it does in a real file. */
export function aFile(contents: string | Buffer) {
  const bytes = Buffer.from(contents);
  return { size: bytes.length, text: async () => bytes.toString(), release: () => undefined };
}
