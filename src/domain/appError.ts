export type ErrorCode =
  | 'storeUnreadable'
  | 'settingsDamaged'
  | 'storeNewer'
  | 'storeWrite'
  | 'storeFull'
  | 'wipeUnfinished'
  | 'wipeFailed'
  | 'disputeGone'
  | 'tooManySteps'
  | 'printFailed'
  | 'printTimeout'
  | 'backupTooLarge'
  | 'fileWrite'
  | 'fileRead'
  | 'shareFailed'
  | 'copyFailed'
  | 'cancelled';

/** A failure with a known cause. Each code has a message under `errors` in `src/i18n`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, cause?: unknown) {
    super(code, { cause });
    this.code = code;
  }
}

/** Names the cause of whatever the work throws. */
export async function withErrorCode<T>(code: ErrorCode, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError(code, error);
  }
}

export const hasErrorCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof AppError && error.code === code;
