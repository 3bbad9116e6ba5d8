import { useState } from 'react';

/** Keeps a record on screen while its page closes after the record was deleted. */
export function useLastKnown<T>(value: T | undefined): T | undefined {
  const [known, setKnown] = useState(value);
  if (value !== undefined && value !== known) setKnown(value);
  return value ?? known;
}
