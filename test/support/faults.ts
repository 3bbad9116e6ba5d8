import { setImmediate } from 'node:timers/promises';

/** For a file of tests whose faults the app is meant to log. */
export function silenceErrorLog() {
  const { error } = console;
  beforeEach(() => void (console.error = () => undefined));
  afterEach(() => void (console.error = error));
}

/** Under fake timers, lets time pass whenever the work is waiting for a call that hangs. */
export async function waitOut<T>(work: Promise<T>): Promise<T> {
  let isSettled = false;
  void Promise.allSettled([work]).then(() => (isSettled = true));
  for (await setImmediate(); !isSettled; await setImmediate()) jest.advanceTimersByTime(500);
  return work;
}
