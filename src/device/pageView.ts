import type { ComponentType } from 'react';

export interface PageViewProps {
  /** A whole document of one page. */
  html: string;
  /** The name for screen readers. */
  label: string;
  /** In CSS pixels. */
  paper: { width: number; height: number };
  /** How many points of the screen a pixel of the page takes. */
  scale: number;
}

/** Fills its parent and shows a page, with scripts and links off. */
export type PageView = ComponentType<PageViewProps>;
