import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** Adds a file under `android/app/src`, for what Expo has no mod for. */
export const withAndroidFile: ConfigPlugin<{ path: string; text: string }> = (config, file) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const target = join(mod.modRequest.platformProjectRoot, 'app/src', file.path);
      await mkdir(dirname(target), { recursive: true });
      await writeFile(target, file.text);
      return mod;
    },
  ]);
