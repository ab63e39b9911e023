import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const PLACEHOLDER_APPLICATION_ID = 'com.keikocho.app';
const MIN_CLOUD_STORAGE_VERSION = '3.1.1';
const CLIENT_ID_SUFFIX = '.apps.googleusercontent.com';

const policyUrlSchema = z.url({ protocol: /^https$/ });
const clientIdSchema = z.string().endsWith(CLIENT_ID_SUFFIX);

const formatValue = (value: unknown) => (value ? JSON.stringify(value) : 'not set');

/** Returns one message for each setting that blocks a store submission. */
export function listReleaseBlockers(
  { ios, android, extra }: ExpoConfig,
  cloudStorageVersion: string,
): string[] {
  const blockers: string[] = [];
  if ([ios?.bundleIdentifier, android?.package].includes(PLACEHOLDER_APPLICATION_ID)) {
    blockers.push(`APPLICATION_ID in app.config.ts is the placeholder ${PLACEHOLDER_APPLICATION_ID}`);
  }
  if (!policyUrlSchema.safeParse(extra?.privacyPolicyUrl).success) {
    blockers.push(`PRIVACY_POLICY_URL is ${formatValue(extra?.privacyPolicyUrl)}; expected an https URL`);
  }
  if (!clientIdSchema.safeParse(extra?.googleWebClientId).success) {
    blockers.push(
      `GOOGLE_WEB_CLIENT_ID is ${formatValue(extra?.googleWebClientId)}; expected *${CLIENT_ID_SUFFIX}`,
    );
  }
  if (cloudStorageVersion.localeCompare(MIN_CLOUD_STORAGE_VERSION, 'en', { numeric: true }) < 0) {
    blockers.push(
      `react-native-cloud-storage is ${cloudStorageVersion}; expected at least ${MIN_CLOUD_STORAGE_VERSION}`,
    );
  }
  return blockers;
}
