/** A temporary file, kept until the next launch or Delete all. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: 'application/pdf' | 'application/json' | 'text/csv';
}

/** Writes UTF-8 text piece by piece, so that a large file is never one string. */
export interface TextWriter {
  write(text: string): void;
  close(): LocalFile;
  /** Removes what was written. */
  discard(): void;
}

export interface PickedFile {
  /** In bytes. */
  size: number;
  text(): Promise<string>;
  /** Removes the picker's copy; the person's own file stays. */
  release(): void;
}

export interface Files {
  create(name: string, mimeType: LocalFile['mimeType']): TextWriter;
  /** Null when the person cancels. */
  pick(): Promise<PickedFile | null>;
  clearTemporary(): Promise<void>;
}
