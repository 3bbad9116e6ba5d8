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
  lastBackupAt: timestampSchema.nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
