import { expect } from '@playwright/test';
import { createDatasetFile, generateRows } from '../support/fictionalData.js';
import { test } from './support/fixtures.js';

test('a launch shows the nearest allowed stop with no tap', async ({ offlineApp: app }) => {
  await expect(app.getByTestId('nearest-stop')).toHaveText(
    /Welcome Mart7.7 mi NE.*Reported allowed · \w{3} \d{4}/,
  );
  await app.tapButtons('Call +1 555-555-0111');
  await expect.poll(() => app.getOpenedUrls()).toEqual(['tel:+15555550111']);
});

test('the first view includes the nearest stops', async ({ offlineApp: app }) => {
  for (const name of [/^Refusal Mart,/, /^Tester's Club,/, /^Welcome Mart,/]) {
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});

test('a pin opens its callout, and the callout opens Detail', async ({ offlineApp: app }) => {
  await app.tapButtons(/^Refusal Mart,/);
  await expect(app.getByTestId('callout')).toHaveText(
    /Refusal MartReported not allowed · \w{3} \d{4}3.4 mi NW/,
  );
  await app.getByTestId('callout').click();
  await expect(app.getText('Signs are up.')).toBeVisible();
});

test('a refused stop leads to the next one and its number', async ({ offlineApp: app }) => {
  await app.openLocation('Refusal Mart');
  await expect(app.getRows()).toHaveText([/Tester's Club7.4 mi S/, /Welcome Mart/, /Twin/]);
  await app.getRows().nth(1).click();
  await expect(app.getButton('Call +1 555-555-0111')).toBeVisible();
});

test('Detail gives the evidence for an old and mixed verdict', async ({ offlineApp: app }) => {
  await app.openLocation('Riverside Casino');
  await expect(app.getByTestId('verdict')).toHaveText(
    /Reported allowed · Jun 2020old report · mixed reports1 report said yes, 1 said no/,
  );
  await expect(app.getByTestId('comment')).toHaveText([/Security said yes/, /Moved on at night/]);
});

test('Open in maps app works offline', async ({ offlineApp: app }) => {
  await app.openLocation("Tester's Club");
  await app.tapButtons('Open in maps app');
  await expect
    .poll(() => app.getOpenedUrls())
    .toEqual(['https://maps.apple.com/?ll=39.93,-100&q=Tester%27s%20Club']);
});

test('the category sheet narrows the chips and the nearest stop', async ({
  offlineApp: app,
  page,
}) => {
  await app.tapButtons('Categories');
  await page.getByRole('checkbox', { name: 'Discount store' }).click();
  await app.tapButtons('Apply');
  await expect(app.getChip('All')).toHaveText('All4');
  await expect(app.getByTestId('nearest-stop')).toContainText('Pairtown Outfitters');
});

test('a search that matches only under another chip offers All', async ({ offlineApp: app }) => {
  await app.getChip('Allowed').click();
  await app.tapButtons('List');
  await app.searchList('twin');
  await expect(app.getText('No locations match.')).toBeVisible();
  await app.tapButtons('Show 2 matching stops under All');
  await expect(app.getRows()).toHaveCount(2);
});

test('the nearest stop follows the traveller', async ({ offlineApp: app, context }) => {
  await context.setGeolocation({ latitude: 42, longitude: -103.9 });
  await expect(app.getByTestId('nearest-stop')).toContainText('Pairtown Outfitters');
});

test('the locate button returns from a chosen town to the traveller', async ({
  offlineApp: app,
}) => {
  await app.tapButtons('List');
  await app.searchList('moab');
  await app.tapButtons('Stops near Moab, UT', 'Back', 'Show my position');
  await expect(app.getText('Nearest allowed to you')).toBeVisible();
  await expect(app.getButton(/^Welcome Mart,/)).toBeInViewport();
});

test('the List scrolls to its last row', async ({ driver, standInServer }) => {
  const rows = generateRows(300, 1);
  Object.assign(rows.locations[0], { name: 'Farthest Mart', lat: 70, lon: -160 });
  await driver.launch({ serverUrl: standInServer.url, datasetFile: createDatasetFile(rows) });
  await driver.tapButtons('List');
  await expect(async () => {
    await driver
      .getByTestId('directory-list')
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await driver.getText('Farthest Mart').count()).toBe(1);
  }).toPass({ intervals: [50] });
});

test.describe('in an area with no allowed stop', () => {
  test.use({ geolocation: { latitude: 40, longitude: -101.05 } });

  test.beforeEach(async ({ offlineApp: app, page }) => {
    await app.getByTestId('map').hover();
    await page.mouse.wheel(0, -200);
    await app.getChip('Allowed').click();
  });

  test('Allowed leads to a stop in one tap', async ({ offlineApp: app }) => {
    await app.tapButtons('Nearest allowed stop: 61 mi E');
    await expect(app.getByTestId('verdict')).toContainText('Reported allowed');
  });

  test('the count of unreported stops leads to All', async ({ offlineApp: app }) => {
    await app.tapButtons('2 stops with no reports within 25 mi');
    await expect(app.getChip('All')).toBeChecked();
  });

  test('two stores on one lot can both be opened', async ({ offlineApp: app }) => {
    await app.getChip('All').click();
    await app.tapButtons('2 stops, 0 reported allowed');
    await expect(app.getRows()).toHaveText([/Twin Club/, /Twin Mart/]);
  });
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('a town with no store gives its nearest stops, on the Map too', async ({
    offlineApp: app,
    page,
  }) => {
    await app.tapButtons('List');
    await app.searchList('moab utah');
    await app.tapButtons('Stops near Moab, UT');
    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect(app.getRows().first()).toHaveText(/Riverside Casino.*47 mi SW/);
    await app.tapButtons('Back');
    await expect(app.getByTestId('nearest-stop')).toHaveText(/Nearest allowed to Moab.*47 mi SW/);
    await app.tapButtons('Near Moab, UT. Dismiss');
    await expect(app.getText('Nearest allowed to the map centre')).toBeVisible();
  });

  test('a tap on a cluster zooms in', async ({ offlineApp: app }) => {
    await app.tapButtons('6 stops, 2 reported allowed');
    await expect(app.getButton(/^Pairtown Outfitters,/)).toBeInViewport();
  });

  test('the offline map has a grid, borders and towns', async ({ offlineApp: app, page }) => {
    await expect(page.getByTestId('grid-line').first()).toBeAttached();
    await expect(page.getByTestId('border-line').first()).toBeAttached();
    await expect(app.getByTestId('town-label').filter({ hasText: 'New York' })).toBeVisible();
  });

  test('permission granted later is picked up', async ({ offlineApp: app, context }) => {
    await app.tapButtons('Show my position', 'Not now');
    await context.grantPermissions(['geolocation']);
    await expect(app.getText('Nearest allowed to you')).toBeVisible();
  });

  test('a restart opens the last viewed region', async ({ app, page }) => {
    await app.tapButtons('List');
    await app.searchList('84532');
    await app.tapButtons('Stops near Moab, UT', 'Back');
    await page.waitForFunction(
      () => JSON.parse(localStorage['nightlot:mapRegion'] ?? '{}').value?.longitude < -109,
    );
    await app.restart();
    await expect(app.getByTestId('nearest-stop')).toHaveText(/the map centre.*Riverside Casino/);
  });
});
