import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';
import { SPARE_FOLDER } from '../src/device/spareFolder';

const EXCLUDE_FOLDER = `    do {
      var spareCopy = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("${SPARE_FOLDER}", isDirectory: true)
      try FileManager.default.createDirectory(at: spareCopy, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try spareCopy.setResourceValues(values)
    } catch {
      NSLog("Noise Log: excluding the spare copy from backup failed. %@", error.localizedDescription)
    }`;

/**
 * iOS may empty the cache folder and backs up the documents folder, and expo-file-system can't
 * exclude a file. So the app makes and excludes the spare copy's folder before JavaScript starts.
 */
export const withSpareCopyFolder: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDER,
      tag: 'spare-copy-folder',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
