import { useEffect, useEffectEvent } from 'react';
import type { ShortcutId } from '@/device/system';
import { showRecord } from '@/lib/navigation';
import { useServices } from '@/services/services';
import { useWording } from '../useWording';
import { useCapture } from './useCapture';

/** Offers the home-screen quick actions in the app's language, and carries them out. */
export function useShortcuts(): void {
  const { shortcuts } = useServices();
  const { t } = useWording();
  const { start, logHeard } = useCapture();
  const onShortcut = useEffectEvent((id: ShortcutId) => {
    if (id === 'measure') start();
    else logHeard();
    showRecord();
  });

  useEffect(() => {
    shortcuts.offer({ measure: t('record.start'), heard: t('record.heard') });
  }, [shortcuts, t]);
  useEffect(() => shortcuts.listen((id) => onShortcut(id)), [shortcuts]);
}
