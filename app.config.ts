import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withDialer } from './plugins/withDialer';
import { withLargeStore } from './plugins/withLargeStore';
import { withNoDataTransfer } from './plugins/withNoDataTransfer';
import { withNoReleaseInternet } from './plugins/withNoReleaseInternet';
import { withQuickActions } from './plugins/withQuickActions';
import { withSpareCopyFolder } from './plugins/withSpareCopyFolder';
import { terms as en } from './src/i18n/en/terms';
import { terms as ko } from './src/i18n/ko/terms';
import { lightPalette } from './src/theme/colors';
import { font } from './src/theme/tokens';

const ID = 'app.noiselog';
const backgroundColor = lightPalette.header;

const nativeStrings = ({ appName, microphonePrompt }: typeof ko): Record<string, object> => ({
  ios: { CFBundleDisplayName: appName, NSMicrophoneUsageDescription: microphonePrompt },
  android: { app_name: appName },
});

const config: ExpoConfig = {
  name: en.appName,
  slug: 'noise-log',
  scheme: 'noiselog',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: nativeStrings(en), ko: nativeStrings(ko) },
  ios: {
    bundleIdentifier: ID,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, LSApplicationQueriesSchemes: ['tel'] },
  },
  android: {
    package: ID,
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor,
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'FOREGROUND_SERVICE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // iOS 27 stops an app at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-audio', { microphonePermission: en.microphonePrompt, enableBackgroundPlayback: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor }],
    ['expo-font', { fonts: Object.values(font).map((name) => `./assets/fonts/${name}.otf`) }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    center: {
      phone: '1661-2642',
      url: 'https://floor.noiseinfo.or.kr/floornoise/',
      opens: '09:00',
      closes: '18:00',
      name: {
        en: 'Floor Noise Neighbor Center\n(층간소음 이웃사이센터)',
        ko: '층간소음 이웃사이센터',
      },
      operator: { en: 'Korea Environment Corporation', ko: '한국환경공단' },
    },
  },
};

export default [
  withDialer,
  withQuickActions,
  withLargeStore,
  withNoDataTransfer,
  withNoReleaseInternet,
  withSpareCopyFolder,
].reduce((applied, plugin) => plugin(applied), config);
