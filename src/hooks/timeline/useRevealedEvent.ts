import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import type { NoiseEvent } from '@/domain/event';
import { endReveal, useTimelineStore } from '@/stores/timeline.store';

const REVEAL_MS = 3000;

/** The event just saved, for a few seconds from when Timeline is in view and has it. */
export function useRevealedEvent(events: readonly NoiseEvent[]): NoiseEvent | undefined {
  const isFocused = useIsFocused();
  const wanted = useTimelineStore(({ revealed }) => revealed);
  const event = useMemo(() => {
    if (!wanted || !isFocused) return undefined;
    return events.findLast(
      ({ id, updatedAt }) => id === wanted.id && updatedAt === wanted.updatedAt,
    );
  }, [events, wanted, isFocused]);

  useEffect(() => {
    if (!event) return undefined;
    const timer = setTimeout(endReveal, REVEAL_MS);
    return () => clearTimeout(timer);
  }, [event]);
  return event;
}
