import { expect } from '@playwright/test';
import { publishDataset } from '../../server/admin/publishDataset.js';
import { approveSubmission } from '../../server/admin/reviewSubmission.js';
import { listPendingSubmissions } from '../../server/db/submissions.js';
import { TEST_DATASET_FILE } from '../support/testDirectory.js';
import { AppDriver } from './support/AppDriver.js';
import { test } from './support/fixtures.js';

test('a report goes from one phone, through review, to another', async ({
  connectedApp: firstApp,
  realServer: { database, url },
  browser,
  preview,
}) => {
  const comment = 'The manager said yes.';
  await firstApp.setOffline(true);
  await firstApp.openLocation("Tester's Club");
  await firstApp.reportStatus('Allowed', comment);
  await firstApp.setOffline(false);
  await expect.poll(async () => (await listPendingSubmissions(database, 1)).totalCount).toBe(1);

  const { submissions } = await listPendingSubmissions(database, 1);
  await approveSubmission(database, submissions[0].id);
  await publishDataset(database);

  const secondApp = new AppDriver(await browser.newPage(), preview.url);
  await secondApp.launch({ serverUrl: url, datasetFile: TEST_DATASET_FILE });
  await firstApp.tapButtons('Back', 'Back');
  for (const app of [secondApp, firstApp]) {
    await app.tapButtons('Settings', 'Check for update');
    await expect(app.getText('Version 2')).toBeVisible();
    await app.tapButtons('Back');
    await app.getChip('Allowed').click();
    await app.openLocation("Tester's Club");
    await expect(app.getByTestId('comment')).toHaveText([
      /The manager said yes.Traveller’s report/,
    ]);
  }
  await secondApp.page.close();
});

test('an own report counts at once in the verdict, rows, chips and pins', async ({
  offlineApp: app,
}) => {
  await app.openLocation("Tester's Club");
  await app.reportStatus('Allowed');
  await expect(app.getByTestId('verdict')).toContainText('Your report: allowed');
  await app.tapButtons('Back');
  await expect(app.getRows().nth(1)).toContainText('Your report: allowed');
  await app.tapButtons('Back');
  await expect(app.getChip('Allowed')).toHaveText('Allowed4');
  await expect(app.getButton(/^Tester's Club,.*Your report: allowed/)).toBeVisible();
});

test('a comment alone does not renew an old status', async ({ offlineApp: app }) => {
  await app.openLocation('Pairtown Outfitters');
  await app.tapButtons('Location Comment');
  await app.getField('Comment').fill('The entrance has moved.');
  await app.tapButtons('Send', 'Send only my comment');
  await expect(app.getByTestId('verdict')).toHaveText(/Jun 2019old report/);
});

test('a refused submission shows the server’s reason and can be deleted', async ({
  app,
  standInServer,
}) => {
  standInServer.submissionStatus = 422;
  await app.fillNewLocation('Added Casino');
  await app.tapButtons('Send', 'Settings', /^My Submissions/);
  await expect(app.getByTestId('submission-card')).toHaveText(/Failed.*This name is not accepted/);
  await app.tapButtons('Delete report on Added Casino', 'Delete');
  await expect(app.getText('No submissions yet.')).toBeVisible();
});

test('a 503 fails after three retries, and Retry sends it again', async ({
  app,
  standInServer,
}) => {
  standInServer.submissionStatus = 503;
  await app.fillNewLocation('Added Casino');
  await app.tapButtons('Send', 'Settings', /^My Submissions/);
  await expect(app.getText('Failed')).toBeVisible();
  expect(standInServer.submissions).toHaveLength(4);
  standInServer.submissionStatus = 201;
  await app.tapButtons('Retry');
  await expect(app.getText('Sent')).toBeVisible();
});

test('an empty form shows an error beside each required field', async ({ app, page }) => {
  await app.tapButtons('Add a location', 'Send');
  await expect(page.getByRole('alert')).toHaveText([
    'The name needs 2 to 80 characters.',
    'Choose a category.',
  ]);
});

test('dragging the pin moves the new location', async ({ app, page, standInServer }) => {
  await app.fillNewLocation('Added Casino');
  await app.dragBy(page.getByRole('img', { name: 'New location pin' }), 60);
  await app.tapButtons('Send');
  await expect.poll(() => standInServer.submissions[0]?.lon).toBeGreaterThan(-99.995);
});

test('leaving the form asks before it discards typed text', async ({ app }) => {
  await app.fillNewLocation('Added Casino');
  await app.tapButtons('Back', 'Keep editing');
  await expect(app.getField('Name')).toHaveValue('Added Casino');
  await app.tapButtons('Back', 'Discard');
  await expect(app.getButton('List')).toBeVisible();
});

test.describe('next to an existing location', () => {
  test.use({ geolocation: { latitude: 40.08018, longitude: -99.9 } });

  test('the typed report can go to the existing location', async ({ app, standInServer }) => {
    await app.fillNewLocation('Added Casino');
    await app.getChoice('Not allowed').click();
    await app.tapButtons('Send', 'Add my report to this stop');
    await expect
      .poll(() => standInServer.submissions)
      .toMatchObject([{ kind: 'correction', locationId: 'allowed', status: 'not_allowed' }]);
  });

  test('Send anyway sends the new location', async ({ app, standInServer }) => {
    await app.fillNewLocation('Added Casino');
    await app.tapButtons('Send', 'Send anyway');
    await expect.poll(() => standInServer.submissions.length).toBe(1);
  });
});
