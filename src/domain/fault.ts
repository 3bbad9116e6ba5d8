export type FaultCode =
  | 'storeUnreadable'
  | 'storeNewer'
  | 'storeWrite'
  | 'storeFull'
  | 'disputeGone'
  | 'tooManySteps'
  | 'printFailed'
  | 'printTimeout'
  | 'printBusy'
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

export const isFault = (error: unknown, code: FaultCode): boolean =>
  error instanceof Fault && error.code === code;
