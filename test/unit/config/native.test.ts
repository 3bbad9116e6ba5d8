import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { terms as en } from '@/i18n/en';
import { terms as ko } from '@/i18n/ko';
import {
  APP_DELEGATE_PATCHES,
  applyPatches,
  MAIN_ACTIVITY_PATCHES,
} from '../../../plugins/withQuickActions';

// Prebuild only fills in Expo's text template, so it needs neither platform's SDK.
const project = mkdtempSync(join(tmpdir(), 'noise-log-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const android = (path) => read(`android/app/src/${path}`);

beforeAll(() => {
  for (const path of [
    'package.json',
    'tsconfig.json',
    'app.config.ts',
    'assets',
    'plugins',
    'src',
  ]) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});
afterAll(() => rmSync(project, { recursive: true }));

function permissions(manifest, removed) {
  return [...android(manifest).matchAll(/"android\.permission\.(\w+)"( tools:node="remove")?/g)]
    .filter((match) => Boolean(match[2]) === removed)
    .map((match) => match[1]);
}

test('an Android release has no network, overlay, storage or service permission', () => {
  expect(permissions('main/AndroidManifest.xml', false)).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(permissions('main/AndroidManifest.xml', true)).toEqual([
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(permissions('release/AndroidManifest.xml', true)).toEqual(['INTERNET']);
  expect(permissions('debug/AndroidManifest.xml', true)).toEqual([]);
  expect(android('main/AndroidManifest.xml')).not.toContain('<service');
});

test('Android neither backs the store up nor transfers it', () => {
  const manifest = android('main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  const rules = android(
    `main/res/xml/${manifest.match(/dataExtractionRules="@xml\/(\w+)"/)[1]}.xml`,
  );
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules.split(way)[1]).toContain('<exclude domain="database" path="."/>');
  }
});

test('Android’s database may grow to 256 MB', () => {
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
});

test('Android forgets a quick action from Recents, and passes on a new one in every state', () => {
  const activity = android('main/java/app/noiselog/MainActivity.kt');
  expect(activity).toMatch(
    /LAUNCHED_FROM_HISTORY[^]*ACTION_MAIN[^]*handleShortcutIntent\(intent\)[^]*super\.onCreate/,
  );
  expect(activity).toMatch(
    /fun onNewIntent[^]*QuickActionsSingleton\.launchAction = [^]*super\.onNewIntent/,
  );
});

test('iOS uses scenes, and hands on the quick action that starts one', () => {
  expect(read('ios/NoiseLog/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
  );
  expect(read('ios/NoiseLog/AppDelegate.swift')).toMatch(
    /import ExpoQuickActions[^]*ExpoReactNativeFactoryProvider[^]*performActionFor[^]*\[\.shortcutItem: shortcutItem\][^]*super\.application\(application, performActionFor/,
  );
});

test.each([[APP_DELEGATE_PATCHES], [MAIN_ACTIVITY_PATCHES]])(
  'a native patch with no anchor fails (%#)',
  (patches) => {
    for (const patch of patches)
      expect(() => applyPatches('// changed', [patch])).toThrow('Failed to match');
  },
);

test('both platforms declare tel', () => {
  expect(android('main/AndroidManifest.xml').split('<application')[0]).toContain(
    'android:scheme="tel"',
  );
  expect(read('ios/NoiseLog/Info.plist')).toMatch(
    /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>tel</,
  );
});

test('iOS has no background mode, and asks only for the microphone, in our words', () => {
  const plist = read('ios/NoiseLog/Info.plist');
  expect(plist).not.toContain('UIBackgroundModes');
  expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSMicrophoneUsageDescription']);
  expect(plist).toContain(en.microphonePrompt);
  expect(read('ios/NoiseLog/Supporting/ko.lproj/InfoPlist.strings')).toContain(ko.microphonePrompt);
});

test('the typeface is built into both apps', () => {
  expect(read('ios/NoiseLog/Info.plist')).toMatch(/UIAppFonts[^]*Pretendard-SemiBold\.otf/);
  expect(read('android/app/src/main/assets/fonts/Pretendard-SemiBold.otf')).toMatch(/^OTTO/);
});

test('iOS keeps the spare copy out of iCloud before JavaScript starts', () => {
  expect(read('ios/NoiseLog/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions launchOptions[^]*isExcludedFromBackup = true[^]*ExpoReactNativeFactory\(/,
  );
});
