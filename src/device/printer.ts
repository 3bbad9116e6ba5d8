import type { LocalFile } from './files';

export interface Printer {
  /** Prints A4 with no margins. A second call while one runs may hang. */
  toPdf(html: string, fileName: string): Promise<LocalFile>;
}
