import assert from 'node:assert/strict';
import { test } from 'node:test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { resolveBundledDataset } from '@nightlot/data/resolveBundledDataset.js';
import { readAllRows } from '@nightlot/domain/datasetRows.js';
import { removeFromDirectory } from '../../server/admin/editDirectory.js';
import { importDirectory } from '../../server/admin/importDirectory.js';
import { publishDataset } from '../../server/admin/publishDataset.js';
import { approveSubmission } from '../../server/admin/reviewSubmission.js';
import {
  createComment,
  createDatasetFile,
  createLocation,
  createSubmission,
} from '../support/fictionalData.js';
import { ADMIN_ENTRY_PATH } from '../support/serverProcess.js';
import { createTemporaryFile } from '../support/temporaryFiles.js';
import { startServerForTest } from '../support/testServer.js';

const IMPORTED_FILE = createDatasetFile({
  locations: [createLocation(), createLocation({ id: 'example-us-2' })],
  comments: [createComment({ id: 'report-1', status: 'not_allowed', month: '2020-01' })],
});

/** Starts a server that holds IMPORTED_FILE and one pending submission. */
async function startWithSubmission(context, overrides) {
  const server = await startServerForTest(context, { datasetFile: IMPORTED_FILE });
  const submission = createSubmission(overrides);
  await server.postSubmission(submission);

  async function runAdmin(...commandArguments) {
    const options = { env: { DATABASE_URL: server.databaseUrl } };
    return (
      await promisify(execFile)(process.execPath, [ADMIN_ENTRY_PATH, ...commandArguments], options)
    ).stdout;
  }
  async function publishAndDownload() {
    await publishDataset(server.database);
    const { url, version } = (await server.inject('/dataset/latest')).json();
    const dataset = (await server.inject(url)).json();
    return { version, refusedIds: dataset.refusedIds, ...readAllRows(dataset) };
  }
  return { database: server.database, id: submission.id, runAdmin, publishAndDownload };
}

const getIds = (rows) => rows.map(({ id }) => id).sort();

test('pending shows a comment on one line, with control characters escaped', async (context) => {
  const { runAdmin } = await startWithSubmission(context, { comment: 'One\nTwo\u202e' });
  assert.ok((await runAdmin('pending')).includes('  "One\\nTwo\\u202e"\n'));
});

test('a pending submission is not published', async (context) => {
  const { runAdmin } = await startWithSubmission(context);
  assert.equal(await runAdmin('publish'), 'Nothing has changed since version 1.\n');
});

test('a submission cannot be approved twice', async (context) => {
  const { id, runAdmin } = await startWithSubmission(context);
  await runAdmin('approve', id);
  await assert.rejects(runAdmin('approve', id), {
    code: 1,
    stderr: `Submission ${id} does not exist or is already approved\n`,
  });
});

test('publish says what changed', async (context) => {
  const { id, runAdmin } = await startWithSubmission(context);
  await runAdmin('approve', id);
  assert.equal(
    await runAdmin('publish'),
    'Published version 2 with 2 locations (comments added: 1).\n',
  );
});

const NEW_LOCATION = {
  kind: 'new',
  locationId: null,
  name: 'Added Mart',
  lat: 38.57,
  lon: -109.55,
};

test('an approved new location gets its town from the gazetteer', async (context) => {
  const { id, runAdmin, publishAndDownload } = await startWithSubmission(context, NEW_LOCATION);
  await runAdmin('approve', id);
  const [{ city, region, postalCode, country }] = (await publishAndDownload()).locations;
  assert.deepEqual([city, region, postalCode, country], ['Moab', 'UT', '84532', 'US']);
});

test('pending shows how near a new location is to a listed one', async (context) => {
  const { runAdmin } = await startWithSubmission(context, { kind: 'new', locationId: null });
  assert.match(await runAdmin('pending'), /nearest listed: 0.00 km, example-us-/);
});

