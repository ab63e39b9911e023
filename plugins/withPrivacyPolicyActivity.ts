// Replaces the plugin of react-native-health-connect, which points the policy link at the main activity.
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

import { POLICY_FILE_NAME, renderPrivacyPolicy } from './renderPrivacyPolicy';

const ACTIVITY_NAME = 'keikocho.privacy.PrivacyPolicyActivity';
const ACTIVITY_SOURCE_PATH = `${ACTIVITY_NAME.replaceAll('.', '/')}.kt`;

// Health Connect starts this on Android 13 and older.
const ACTIVITY = {
  $: {
    'android:name': ACTIVITY_NAME,
    'android:exported': 'true' as const,
    'android:theme': '@style/Theme.AppCompat.DayNight.NoActionBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

// Health Connect starts this on Android 14 and newer.
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

type NamedElement = { $?: { 'android:name': string } };

/** A prebuild without `--clean` starts from the previous manifest, which already has `element`. */
function upsertElement<Element extends NamedElement>(
  elements: Element[] | undefined,
  element: Element,
): Element[] {
  const otherElements = elements?.filter(({ $ }) => $?.['android:name'] !== element.$?.['android:name']);
  return [...(otherElements ?? []), element];
}

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return modConfig;
  });

const withSourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main');
      cpSync(
        path.join(__dirname, path.basename(ACTIVITY_SOURCE_PATH)),
        path.join(sourceDirectory, 'java', ACTIVITY_SOURCE_PATH),
      );
      const assetDirectory = path.join(sourceDirectory, 'assets');
      mkdirSync(assetDirectory, { recursive: true });
      writeFileSync(path.join(assetDirectory, POLICY_FILE_NAME), renderPrivacyPolicy());
      return modConfig;
    },
  ]);

export const withPrivacyPolicyActivity: ConfigPlugin = (config) =>
  withSourceFiles(withManifestEntries(config));
