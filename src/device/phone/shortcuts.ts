import * as QuickActions from 'expo-quick-actions';
import { bestEffort } from '@/lib/bestEffort';
import type { ShortcutId, Shortcuts } from '../system';

const ACTIONS: readonly { id: ShortcutId; icon: string }[] = [
  { id: 'measure', icon: 'symbol:mic' },
  { id: 'heard', icon: 'symbol:ear' },
];

export function createShortcuts(): Shortcuts {
  let launchAction = QuickActions.initial;
  return {
    offer: (titles) =>
      bestEffort(
        QuickActions.setItems(ACTIONS.map((action) => ({ ...action, title: titles[action.id] }))),
      ),

    listen(listener) {
      const deliver = (action?: QuickActions.Action): void => {
        const known = ACTIONS.find(({ id }) => id === action?.id);
        if (known) listener(known.id);
      };
      const subscription = QuickActions.addListener(deliver);
      deliver(launchAction);
      launchAction = undefined;
      return () => subscription.remove();
    },
  };
}
