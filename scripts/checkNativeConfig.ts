// Generates both native projects in a temporary directory and checks what the stores will see.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { version } from '@/package.json';

import { runExpoCommand } from './runExpoCommand';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'locales'];
const IOS_DIRECTORY = 'ios/Keikocho';
const INFO_PLIST_PATH = `${IOS_DIRECTORY}/Info.plist`;
const ANDROID_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keikocho-prebuild-'));

function runPrebuild(): void {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(outputDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runExpoCommand(['prebuild', '--no-install'], outputDirectory);
}

/** Removes the whitespace between XML tags, so that a fragment can span several lines of the file. */
function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function assertFileContains(relativePath: string, expectedFragments: string[]): void {
  const content = readGeneratedFile(relativePath);
  for (const fragment of expectedFragments) {
    assert(content.includes(fragment), `${relativePath} does not contain ${fragment}`);
  }
}

function assertFileExists(relativePath: string): void {
  assert(existsSync(path.join(outputDirectory, relativePath)), `${relativePath} does not exist`);
}

function checkAppSettings(): void {
  assertFileContains(INFO_PLIST_PATH, [
    `<key>CFBundleShortVersionString</key><string>${version}</string>`,
    '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    '<key>RCTAsyncStorageExcludeFromBackup</key><false/>',
  ]);
  assertFileContains('android/app/build.gradle', [`versionName "${version}"`]);
  assertFileContains('android/gradle.properties', ['android.minSdkVersion=26']);
  assertFileContains(MANIFEST_PATH, ['android:screenOrientation="portrait"']);
}

function checkSceneLifecycle(): void {
  assertFileContains(INFO_PLIST_PATH, [
    '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
  ]);
  assertFileContains(`${IOS_DIRECTORY}/AppDelegate.swift`, ['ExpoReactNativeFactoryProvider']);
}

function checkNames(): void {
  assertFileContains(INFO_PLIST_PATH, ['<key>CFBundleDisplayName</key><string>Keikocho</string>']);
  assertFileContains(`${IOS_DIRECTORY}/Supporting/ja.lproj/InfoPlist.strings`, [
    'CFBundleDisplayName = "稽古帳"',
  ]);
  assertFileContains(`${RESOURCE_DIRECTORY}/values/strings.xml`, ['name="app_name">Keikocho<']);
  assertFileContains(`${RESOURCE_DIRECTORY}/values-b+ja/strings.xml`, ['name="app_name">"稽古帳"<']);
}

function checkLocales(): void {
  assertFileContains(INFO_PLIST_PATH, [
    '<key>CFBundleLocalizations</key><array><string>en</string><string>ja</string></array>',
  ]);
  assertFileContains(`${RESOURCE_DIRECTORY}/xml/locales_config.xml`, [
    '<locale android:name="en"/><locale android:name="ja"/>',
  ]);
}

function checkIcons(): void {
  assertFileExists(`${IOS_DIRECTORY}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);
  assertFileExists(`${IOS_DIRECTORY}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`);
  assertFileExists(`${RESOURCE_DIRECTORY}/mipmap-xxxhdpi/ic_launcher_foreground.webp`);
  assertFileExists(`${RESOURCE_DIRECTORY}/mipmap-xxxhdpi/ic_launcher_monochrome.webp`);
  assertFileContains(`${RESOURCE_DIRECTORY}/values/colors.xml`, [
    'name="iconBackground">#0B3B2E<',
    'name="splashscreen_background">#0B3B2E<',
  ]);
}

function checkFonts(): void {
  assertFileContains(INFO_PLIST_PATH, [
    'PlusJakartaSans_500Medium.ttf',
    'PlusJakartaSans_700Bold.ttf',
    'PlusJakartaSans_800ExtraBold.ttf',
  ]);
  assertFileContains(`${RESOURCE_DIRECTORY}/font/xml_plus_jakarta_sans.xml`, [
    'app:fontWeight="500"',
    'app:fontWeight="700"',
    'app:fontWeight="800"',
  ]);
}

function checkHealthUsageDescriptions(): void {
  assertFileContains(INFO_PLIST_PATH, [
    '<key>NSHealthShareUsageDescription</key><string>Keikocho reads',
    '<key>NSHealthUpdateUsageDescription</key><string>Keikocho only reads',
  ]);
  assertFileContains(`${IOS_DIRECTORY}/Supporting/ja.lproj/InfoPlist.strings`, [
    'NSHealthShareUsageDescription = "稽古',
    'NSHealthUpdateUsageDescription = "稽古',
  ]);
}

function checkEntitlements(): void {
  const entitlementsPath = `${IOS_DIRECTORY}/Keikocho.entitlements`;
  const keys = [...readGeneratedFile(entitlementsPath).matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
  assert.deepEqual(keys.sort(), [
    'com.apple.developer.healthkit',
    'com.apple.developer.icloud-container-environment',
    'com.apple.developer.icloud-container-identifiers',
    'com.apple.developer.icloud-services',
    'com.apple.developer.ubiquity-container-identifiers',
  ]);
  assertFileContains(entitlementsPath, [
    '<key>com.apple.developer.healthkit</key><true/>',
    '<key>com.apple.developer.icloud-services</key><array><string>CloudDocuments</string></array>',
  ]);
}

async function checkAndroidPermissions(): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(outputDirectory, MANIFEST_PATH),
  );
  const requestedPermissions: string[] = [];
  const blockedPermissions: string[] = [];
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    const permissions = attributes['tools:node'] === 'remove' ? blockedPermissions : requestedPermissions;
    permissions.push(attributes['android:name']);
  }

  // The lists are exact, so any added permission fails the check, a health write permission included.
  assert.deepEqual(requestedPermissions.sort(), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
    'android.permission.health.READ_EXERCISE',
    'android.permission.health.READ_HEART_RATE',
    'android.permission.health.READ_TOTAL_CALORIES_BURNED',
  ]);
  assert.deepEqual(blockedPermissions.sort(), [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
}

function checkPrivacyPolicyActivity(): void {
  const activityName = 'keikocho.privacy.PrivacyPolicyActivity';
  const rationaleAction = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
  // One fragment, because Android requires an alias to follow its target.
  const expectedElements = [
    `<activity android:name="${activityName}" android:exported="true"`,
    ' android:theme="@style/Theme.AppCompat.DayNight.NoActionBar">',
    `<intent-filter><action android:name="${rationaleAction}"/></intent-filter></activity>`,
    '<activity-alias android:name="ViewPermissionUsageActivity" android:exported="true"',
    ` android:targetActivity="${activityName}"`,
    ' android:permission="android.permission.START_VIEW_PERMISSION_USAGE">',
    '<intent-filter><action android:name="android.intent.action.VIEW_PERMISSION_USAGE"/>',
    '<category android:name="android.intent.category.HEALTH_PERMISSIONS"/></intent-filter>',
  ];
  assertFileContains(MANIFEST_PATH, [expectedElements.join('')]);
  const handlerCount = readGeneratedFile(MANIFEST_PATH).split(rationaleAction).length - 1;
  assert.equal(handlerCount, 1, `${rationaleAction} has ${handlerCount} handlers; expected 1`);

  assertFileContains(`${ANDROID_DIRECTORY}/java/keikocho/privacy/PrivacyPolicyActivity.kt`, [
    'package keikocho.privacy',
    'android_asset/privacy-policy.html',
  ]);
  assertFileContains(`${ANDROID_DIRECTORY}/assets/privacy-policy.html`, ['Health Connect', 'ヘルスコネクト']);
}

async function checkNativeConfig(): Promise<void> {
  try {
    runPrebuild();
    checkAppSettings();
    checkSceneLifecycle();
    checkNames();
    checkLocales();
    checkIcons();
    checkFonts();
    checkHealthUsageDescriptions();
    checkEntitlements();
    await checkAndroidPermissions();
    checkPrivacyPolicyActivity();
    console.log('The generated iOS and Android projects have the expected configuration.');
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

void checkNativeConfig();
