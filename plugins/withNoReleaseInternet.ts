import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './androidFile';

/** The release manifest outranks the main one and every library's. Debug builds keep Metro. */
export const withNoReleaseInternet: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    path: 'release/AndroidManifest.xml',
    text: `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`,
  });
