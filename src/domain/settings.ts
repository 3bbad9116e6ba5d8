import { z } from 'zod';
import { timestampSchema } from './localTime';
import { dbOffsetSchema } from './loudness';
import { idSchema } from './record';
import { optionalText } from './text';

export const REPORTER_LIMIT = 40;
export const DIARY_LIMITS = { diaryName: 40, diaryContact: 60, diaryAddress: 120 } as const;
export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

const TEXT_SETTINGS = ['reporterLabel', 'diaryName', 'diaryContact', 'diaryAddress'] as const;

export const settingsSchema = z.object({
  disclaimerAcceptedAt: timestampSchema.nullable().default(null),
  activeDisputeId: idSchema.nullable().default(null),
  dbOffset: dbOffsetSchema.default(0),
  reporterLabel: optionalText(REPORTER_LIMIT),
  diaryName: optionalText(DIARY_LIMITS.diaryName),
  diaryContact: optionalText(DIARY_LIMITS.diaryContact),
  diaryAddress: optionalText(DIARY_LIMITS.diaryAddress),
  includeMemosDefault: z.boolean().default(false),
  language: z.enum(LANGUAGE_CHOICES).default('system'),
  /** Null follows the app's language. */
  reportLanguage: z.enum(LANGUAGES).nullable().default(null),
  appearance: z.enum(APPEARANCES).default('system'),
  microphoneOffered: z.boolean().default(false),
  /** Written by version 1. A backup's receipt has taken its place. */
  lastBackupAt: timestampSchema.nullable().default(null),
  /** The text that the person has cleared, which a restore must not fill in again. */
  cleared: z.array(z.enum(TEXT_SETTINGS)).default([]),
  /** When each backup was made whose restore has begun and not ended. */
  unfinishedRestores: z.array(timestampSchema).default([]),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function changedSettings(current: Settings, changes: Partial<Settings>): Settings {
  const next = settingsSchema.parse({ ...current, ...changes });
  const cleared = TEXT_SETTINGS.filter(
    (key) => next[key] === null && (current[key] !== null || current.cleared.includes(key)),
  );
  return { ...next, cleared };
}
