import { useEffect, useEffectEvent } from 'react';
import { useDraftsStore } from '@/stores/drafts.store';
import { useOnAppState } from '../useOnAppState';
import { useDraftSaving } from './useDraftSaving';

const IDLE_MS = 120_000;

/** Settles the sheet when the screen locks, or when it stays on and nothing is entered. */
export function useFlushDrafts(): void {
  const { flushDrafts } = useDraftSaving();
  const drafts = useDraftsStore((state) => state.drafts);
  const onIdle = useEffectEvent(flushDrafts);

  useOnAppState('background', () => {
    // Tomorrow, a stray tap on Undo must not take last night's record.
    useDraftsStore.setState({ lastLogged: null });
    flushDrafts();
  });
  useEffect(() => {
    if (drafts.length === 0) return undefined;
    const timer = setTimeout(onIdle, IDLE_MS);
    return () => clearTimeout(timer);
  }, [drafts]);
}
