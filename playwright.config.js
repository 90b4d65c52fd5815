import {defineConfig} from '@playwright/test';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: true,
  // A shared CI machine can stall; a test that needed its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // A device zone far from the deployment's exposes any use of the wrong one.
    timezoneId: 'America/Los_Angeles',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      fullyParallel: true,
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: {isSeeded: true, timezoneId: 'Asia/Kolkata'},
    },
  ],
});
