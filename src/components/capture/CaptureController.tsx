import { router } from 'expo-router';
import { useEffect } from 'react';
import { useCaptureController } from '@/hooks/capture/useCaptureController';
import { useShortcuts } from '@/hooks/capture/useShortcuts';
import { useIsBedside } from '@/stores/capture.store';

/** Draws nothing. It holds the listeners that must work on every screen. */
export function CaptureController(): null {
  useCaptureController();
  useShortcuts();
  const isBedside = useIsBedside();
  useEffect(() => {
    if (isBedside) router.navigate('/bedside');
  }, [isBedside]);
  return null;
}
