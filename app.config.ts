// Expo compiles only this file. tsx compiles the TypeScript plugin that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import { withPrivacyPolicyActivity } from './plugins/withPrivacyPolicyActivity';

const APPLICATION_ID = 'com.keikocho.app';
const ICON_BACKGROUND_COLOR = '#0B3B2E';

const FONT_PACKAGE_NAME = '@expo-google-fonts/plus-jakarta-sans';
export const EMBEDDED_FONTS = [
  { weight: 500, path: `${FONT_PACKAGE_NAME}/500Medium/PlusJakartaSans_500Medium.ttf` },
  { weight: 700, path: `${FONT_PACKAGE_NAME}/700Bold/PlusJakartaSans_700Bold.ttf` },
  { weight: 800, path: `${FONT_PACKAGE_NAME}/800ExtraBold/PlusJakartaSans_800ExtraBold.ttf` },
];

const DISPLAY_NAMES = { en: 'Keikocho', ja: '稽古帳' };

// App Store validation requires NSHealthUpdateUsageDescription even when the app only reads.
const HEALTH_USAGE_DESCRIPTIONS = {
  en: {
    NSHealthShareUsageDescription:
      'Keikocho reads your workouts, heart rate and calories so that you can add them to your practices.',
    NSHealthUpdateUsageDescription: 'Keikocho only reads from Health. It never adds or changes anything.',
  },
  ja: {
    NSHealthShareUsageDescription:
      '稽古の記録に取り込むため、ワークアウト・心拍数・消費カロリーを読み込みます。',
    NSHealthUpdateUsageDescription: '稽古帳はヘルスケアのデータを読み込むだけで、追加や変更は行いません。',
  },
};

function buildNativeStrings(language: keyof typeof DISPLAY_NAMES) {
  return {
    ios: { CFBundleDisplayName: DISPLAY_NAMES[language], ...HEALTH_USAGE_DESCRIPTIONS[language] },
    android: { app_name: DISPLAY_NAMES[language] },
  };
}

const config: ExpoConfig = {
  name: DISPLAY_NAMES.en,
  slug: 'keikocho',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: buildNativeStrings('en'), ja: buildNativeStrings('ja') },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage holds the user's rank, and iOS backups exclude it by default.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      // The image is one color on a transparent background, so it also serves as the themed icon.
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_TOTAL_CALORIES_BURNED',
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // A build with the iOS 27 SDK crashes at launch without the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { minSdkVersion: 26 } }],
    [
      'expo-font',
      {
        ios: { fonts: EMBEDDED_FONTS.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Plus Jakarta Sans', fontDefinitions: EMBEDDED_FONTS }] },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(DISPLAY_NAMES) }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: ICON_BACKGROUND_COLOR },
    ],
    ['@kingstinct/react-native-healthkit', { ...HEALTH_USAGE_DESCRIPTIONS.en, background: false }],
    'react-native-cloud-storage',
  ],
  extra: {
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
    privacyPolicyUrl: process.env.PRIVACY_POLICY_URL,
  },
};

export default withPrivacyPolicyActivity(config);
