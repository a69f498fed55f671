import { test as baseTest, expect } from '@playwright/test';
import { startPreviewServer } from '../../support/previewServer.js';
import { TEST_DATASET_FILE } from '../../support/testDirectory.js';
import { startTestServer } from '../../support/testServer.js';
import { startEngines } from '../../support/upstreamReplies.js';
import { AppDriver } from './AppDriver.js';
import { startStandInServer } from './standInServer.js';

// Chromium logs each failed request, and react-native-web logs the libraries' native animations.
const THIRD_PARTY_MESSAGE = /^Failed to load resource|^Animated: `useNativeDriver`/;

async function provideAndClose(resourcePromise, provide) {
  const resource = await resourcePromise;
  await provide(resource);
  await resource.close();
}

export const test = baseTest.extend({
  preview: [({}, provide) => provideAndClose(startPreviewServer(), provide), { scope: 'worker' }],
  standInServer: ({}, provide) => provideAndClose(startStandInServer(TEST_DATASET_FILE), provide),
  engines: ({}, provide) => provideAndClose(startEngines(), provide),
  realServer: ({ engines: { upstreams } }, provide) =>
    provideAndClose(startTestServer({ datasetFile: TEST_DATASET_FILE, upstreams }), provide),

  /** The app, not yet launched. The test fails if it logs an error or a warning. */
  async driver({ page, preview }, provide) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !THIRD_PARTY_MESSAGE.test(message.text())) problems.push(message.text());
    });
    await provide(new AppDriver(page, preview.url));
    expect(problems).toEqual([]);
  },

  /** The app on the fictional directory and the stand-in server. */
  async app({ driver, standInServer }, provide) {
    await driver.launch({ serverUrl: standInServer.url, datasetFile: TEST_DATASET_FILE });
    await provide(driver);
  },

  async offlineApp({ app }, provide) {
    await app.setOffline(true);
    await expect(app.getText('Offline – map background unavailable.')).toBeVisible();
    await provide(app);
  },

  /** The app on the real server and database. */
  async connectedApp({ driver, realServer }, provide) {
    await driver.launch({ serverUrl: realServer.url, datasetFile: TEST_DATASET_FILE });
    await provide(driver);
  },
});
