import type { z } from 'zod';
import type { Dispute } from '@/domain/dispute';
import type { NoiseEvent } from '@/domain/event';
import type { Timestamp } from '@/domain/localTime';
import { settingsSchema } from '@/domain/settings';
import type { Step } from '@/domain/step';

export const BACKUP_FORMAT = 'noise-log-backup';
/** A restore holds the text and its records at once. 20,000 events with memos of emoji are 49 MB. */
export const MAX_BACKUP_MB = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

/** The settings that belong to the person. The dB offset belongs to one phone's microphone. */
export const portableSettingsSchema = settingsSchema.pick({
  activeDisputeId: true,
  reporterLabel: true,
  diaryName: true,
  diaryContact: true,
  diaryAddress: true,
  includeMemosDefault: true,
  language: true,
  reportLanguage: true,
  appearance: true,
});
export type PortableSettings = z.infer<typeof portableSettingsSchema>;

export const RECORD_KINDS = ['disputes', 'events', 'steps'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface Backup {
  exportedAt: Timestamp;
  disputes: Dispute[];
  events: NoiseEvent[];
  steps: Step[];
  settings: PortableSettings;
}