test('the next version lists a rejected correction as refused', async (context) => {
  const { id, runAdmin, publishAndDownload } = await startWithSubmission(context);
  await runAdmin('reject', id);
  await runAdmin('remove', 'example-us-2');
  assert.deepEqual((await publishAndDownload()).refusedIds, [id]);
});

test('--comment replaces the published text', async (context) => {
  const { id, runAdmin, publishAndDownload } = await startWithSubmission(context, {
    comment: 'Quiet. Call me on 555-0100.',
  });
  await runAdmin('approve', id, '--comment', 'Quiet.');
  assert.equal((await publishAndDownload()).comments[0].text, 'Quiet.');
});

test('restore undoes remove', async (context) => {
  const { runAdmin } = await startWithSubmission(context);
  await runAdmin('remove', 'example-us-1');
  await runAdmin('restore', 'example-us-1');
  assert.match(await runAdmin('publish'), /Nothing has changed/);
});

test('options override the gazetteer', async (context) => {
  const { id, runAdmin } = await startWithSubmission(context, NEW_LOCATION);
  const output = await runAdmin(
    'approve',
    id,
    '--city',
    'Testville',
    '--region',
    'ab',
    '--postal-code',
    't0t0t0',
  );
  assert.match(output, /submitted-ca-.*, Testville, AB T0T 0T0/);
});

test('an invalid override leaves the submission pending', async (context) => {
  const { id, runAdmin } = await startWithSubmission(context, NEW_LOCATION);
  await assert.rejects(runAdmin('approve', id, '--phone', '12'), { stderr: /phone "12" must be/ });
  assert.match(await runAdmin('pending'), /1 of 1 pending/);
});

test('a repeated import keeps approved comments', async (context) => {
  const { id, database, publishAndDownload } = await startWithSubmission(context);
  await approveSubmission(database, id);
  await importDirectory(database, IMPORTED_FILE);
  assert.deepEqual(getIds((await publishAndDownload()).comments), [id, 'report-1']);
});

test('a repeated import does not restore what was removed', async (context) => {
  const { database, publishAndDownload } = await startWithSubmission(context);
  await removeFromDirectory(database, 'example-us-2');
  await removeFromDirectory(database, 'report-1');
  await importDirectory(database, IMPORTED_FILE);
  const { locations, comments } = await publishAndDownload();
  assert.deepEqual([getIds(locations), comments], [['example-us-1'], []]);
});

test('a smaller import keeps the other locations and drops deleted reports', async (context) => {
  const { runAdmin, publishAndDownload } = await startWithSubmission(context);
  await runAdmin('import', createTemporaryFile('dataset.json', createDatasetFile().text));
  const { locations, comments } = await publishAndDownload();
  assert.deepEqual([getIds(locations), comments], [['example-us-1', 'example-us-2'], []]);
});

test('show lists the ids that remove takes', async (context) => {
  const { runAdmin } = await startWithSubmission(context);
  assert.match(
    await runAdmin('show', 'testville'),
    /^example-us-1 .*\n {2}report-1 .*\nexample-us-2 /,
  );
});

test('removing an unknown id fails', async (context) => {
  const { runAdmin } = await startWithSubmission(context);
  await assert.rejects(runAdmin('remove', 'none'), { stderr: /No listed location or comment/ });
});

test('two concurrent publications make one version', async (context) => {
  const { id, database, publishAndDownload } = await startWithSubmission(context);
  await approveSubmission(database, id);
  const results = await Promise.all([publishAndDownload(), publishAndDownload()]);
  assert.deepEqual(
    results.map(({ version }) => version),
    [2, 2],
  );
});

test('an exported dataset can be bundled', async (context) => {
  const { id, database, runAdmin } = await startWithSubmission(context);
  await approveSubmission(database, id);
  await publishDataset(database);
  const filePath = createTemporaryFile('export.json', '');
  await runAdmin('export', filePath);
  assert.equal(resolveBundledDataset({ DATASET_FILE: filePath }).meta.version, 2);
});
