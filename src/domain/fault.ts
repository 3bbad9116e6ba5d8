export type FaultCode =
  | 'storeUnreadable'
  | 'settingsDamaged'
  | 'storeNewer'
  | 'storeWrite'
  | 'storeFull'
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

/** A failure with a known cause. The catalogues word each code under `faults`. */
export class Fault extends Error {
  readonly code: FaultCode;

  constructor(code: FaultCode, cause?: unknown) {
    super(code, { cause });
    this.code = code;
  }
}

/** Names the cause of whatever the work throws. */
export async function failingAs<T>(code: FaultCode, work: () => T | Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof Fault ? error : new Fault(code, error);
  }
}

export const isFault = (error: unknown, code: FaultCode): boolean =>
  error instanceof Fault && error.code === code;
