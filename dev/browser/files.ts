import type { Files, PickedFile } from '@/device/files';
import { element } from './element';

const temporary: string[] = [];

export function temporaryUri(pieces: string[], type: string): string {
  const uri = URL.createObjectURL(new Blob(pieces, { type }));
  temporary.push(uri);
  return uri;
}

const picked = (file: File): PickedFile => ({
  size: file.size,
  text: () => file.text(),
  release: () => undefined,
});

export const files: Files = {
  create(name, mimeType) {
    const pieces: string[] = [];
    return {
      write: (text) => void pieces.push(text),
      close: () => ({ uri: temporaryUri(pieces, mimeType), name, mimeType }),
      discard: () => undefined,
    };
  },

  pick: () =>
    new Promise((resolve) => {
      const input = element('input', { type: 'file' });
      input.onchange = () => resolve(input.files?.[0] ? picked(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),

  clearTemporary: async () => temporary.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
};
