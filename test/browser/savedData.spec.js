import { expect } from '@playwright/test';
import { createDatasetFile, createGpxText, generateTrack } from '../support/fictionalData.js';
import { test } from './support/fixtures.js';

const GPX_TEXT = createGpxText([
  [39.9, -100.2],
  [40.1, -99.8],
]);

test('settings survive a restart and apply to the Map', async ({ app }) => {
  await app.tapButtons('Settings');
  await app.getChoice('Kilometres').click();
  await app.getChoice('Allowed').click();
  await expect(app.getChoice('Allowed')).toBeChecked();
  await app.restart();
  await expect(app.getChip('Allowed')).toBeChecked();
  await expect(app.getByTestId('nearest-stop')).toContainText('12 km NE');
});

test('a favourite whose location is gone keeps its note and can be deleted', async ({
  app,
  standInServer,
}) => {
  await app.openLocation('Welcome Mart');
  await app.tapButtons('Add to favourites', 'Back', 'Back', 'Favourites', 'Add note');
  await app.getField('Note').fill('Level by the <b>fence</b>');
  standInServer.datasetFile = createDatasetFile({ version: 2 });
  await app.tapButtons('Save', 'Back', 'Settings', 'Check for update', 'Back', 'Favourites');
  await expect(app.getText('Location no longer listed')).toBeVisible();
  await expect(app.getText('Level by the <b>fence</b>')).toBeVisible();
  await app.tapButtons('Remove favourite', 'Remove');
  await expect(app.getText('Tap the star on a location to save it.')).toBeVisible();
});

test('a renamed route survives a restart', async ({ app }) => {
  await app.importGpx(GPX_TEXT);
  await app.tapButtons('Import GPX', 'Saved Routes (1)', 'Rename Test trip');
  await app.getField('Route name').fill('Summer');
  await app.tapButtons('Save');
  await expect(app.getButton('Rename Summer')).toBeVisible();
  await app.restart();
  await app.tapButtons('Import GPX', 'Saved Routes (1)');
  await expect(app.getText('Summer')).toBeVisible();
});

test('a route can be hidden and shown again', async ({ app, page }) => {
  await app.importGpx(GPX_TEXT);
  await app.tapButtons('Import GPX', 'Saved Routes (1)', 'Hide from map');
  await expect(page.getByTestId('saved-route-line')).toHaveCount(0);
  await app.tapButtons('Show on map');
  await expect(app.getByTestId('saved-route-line')).toBeInViewport({ ratio: 1 });
});

test('a route can be deleted', async ({ app }) => {
  await app.importGpx(GPX_TEXT);
  await app.tapButtons('Import GPX', 'Saved Routes (1)', 'Delete Test trip', 'Delete');
  await expect(app.getText('No saved routes yet.')).toBeVisible();
});

test('an import says when it simplified the route', async ({ app }) => {
  await app.tapButtons('Import GPX');
  await app.chooseGpxFile(createGpxText(generateTrack(30_000, 1)));
  await expect(app.getText(/^Simplified from 30,000 points/)).toBeVisible();
});

test('an import warns when the file has no road shape', async ({ app }) => {
  await app.tapButtons('Import GPX');
  await app.chooseGpxFile(GPX_TEXT);
  await expect(app.getText(/joined by straight lines, not roads/)).toBeVisible();
});

test('a route that cannot be saved says so and keeps the form', async ({ app, page }) => {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function failOnRoutes(key, value) {
      if (key.includes('route:')) throw new Error('QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
  await app.importGpx(GPX_TEXT);
  await expect(app.getText('Route not saved')).toBeVisible();
  await expect(app.getButton('Import')).toBeEnabled();
});

test('an unreadable record is reported at launch', async ({ app, page }) => {
  await page.evaluate(() => localStorage.setItem('nightlot:route:damaged', '{'));
  await app.restart();
  await expect(app.getText('1 saved item could not be read')).toBeVisible();
});
