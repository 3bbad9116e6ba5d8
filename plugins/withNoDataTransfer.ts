import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './androidFile';

const RULES = 'no_data_transfer';
const excludes = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

/** From Android 12, `allowBackup: false` no longer stops a copy to a new device. */
export const withNoDataTransfer: ConfigPlugin = (config) =>
  withAndroidFile(
    withAndroidManifest(config, (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
      return mod;
    }),
    {
      path: `main/res/xml/${RULES}.xml`,
      text: `<data-extraction-rules>
  <cloud-backup>
${excludes}
  </cloud-backup>
  <device-transfer>
${excludes}
  </device-transfer>
</data-extraction-rules>
`,
    },
  );
