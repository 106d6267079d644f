import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig, type PlaywrightTestOptions } from '@playwright/test';
import type { DeviceOptions } from './test/support/e2e/fixtures';

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

function createScreenshotProject(
  name: string,
  use: Partial<PlaywrightTestOptions & DeviceOptions>,
  grep?: RegExp,
) {
  return { name: `screenshots-${name}`, testDir: 'test/screenshots', use, grep };
}

// Workers inherit the identifier, so concurrent runs never empty each other's output directory.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig<DeviceOptions>({
  globalSetup: './test/support/e2e/servePreview.ts',
  outputDir: `test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    createScreenshotProject('phone', { deviceScaleFactor: 2 }),
    createScreenshotProject(
      'small-phone',
      { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
      /@main/,
    ),
    createScreenshotProject('large-text', { fontScale: 1.5 }, /@main/),
    createScreenshotProject(
      'tablet',
      { viewport: { width: 1180, height: 820 }, safeAreaInsets: { top: 24, bottom: 20 } },
      /@main/,
    ),
  ],
});
