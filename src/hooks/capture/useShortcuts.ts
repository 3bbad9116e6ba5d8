import { useEffect, useEffectEvent } from 'react';
import type { ShortcutId } from '@/device/system';
import { showRecord } from '@/lib/navigation';
import { useServices } from '@/services/services';
import { capture } from '@/stores/capture.store';
import { useWording } from '../useWording';
import { useCaptureTarget } from './useCaptureTarget';

const ACTIONS = { measure: capture.start, heard: capture.logHeard, bedside: capture.startBedside };

/** Offers the home-screen quick actions in the app's language, and carries them out. */
export function useShortcuts(): void {
  const { shortcuts } = useServices();
  const { t } = useWording();
  const target = useCaptureTarget();
  const onShortcut = useEffectEvent((id: ShortcutId) => {
    if (target) ACTIONS[id](target);
    // Bedside mode opens a screen of its own.
    if (!target || id !== 'bedside') showRecord();
  });

  useEffect(() => {
    shortcuts.offer({
      measure: t('record.start'),
      heard: t('record.heard'),
      bedside: t('bedside.title'),
    });
  }, [shortcuts, t]);
  useEffect(() => shortcuts.listen((id) => onShortcut(id)), [shortcuts]);
}
