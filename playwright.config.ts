import { execSync } from 'node:child_process';

import { defineConfig, type Project } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';

const PHONE = { width: 390, height: 844 };

/** Sizes with a `tag` capture only the tests that carry it. */
const SCREENSHOT_SIZES = [
  { name: 'phone', viewport: PHONE },
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'large-text', viewport: PHONE, fontScale: 2 },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, tag: /@tablet/ },
  { name: 'landscape', viewport: { width: 844, height: 390 }, tag: /@landscape/ },
];

const screenshotProjects: Project[] = SCREENSHOT_SIZES.flatMap(
  ({ name, viewport, tag, fontScale = 1 }) =>
    (['dark', 'light'] as const).map((colorScheme) => ({
      name: `${name}-${colorScheme}`,
      testDir: 'test/screenshots',
      grep: tag,
      use: {
        viewport,
        colorScheme,
        fontScale,
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
      },
    })),
);

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  // Software WebGL already uses every core.
  workers: 1,
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: [
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--disable-background-networking',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: PHONE, colorScheme: 'dark' } },
    { name: 'assets', testDir: 'scripts' },
    ...screenshotProjects,
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
