import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findReleaseProblems, readAppSettings } from '../../../config/appSettings.js';
import { assertReleasable } from '../../../config/assertReleasable.js';
import { createDatasetFile, generateRows } from '../../support/fictionalData.js';
import { createTemporaryFile } from '../../support/temporaryFiles.js';

const SETTINGS = readAppSettings({
  NIGHTLOT_SERVER_URL: 'https://server.example',
  NIGHTLOT_STREET_VIEW_URL: 'https://imagery.example/{lat}/{lon}',
  NIGHTLOT_WEB_SEARCH_URL: 'https://search.example/?q={query}',
  NIGHTLOT_TRIP_PLANNER_URL: 'planner://add',
  NIGHTLOT_TRIP_PLANNER_APP_STORE_URL: 'https://store.example/ios',
  NIGHTLOT_TRIP_PLANNER_PLAY_STORE_URL: 'https://store.example/android',
  NIGHTLOT_ANDROID_MAPS_KEY: 'example-key',
});

const writeDataset = (count) =>
  createTemporaryFile('dataset.json', createDatasetFile(generateRows(count, 1)).text);

test('a release names every missing setting', () => {
  const problems = findReleaseProblems({
    ...SETTINGS,
    serverUrl: undefined,
    androidMapsKey: undefined,
  });
  assert.deepEqual(problems, [
    'NIGHTLOT_SERVER_URL is not set',
    'NIGHTLOT_ANDROID_MAPS_KEY is not set',
  ]);
});

test('a release refuses a server URL that is not HTTPS', () => {
  assert.deepEqual(findReleaseProblems({ ...SETTINGS, serverUrl: 'http://server.example' }), [
    'NIGHTLOT_SERVER_URL must be an https:// URL',
  ]);
});

test('a release refuses a template without its placeholder', () => {
  assert.deepEqual(findReleaseProblems({ ...SETTINGS, webSearchUrl: 'https://search.example' }), [
    'NIGHTLOT_WEB_SEARCH_URL must contain {query}',
  ]);
});

test('a release refuses a directory no larger than the starter', () => {
  assert.throws(() => assertReleasable(SETTINGS, writeDataset(100)), /the starter alone/);
});

test('complete settings and a full directory are releasable', () => {
  assert.doesNotThrow(() => assertReleasable(SETTINGS, writeDataset(3000)));
});
