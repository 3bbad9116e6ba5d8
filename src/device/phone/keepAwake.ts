import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { bestEffort } from '@/lib/bestEffort';
import type { KeepAwake } from '../system';

const TAG = 'measuring';

export const keepAwake: KeepAwake = {
  hold: () => bestEffort(activateKeepAwakeAsync(TAG), 'Keeping the screen on'),
  release: () => bestEffort(deactivateKeepAwake(TAG), 'Letting the screen sleep'),
};
