// The first step of a store build. CI does not run it, because CI has no release settings.
import type { ExpoConfig } from 'expo/config';
import cloudStoragePackage from 'react-native-cloud-storage/package.json';

import { listReleaseBlockers } from './listReleaseBlockers';
import { runExpoCommand } from './runExpoCommand';

const config: ExpoConfig = JSON.parse(runExpoCommand(['config', '--json'], process.cwd()));
const blockers = listReleaseBlockers(config, cloudStoragePackage.version);

if (blockers.length === 0) {
  console.log('No setting blocks a store submission.');
} else {
  console.error('These settings block a store submission (see docs/release.md):');
  for (const blocker of blockers) console.error(`- ${blocker}`);
  process.exitCode = 1;
}
