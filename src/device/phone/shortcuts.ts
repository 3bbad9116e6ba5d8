import * as QuickActions from 'expo-quick-actions';
import { bestEffort } from '@/lib/bestEffort';
import type { ShortcutId, Shortcuts } from '../system';

const ACTIONS: readonly { id: ShortcutId; icon: string }[] = [
  { id: 'measure', icon: 'symbol:mic' },
  { id: 'heard', icon: 'symbol:ear' },
  { id: 'bedside', icon: 'symbol:moon' },
];
/** Any later, and it would log a noise at a time when none was heard. */
const MAX_WAIT_MS = 60_000;

export function createShortcuts(): Shortcuts {
  let listener: ((id: ShortcutId) => void) | undefined;
  let waiting: { id: ShortcutId; since: number } | undefined;

  function receive(action?: QuickActions.Action): void {
    const id = ACTIONS.find((known) => known.id === action?.id)?.id;
    if (id && listener) listener(id);
    else if (id) waiting = { id, since: Date.now() };
  }
  // For good: the system can destroy the screens, keep the process, and send an action first.
  QuickActions.addListener(receive);
  receive(QuickActions.initial);

  return {
    offer: (titles) =>
      bestEffort(
        QuickActions.setItems(ACTIONS.map((action) => ({ ...action, title: titles[action.id] }))),
        'Offering quick actions',
      ),

    listen(given) {
      listener = given;
      if (waiting && Date.now() - waiting.since < MAX_WAIT_MS) given(waiting.id);
      waiting = undefined;
      return () => {
        if (listener === given) listener = undefined;
      };
    },
  };
}
