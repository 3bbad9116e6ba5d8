import type { z } from 'zod';
import { transfer } from '@/i18n/en/transfer';
import type { Wording } from '@/i18n/wording';
import { MAX_BACKUP_MB, type RecordKind } from './format';

export interface InvalidField {
  /** Absent when the flaw is outside the lists of records. Counted from 1. */
  record?: { kind: RecordKind; number: number };
  issue: z.core.$ZodIssue;
}

type Reason = 'tooLarge' | 'tooManyEntries' | 'empty' | 'encoding' | 'cutOff' | 'foreign' | 'newer';

/** Why a backup file can't be used. It is always raised before anything changes. */
export class InvalidBackupError extends Error {
  constructor(readonly reason: Reason | InvalidField) {
    super(typeof reason === 'string' ? reason : 'invalid');
  }
}

const isKeyOf = <T extends object>(phrases: T, key: unknown): key is keyof T =>
  Object.keys(phrases).includes(String(key));

function describeIssue(issue: z.core.$ZodIssue, { t }: Wording): string {
  if (issue.code !== 'custom' && issue.input === undefined) return t('transfer.flaw.required');
  if (isKeyOf(transfer.flaw, issue.message)) {
    return t(`transfer.flaw.${issue.message}`, {
      limit: issue.code === 'custom' && issue.params?.max,
    });
  }
  switch (issue.code) {
    case 'too_big':
      return t('transfer.flaw.tooBig', { limit: Number(issue.maximum) });
    case 'too_small':
      return t('transfer.flaw.tooSmall', { limit: Number(issue.minimum) });
    case 'invalid_value':
      return t('transfer.flaw.unknownChoice');
    default:
      return t('transfer.flaw.wrongKind');
  }
}

export function describeInvalidBackup({ reason }: InvalidBackupError, words: Wording): string {
  const { t } = words;
  if (typeof reason === 'string') return t(`transfer.refusal.${reason}`, { max: MAX_BACKUP_MB });
  const { record, issue } = reason;
  const field = issue.path.find((key) => isKeyOf(transfer.field, key));
  return t('transfer.refusal.invalid', {
    place: record
      ? t(`transfer.place.${record.kind}`, { number: record.number })
      : t('transfer.place.file'),
    field: t(`transfer.field.${field ?? 'other'}`),
    why: describeIssue(issue, words),
  });
}
