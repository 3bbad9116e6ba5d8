import { AppError } from '@/domain/appError';
import { MAX_STEPS } from '@/domain/step';
import { invalid } from './en/common';
import type { Wording } from './wording';

export function describeError(error: unknown, { t }: Wording): string {
  return t(`errors.${error instanceof AppError ? error.code : 'unknown'}`, { steps: MAX_STEPS });
}

const isRule = (message: string): message is keyof typeof invalid => message in invalid;

/** The message for the rule that a field broke. Schemas name the rule; the field knows its own limit. */
export function describeInvalid(
  error: { message?: string } | undefined,
  { t }: Wording,
  limit: string | number = '',
): string | undefined {
  if (!error?.message) return undefined;
  return t(`invalid.${isRule(error.message) ? error.message : 'other'}`, { limit });
}
