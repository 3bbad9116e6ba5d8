import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** From Android 11, `canOpenURL('tel:')` is false unless the manifest asks for the dialer. */
export const withDialer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { queries } = mod.modResults.manifest;
    const isDeclared = queries
      .flatMap(({ intent = [] }) => intent)
      .some(({ data }) => data?.[0].$['android:scheme'] === 'tel');
    if (!isDeclared) {
      const action = [{ $: { 'android:name': 'android.intent.action.VIEW' } }];
      queries.push({ intent: [{ action, data: [{ $: { 'android:scheme': 'tel' } }] }] });
    }
    return mod;
  });
