import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, with the .env files of a release build, and returns its standard output. */
export function runExpoCommand(commandArguments: string[], projectDirectory: string): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
}
