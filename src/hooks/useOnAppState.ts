import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useOnAppState(wanted: 'active' | 'background', listener: () => void): void {
  const onState = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === wanted) onState();
    });
    return () => subscription.remove();
  }, [wanted]);
}
