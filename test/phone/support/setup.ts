import { expoModules, installReactNativeModules, phone, resetPhone } from './natives';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Nothing is laid out under Jest, and FlashList draws no row until it has sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(700),
    measureFirstChildLayout: box(0),
    measureItemLayout: box(70),
  };
});

// Each library's own JavaScript runs; only the native module beneath it is fake.
const core = jest.requireMock('expo-modules-core');
for (const lookup of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const preset = core[lookup];
  core[lookup] = (name) => expoModules[name] ?? preset(name);
}
globalThis.expo.modules.ExpoQuickActions = expoModules.ExpoQuickActions;
installReactNativeModules();

const { error } = console;
console.error = (...parts) =>
  String(parts[0]).startsWith('Noise Log:') ? phone.log.push(parts[0]) : error(...parts);

beforeEach(resetPhone);
