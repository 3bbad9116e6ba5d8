import type { ComponentType, ReactNode } from 'react';
import type { DateKey } from '@/domain/localTime';
import type { Language } from '@/domain/settings';

export interface DateInputProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`: a wall clock, in no zone. */
  value: string;
  /** The value as the app draws it, for a system whose picker has no face of its own. */
  children: ReactNode;
  /** The name for screen readers. */
  label: string;
  language: Language;
  /** A hint for the calendar; forms check the value themselves. */
  latest?: DateKey;
  onChange: (value: string) => void;
}

/** Fills a field's 48-high frame, shows the value, and opens the system's picker. */
export type DateInput = ComponentType<DateInputProps>;
