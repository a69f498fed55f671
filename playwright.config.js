import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    geolocation: { latitude: 40, longitude: -100 },
    permissions: ['geolocation'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
