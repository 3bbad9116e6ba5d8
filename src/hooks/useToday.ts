import { startOfHour } from 'date-fns/startOfHour';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toDateKey, toTimestamp, type DateKey, type Timestamp } from '@/domain/localTime';

const MINUTE_MS = 60_000;

function subscribe(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  // Wakes each minute as well, since the clock or the zone may change before midnight comes.
  const wait = (): void => {
    timer = setTimeout(
      () => {
        onChange();
        wait();
      },
      Math.min(MINUTE_MS, startOfTomorrow().getTime() - Date.now()),
    );
  };
  wait();
  const appState = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

export const useToday = (): DateKey => useSyncExternalStore(subscribe, () => toDateKey(Date.now()));

export const useThisHour = (): Timestamp =>
  useSyncExternalStore(subscribe, () => toTimestamp(startOfHour(Date.now())));
