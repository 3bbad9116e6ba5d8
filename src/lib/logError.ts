import { hasErrorCode } from '@/domain/appError';

const MAX_CAUSES = 4;
const STACK_FRAME = /^\s+at .*:\d+\)?$/;
/** Parsers, validators and native stores quote what they were given, which may be a record. */
const QUOTED_INPUT = /(["`“‘[{]|\B')[^]*/;

function describe(error: unknown): string {
  if (!(error instanceof Object && 'message' in error)) return `a thrown ${typeof error}`;
  const { name, message, stack = '', code } = error as Error & { code?: unknown };
  const summary = String(message).replace(QUOTED_INPUT, '…').split('\n')[0];
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  const label = [...new Set([name, code, summary])].filter(Boolean).join(': ');
  return [label, ...frames].join('\n');
}

/** Writes a failure and its causes to the device's log, without the text of any record. */
export function logError(during: string, error: unknown): void {
  if (hasErrorCode(error, 'cancelled')) return;
  const causes = [error];
  for (let last = error; last instanceof Error && last.cause && causes.length < MAX_CAUSES;) {
    causes.push((last = last.cause));
  }
  // iOS files a warning as information, which its log does not keep.
  console.error(`Noise Log: ${during} failed. ${causes.map(describe).join('\nCaused by ')}`);
}
