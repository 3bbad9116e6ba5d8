import '@expo/metro-runtime';
import { createPcmMeter } from '@/device/pcm/pcmMeter';
import { Root } from '@/Root';
import type { Services } from '@/services/services';
import { registerRootComponent } from 'expo';
import { redirectSystemPath } from '../app/+native-intent';
import { BrowserDateInput } from './browser/BrowserDateInput';
import { BrowserPageView } from './browser/BrowserPageView';
import { files } from './browser/files';
import { addFonts } from './browser/fonts';
import { microphone } from './browser/microphone';
import { printer, sharing } from './browser/printing';
import * as system from './browser/system';
import { readOptions } from './options';
import { openRepository } from './repository';
import { createScriptedMeter } from './scriptedMeter';
import { setStage } from './stage';

const options = readOptions();
setStage();
addFonts();
// The router asks this of each launch on a phone, but not in a browser.
if (location.pathname === '/') history.replaceState(null, '', redirectSystemPath());

void openRepository(options.sample).then((repository) => {
  const services: Services = {
    ...system,
    repository,
    files,
    printer,
    sharing,
    DateInput: BrowserDateInput,
    PageView: BrowserPageView,
    meter:
      options.meter === 'microphone'
        ? createPcmMeter(microphone)
        : createScriptedMeter(options.meter === 'denied' ? 'denied' : 'granted'),
  };
  registerRootComponent(() => <Root services={services} />);
});
