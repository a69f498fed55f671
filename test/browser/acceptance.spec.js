import { expect } from '@playwright/test';
import { readDatasetFile } from '@nightlot/data/datasetFile.js';
import { BUILT_DATASET_PATH } from '@nightlot/data/paths.js';
import { createDatasetFile, createGpxText } from '../support/fictionalData.js';
import { test } from './support/fixtures.js';

test('1. a fresh install lists and searches the bundled locations offline', async ({
  driver,
  standInServer,
}) => {
  const { meta, dataset } = readDatasetFile(BUILT_DATASET_PATH);
  await driver.launch({ serverUrl: standInServer.url });
  await driver.setOffline(true);
  await driver.tapButtons('List');
  await expect(
    driver.getText(`${meta.locationCount.toLocaleString('en-US')} locations`),
  ).toBeVisible();
  const lastCity = dataset.locations.city.at(-1);
  await driver.searchList(lastCity);
  await expect(driver.getRows().first()).toContainText(lastCity);
});

test.describe(() => {
  test.use({ permissions: [] });

  test('2. each chip shows only its locations on the Map and in the List', async ({
    offlineApp: app,
  }) => {
    const cases = [
      { chip: 'Allowed', count: 3, statusPattern: /Reported allowed/ },
      { chip: 'Not allowed', count: 1, statusPattern: /Reported not allowed/ },
      { chip: 'All', count: 7, statusPattern: /Reported|No reports yet/ },
    ];
    for (const { chip, count, statusPattern } of cases) {
      await app.getChip(chip).click();
      await expect(app.getChip(chip)).toHaveText(`${chip}${count}`);
      await expect.poll(() => app.countMappedLocations()).toBe(count);
      for (const pin of await app.getByTestId('pin').all())
        await expect(pin).toHaveAccessibleName(statusPattern);
      await app.tapButtons('List');
      await expect(app.getRows()).toHaveText(Array(count).fill(statusPattern));
      await app.tapButtons('Back');
    }
  });
});

test('3. searching a city keeps only the rows that contain it', async ({ offlineApp: app }) => {
  await app.tapButtons('List');
  await app.page.getByRole('searchbox').pressSequentially('pairtown');
  await expect(app.getRows()).toHaveText([/Twin Club/, /Twin Mart/, /Pairtown Outfitters/]);
});

test('4. Route draws a line with its distance and duration', async ({ connectedApp: app }) => {
  await app.openLocation('Welcome Mart');
  await app.tapButtons('Route');
  await expect(app.getByTestId('active-route-line')).toBeInViewport({ ratio: 1 });
  await expect(app.getByTestId('active-route')).toHaveText(
    /12 mi · 15 min.*not checked for an RV’s height or weight.*OpenStreetMap/,
  );
});

test('5. a favourite survives a restart, and a swipe removes it', async ({ app }) => {
  await app.openLocation('Welcome Mart');
  await app.tapButtons('Add to favourites');
  await expect(app.getButton('Remove from favourites')).toBeVisible();
  await app.restart();
  await app.tapButtons('Favourites');
  await expect(app.getRows()).toHaveText([/Welcome Mart/]);
  await app.dragBy(app.getRows(), -170);
  await expect(app.getText('Tap the star on a location to save it.')).toBeVisible();
});

test('6. a 300-point track lists the stops within 5 miles, in route order', async ({
  offlineApp: app,
}) => {
  const track = Array.from({ length: 300 }, (_, index) => [40, -100.5 + index / 300]);
  await app.tapButtons('Import GPX');
  await app.chooseGpxFile(createGpxText(track));
  await expect(app.getText('300 points')).toBeVisible();
  await expect(app.getChoice('5 mi')).toBeChecked();
  await app.tapButtons('Import');
  await expect(app.page.getByTestId('saved-route-line')).toBeInViewport();
  await app.tapButtons('Stops along route');
  await expect(app.getRows()).toHaveText([
    /Refusal Mart.*24 mi along · 2.1 mi off/,
    /Tester's Club.*26 mi along · 4.8 mi off/,
  ]);
});

test('7. a text file renamed .gpx is refused and nothing is saved', async ({ offlineApp: app }) => {
  await app.tapButtons('Import GPX');
  await app.chooseGpxFile('Shopping: milk, propane');
  await expect(app.getText('No route found in this file.')).toBeVisible();
  await expect(app.getButton('Saved Routes (0)')).toBeVisible();
});

test('8. an offline submission is queued, and is sent on reconnecting', async ({
  offlineApp: app,
  standInServer,
}) => {
  await app.fillNewLocation('Added Casino');
  await app.tapButtons('Send', 'Settings', /^My Submissions/);
  await expect(app.getText('Queued')).toBeVisible();
  await app.setOffline(false);
  await expect(app.getText('Sent')).toBeVisible();
  expect(standInServer.submissions).toMatchObject([
    { kind: 'new', name: 'Added Casino', lat: 40, lon: -100 },
  ]);
});

test.describe(() => {
  test.use({ geolocation: { latitude: 40.08018, longitude: -99.9 } });

  test('9. a new location 20 m from an existing one asks "Did you mean…?"', async ({ app }) => {
    await app.fillNewLocation('Added Casino');
    await app.tapButtons('Send');
    await expect(app.getText('Did you mean…?')).toBeVisible();
    await app.getRows().click();
    await expect(app.page.getByRole('heading', { name: 'Welcome Mart' })).toBeVisible();
  });
});

test('10. an update with a wrong hash keeps the old version and shows an error', async ({
  app,
  standInServer,
}) => {
  await expect.poll(() => standInServer.checkCount).toBe(1);
  standInServer.datasetFile = createDatasetFile({ version: 2 });
  standInServer.datasetFile.meta.sha256 = '0'.repeat(64);
  await app.tapButtons('Settings', 'Check for update');
  await expect(app.page.getByRole('alert')).toContainText('The download was damaged');
  await expect(app.getText('Version 1')).toBeVisible();
});

test('11. Weather offline says that it needs a connection', async ({ connectedApp: app }) => {
  await app.setOffline(true);
  await app.openLocation('Welcome Mart');
  await app.tapButtons('Weather');
  await expect(app.getText('Weather needs a connection.')).toBeVisible();
});

test('12. without the trip planner, Send opens its store page', async ({ app, standInServer }) => {
  await app.openLocation('Welcome Mart');
  await app.tapButtons('Send to trip planner');
  await expect.poll(() => app.getOpenedUrls()).toEqual([`${standInServer.url}/sample/store-page`]);
});
