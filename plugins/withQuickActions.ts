import {
  CodeGenerator,
  withAppDelegate,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface Patch {
  tag: string;
  /** The patch goes below the first line that matches. */
  anchor: RegExp;
  newSrc: string;
}

export const APP_DELEGATE_PATCHES: readonly Patch[] = [
  {
    tag: 'quick-actions-import',
    anchor: /^import React$/,
    newSrc: 'internal import ExpoQuickActions',
  },
  // With scenes, the action that starts the app comes here before JavaScript listens, and not in the
  // launch options that the library reads. A restored scene would skip `configurationForConnecting`.
  {
    tag: 'quick-actions-launch',
    anchor: /^class AppDelegate:/,
    newSrc: `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    _ = ExpoQuickActionsAppDelegate().application(application, didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem])
    super.application(application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }`,
  },
];

export const MAIN_ACTIVITY_PATCHES: readonly Patch[] = [
  {
    tag: 'quick-actions-import',
    anchor: /^import android\.os\.Bundle$/,
    newSrc: `import android.content.Intent
import expo.modules.quickactions.ExpoQuickActionsModule
import expo.modules.quickactions.QuickActionsSingleton`,
  },
  // Recents hands an activity its first intent again, which is no new tap. A new tap must also
  // reach JavaScript that has outlived the last activity; with none running, that call does nothing.
  {
    tag: 'quick-actions-create',
    anchor: /override fun onCreate\(/,
    newSrc: `    val fromHistory = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (fromHistory || savedInstanceState != null) intent.action = Intent.ACTION_MAIN
    ExpoQuickActionsModule.handleShortcutIntent(intent)`,
  },
  // After the process was killed, the tap comes here before JavaScript runs, and React Native drops it.
  {
    tag: 'quick-actions-new-intent',
    anchor: /^class MainActivity/,
    newSrc: `  override fun onNewIntent(intent: Intent) {
    ExpoQuickActionsModule.convertShortcutIntent(intent)?.let { QuickActionsSingleton.launchAction = it }
    super.onNewIntent(intent)
  }`,
  },
];

/** Throws, and so stops the prebuild, when a patch finds no anchor. */
export const applyPatches = (source: string, patches: readonly Patch[]): string =>
  patches.reduce(
    (src, patch) =>
      CodeGenerator.mergeContents({ ...patch, src, offset: 1, comment: '//' }).contents,
    source,
  );

/** Makes a quick action reach the app exactly once, however the app was started. */
export const withQuickActions: ConfigPlugin = (config) =>
  withMainActivity(
    withAppDelegate(config, (mod) => {
      mod.modResults.contents = applyPatches(mod.modResults.contents, APP_DELEGATE_PATCHES);
      return mod;
    }),
    (mod) => {
      mod.modResults.contents = applyPatches(mod.modResults.contents, MAIN_ACTIVITY_PATCHES);
      return mod;
    },
  );
