import { defineConfig } from '@playwright/test';
import { findLightChromium } from './scripts/lib/programs.js';

// The tests live in a zone where it is about noon, so that no run meets a change of day.
// Workers load this file again, and inherit the first answer.
const hoursWest = new Date().getUTCHours() - 12;
process.env.TEST_TIME_ZONE ??= `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  globalSetup: './tests/setup/browser.js',
  outputDir: process.env.TEST_OUTPUT ?? 'test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  // `npm test` asks for more, by the cores that it finds.
  workers: 1,
  reporter: 'list',
  // Generous, because `npm test` keeps every core busy.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TEST_TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findLightChromium(),
      // No page lives long enough to repay the optimising compilers.
      args: ['--js-flags=--no-turbofan --no-maglev --liftoff-only'],
    },
  },
});
