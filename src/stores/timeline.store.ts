import { create } from 'zustand';
import type { NoiseEvent } from '@/domain/event';

interface TimelineState {
  /** The saved event that Timeline is to show. `updatedAt` tells it from the version before. */
  revealed: Pick<NoiseEvent, 'id' | 'updatedAt'> | null;
}

export const useTimelineStore = create<TimelineState>(() => ({ revealed: null }));

/** When Timeline is next in view, it scrolls to this event, past any filter that hides it. */
export const revealEvent = ({ id, updatedAt }: NoiseEvent): void =>
  useTimelineStore.setState({ revealed: { id, updatedAt } });

export const endReveal = (): void => useTimelineStore.setState({ revealed: null });
