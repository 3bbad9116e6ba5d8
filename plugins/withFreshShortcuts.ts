import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const FORGET_OLD_SHORTCUT = `    val fromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if ((fromHistory || savedInstanceState != null) && intent.action == "expo.modules.quickactions.SHORTCUT") {
      intent.action = android.content.Intent.ACTION_MAIN
    }`;

/**
 * Android hands an activity its first intent again when it returns from Recents, and
 * expo-quick-actions would take that for a new tap: a noise logged that nobody heard.
 */
export const withFreshShortcuts: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_SHORTCUT,
      tag: 'fresh-shortcuts',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
