import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { DiscardDialog } from './Confirm';

interface FormExitProps {
  isDirty: boolean;
  isDone: boolean;
  onDone: () => void;
}

/** Leaves a form's page once it is done, and asks before unsaved input is left behind. */
export function FormExit({ isDirty, isDone, onDone }: FormExitProps): ReactNode {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(isDirty && !isDone, ({ data }) => setHeld(data.action));
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);

  if (!held) return null;
  const leave = (): void => {
    setHeld(undefined);
    navigation.dispatch(held);
  };
  return <DiscardDialog onKeep={() => setHeld(undefined)} onDiscard={leave} />;
}
