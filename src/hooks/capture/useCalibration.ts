import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '@/services/services';
import { useSetMicrophoneAccess } from '../queries/useMicrophoneAccess';
import { startMeasurement } from './measurement';

/** One second, like a sound level meter's slow setting. */
const AVERAGED_SAMPLES = 10;

interface Calibration {
  status: 'off' | 'listening' | 'unavailable';
  levelsDbfs: readonly number[];
  start: () => void;
  stop: () => void;
}

/** A live reading that saves no event, and ends when the person leaves the screen. */
export function useCalibration(): Calibration {
  const services = useServices();
  const setAccess = useSetMicrophoneAccess();
  const [status, setStatus] = useState<Calibration['status']>('off');
  const [levelsDbfs, setLevels] = useState<readonly number[]>([]);
  const stopRunning = useRef<() => void>(undefined);
  const stop = useCallback(() => stopRunning.current?.(), []);
  useFocusEffect(useCallback(() => stop, [stop]));

  function giveUp(): void {
    stop();
    setStatus('unavailable');
  }

  function start(): void {
    stop();
    setStatus('listening');
    stopRunning.current = startMeasurement(services, {
      onAccess: (access) => {
        setAccess(access);
        if (access !== 'granted') giveUp();
      },
      onSample: (level) => setLevels((levels) => [...levels, level].slice(-AVERAGED_SAMPLES)),
      onMicrophoneFailed: giveUp,
      onEnd: () => {
        setStatus('off');
        setLevels([]);
      },
    });
  }

  return { status, levelsDbfs, start, stop };
}
