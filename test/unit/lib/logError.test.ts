import { AppError } from '@/domain/appError';
import { eventSchema } from '@/domain/event';
import { logError } from '@/lib/logError';

function logged(error) {
  const write = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  logError('Saving', error);
  const text = write.mock.calls.join();
  write.mockRestore();
  return text;
}

function thrownBy(work) {
  try {
    return work();
  } catch (error) {
    return error;
  }
}

test('a failure is logged with its cause and its place', () => {
  expect(
    logged(new AppError('storeFull', new Error("database or disk is full, can't go on"))),
  ).toMatch(
    /Saving failed.*storeFull[^]*logError\.test[^]*Caused by Error: database or disk is full, can't go on/,
  );
});

test.each([
  thrownBy(() => JSON.parse('secret memo')),
  eventSchema.safeParse({ type: 'secret' }, { reportInput: true }).error,
  new Error('Failed to write {"memo":"a\n    at secret:1"}'),
  new Error("no such value: 'secret'"),
  'secret',
  { memo: 'secret' },
])('a record’s text stays out of the log (%#)', (cause) => {
  const text = logged(new AppError('storeWrite', cause));
  expect(text).toContain('Caused by');
  expect(text).not.toContain('secret');
});

test('a cancelled job is no failure', () => expect(logged(new AppError('cancelled'))).toBe(''));
