import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig, type Project } from '@playwright/test';

const SERVER_ADDRESS = `127.0.0.1:${process.env.PREVIEW_PORT ?? 4173}`;
const CHROMIUM_FILE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const NARROW_VIEWPORT = { width: 320, height: 640 };

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => CHROMIUM_FILE_NAMES.map((fileName) => path.join(directory, fileName)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

function createScreenshotProject(variantName: string, use: Project['use']): Project {
  return {
    name: `screenshots-${variantName}`,
    testDir: 'e2e/screenshots',
    use: { deviceScaleFactor: 1.5, ...use },
  };
}

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://${SERVER_ADDRESS}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'timing', testDir: 'e2e/timing', workers: 1, timeout: 600_000 },
    createScreenshotProject('en-light', {}),
    createScreenshotProject('en-dark', { colorScheme: 'dark' }),
    createScreenshotProject('ja-light', { locale: 'ja-JP' }),
    createScreenshotProject('ja-dark', { locale: 'ja-JP', colorScheme: 'dark' }),
    createScreenshotProject('en-320', { locale: 'en-US', viewport: NARROW_VIEWPORT }),
    createScreenshotProject('ja-320', { locale: 'ja-JP', viewport: NARROW_VIEWPORT }),
  ],
  webServer: {
    command: `serve dev/dist --no-clipboard --no-request-logging --listen tcp://${SERVER_ADDRESS}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://${SERVER_ADDRESS}`,
  },
});
