import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Printer } from '../printer';
import { exportPlace } from './files';

const A4_POINTS = { width: 595, height: 842 };

export const printer: Printer = {
  async toPdf(html, name) {
    // Without textZoom, Android's large-text setting would overflow the laid-out pages.
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    const named = exportPlace(name);
    await new File(uri).move(named);
    return { uri: named.uri, name, mimeType: 'application/pdf' };
  },
};
