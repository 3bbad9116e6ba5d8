import { createPcmMeter } from '../pcm/pcmMeter';
import { microphone } from './microphone';
import { createShortcuts } from './shortcuts';

export { clipboard } from './clipboard';
export { files } from './files';
export { haptics } from './haptics';
export { keepAwake } from './keepAwake';
export { links } from './links';
export { network } from './network';
export { printer } from './printer';
export { sharing } from './sharing';
export { SystemDateInput as DateInput } from './SystemDateInput';
export { systemTheme } from './systemTheme';
export { WebPageView as PageView } from './WebPageView';
export const meter = createPcmMeter(microphone);
export const shortcuts = createShortcuts();
