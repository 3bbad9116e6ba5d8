import { shiftTimestamp } from '@/domain/localTime';
import { anEvent } from './builders';

/** One episode of 4-second events, 2½ minutes apart. */
export const thuds = (count, from = '2026-03-18T02:00:30+09:00', fieldsOf = (_index) => ({})) =>
  Array.from({ length: count }, (_, index) =>
    anEvent({ startedAt: shiftTimestamp(from, index * 150), durationSec: 4, ...fieldsOf(index) }),
  );
