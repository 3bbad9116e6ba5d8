import type { Settings } from '@/domain/settings';
import type { LocalFile } from './files';

export interface Sharing {
  /** Resolves on cancel too, so it never means that the file was sent. */
  share(file: LocalFile): Promise<void>;
}

export interface Clipboard {
  /** Rejects when the text was not copied. */
  copy(text: string): Promise<void>;
}

/** Each resolves to whether it opened. */
export interface Links {
  dial(phoneNumber: string): Promise<boolean>;
  openPage(url: string): Promise<boolean>;
  openAppSettings(): Promise<boolean>;
}

export interface Network {
  isConnected(): Promise<boolean>;
}

export interface Haptics {
  /** Never fails: a missing motor must not cost a record. */
  buzz(kind: 'start' | 'saved' | 'failed'): void;
}

export interface KeepAwake {
  hold(): void;
  release(): void;
}

/** What the system draws: pickers, bars, and the window behind the screens. */
export interface SystemTheme {
  apply(appearance: Settings['appearance'], backdrop: string): void;
}

export type ShortcutId = 'measure' | 'heard' | 'bedside';

/** Home-screen quick actions. They never travel as links, which any app could send. */
export interface Shortcuts {
  offer(titles: Record<ShortcutId, string>): void;
  /** Also delivers, once, the action that launched the app. Returns the way to stop listening. */
  listen(listener: (id: ShortcutId) => void): () => void;
}
