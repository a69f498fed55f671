import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test.beforeEach(({ connectedApp }) => connectedApp.openLocation('Welcome Mart'));

test('Weather shows the present and three days, with a dash for a missing reading', async ({
  connectedApp: app,
  page,
}) => {
  await app.tapButtons('Weather');
  await expect(page.getByRole('dialog')).toHaveText(
    /68°FPartly cloudyWind 10 mph from the NWFridayClearHigh 77°FLow 50°F.*Sunday–High –Low –Weather data by Open-Meteo/,
  );
});

test('Weather can be retried after a failure', async ({ connectedApp: app, engines }) => {
  engines.replies['/v1/forecast'].status = 500;
  await app.tapButtons('Weather');
  await expect(app.getText('Weather needs a connection.')).toBeVisible();
  engines.replies['/v1/forecast'].status = 200;
  await app.tapButtons('Try again');
  await expect(app.getText('68°F')).toBeVisible();
});

test('a routing engine that hangs gives the server’s error, and Route can be retried', async ({
  connectedApp: app,
  engines,
}) => {
  const workingReply = engines.replies['/route'];
  engines.replies['/route'] = null;
  await app.tapButtons('Route');
  await expect(app.getText('The service did not answer. Try again in a moment.')).toBeVisible();
  engines.replies['/route'] = workingReply;
  await app.tapButtons('Route');
  await expect(app.getByTestId('active-route')).toBeVisible();
});

test('a route can be cleared', async ({ connectedApp: app }) => {
  await app.tapButtons('Route', 'Clear route');
  await expect(app.getByTestId('active-route-line')).toHaveCount(0);
});

test('Street View shows the imagery page for the coordinates', async ({ connectedApp: app }) => {
  await app.tapButtons('Street View');
  await expect(
    app.getByTestId('street-view').contentFrame().getByText('40.08, -99.9'),
  ).toBeVisible();
});

test('Street View without imagery shows a message and Close', async ({
  connectedApp: app,
  page,
}) => {
  await page.route('**/sample/street-view*', (route) => route.fulfill({ status: 404 }));
  await app.tapButtons('Street View');
  await expect(app.getText('There is no street-level imagery here.')).toBeVisible();
  await app.tapButtons('Close');
  await expect(app.getByTestId('verdict')).toBeVisible();
});

test('Web Search opens the name and city as the query', async ({ connectedApp: app }) => {
  await app.tapButtons('Web Search');
  await expect
    .poll(() => app.getOpenedUrls())
    .toEqual(['https://duckduckgo.com/?q=Welcome%20Mart%20Testville%20KS']);
});

test('offline, Web Search gives a hint and opens nothing', async ({ connectedApp: app }) => {
  await app.setOffline(true);
  await expect(app.getText(/^You are offline\./)).toBeVisible();
  await app.tapButtons('Web Search');
  await expect(app.getText('Web Search needs a connection')).toBeVisible();
  expect(await app.getOpenedUrls()).toEqual([]);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('Route starts from a postal code', async ({ connectedApp: app }) => {
    await app.tapButtons('Route');
    await app.getField('Start address or postal code').fill('84532');
    await app.tapButtons('Get route');
    await expect(app.getByTestId('active-route')).toContainText('From Moab, UT to Welcome Mart');
  });

  test('an address that is not found stays in the prompt', async ({
    connectedApp: app,
    engines,
  }) => {
    engines.replies['/search'] = { body: [] };
    await app.tapButtons('Route');
    await app.getField('Start address or postal code').fill('1 Missing Road');
    await app.tapButtons('Get route');
    await expect(app.getText(/^That address was not found/)).toBeVisible();
    await expect(app.getField('Start address or postal code')).toHaveValue('1 Missing Road');
  });
});
