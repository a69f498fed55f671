import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import * as fc from 'fast-check';
import { computeSha256 } from '../../../src/features/dataset/computeSha256.js';
import {
  selectDatasetMeta,
  selectIsUpdateCheckDue,
} from '../../../src/features/dataset/datasetSlice.js';
import { updateDataset } from '../../../src/features/dataset/datasetThunks.js';
import { STALL_TIMEOUT_MS } from '../../../src/features/dataset/downloadDataset.js';
import { selectStatusCounts } from '../../../src/features/directory/directorySelectors.js';
import { assertProperty } from '../../support/assertProperty.js';
import { createDatasetFile, generateRows } from '../../support/fictionalData.js';
import { runToCompletion } from '../../support/runToCompletion.js';
import { createMemoryStorage, launchStore } from '../../support/testStore.js';

/** Version `n` has `n` locations, so a count identifies the dataset in use. */
const createVersion = (version) => createDatasetFile({ ...generateRows(version, 1), version });
const getActiveVersions = ({ select }) => [
  select(selectDatasetMeta).version,
  select(selectStatusCounts).all,
];

/** A phone whose storage and files outlive each `launch`. The server offers `phone.latestFile`. */
function createPhone() {
  const files = new Map();
  const phone = { files, storage: createMemoryStorage(), latestFile: createVersion(2) };
  phone.datasetFiles = {
    downloadFile: async (url, name) =>
      files.set(name, new TextEncoder().encode(phone.latestFile.text)),
    readFile: async (name) => files.get(name) ?? Promise.reject(new Error('ENOENT')),
    async deleteFilesExcept(retainedName) {
      for (const name of files.keys()) if (name !== retainedName) files.delete(name);
    },
  };
  const api = {
    fetchLatestDataset: async () => ({ ...phone.latestFile.meta, url: '/file' }),
    resolveUrl: (url) => url,
  };
  phone.launch = (bundledVersion = 1) =>
    launchStore({
      api,
      storage: phone.storage,
      datasetFiles: phone.datasetFiles,
      datasetFile: createVersion(bundledVersion),
    });
  return phone;
}

/** Returns a phone that has installed version 2 and is offered version 3. */
async function createUpdatedPhone() {
  const phone = createPhone();
  const app = await phone.launch();
  await app.dispatch(updateDataset()).unwrap();
  phone.latestFile = createVersion(3);
  return { phone, app };
}

function setLatestDatasetText(phone, text) {
  phone.latestFile = { text, meta: { ...phone.latestFile.meta, sha256: hash('sha256', text) } };
}

test('the sliced hash equals Node’s', () => {
  assertProperty(
    fc.property(fc.uint8Array({ maxLength: 13_000, size: 'max' }), (bytes) => {
      assert.equal(runToCompletion(computeSha256(bytes)), hash('sha256', bytes));
    }),
    25,
  );
});

test('an update takes effect without a restart', async () => {
  assert.deepEqual(getActiveVersions((await createUpdatedPhone()).app), [2, 2]);
});

test('an update deletes the previous file', async () => {
  const { phone, app } = await createUpdatedPhone();
  await app.dispatch(updateDataset()).unwrap();
  assert.deepEqual([...phone.files.keys()], [`${phone.latestFile.meta.sha256}.json`]);
});

test('an older offered version is not installed', async () => {
  const app = await createPhone().launch(5);
  assert.equal(await app.dispatch(updateDataset()).unwrap(), false);
});

test('a newer bundled dataset replaces a downloaded one', async () => {
  const { phone } = await createUpdatedPhone();
  assert.deepEqual(getActiveVersions(await phone.launch(4)), [4, 4]);
});

test('an unreadable downloaded dataset falls back to the bundled one', async () => {
  const { phone } = await createUpdatedPhone();
  for (const [name, bytes] of phone.files) phone.files.set(name, bytes.subarray(0, 50));
  assert.deepEqual(getActiveVersions(await phone.launch()), [1, 1]);
});

const FAULTS = [
  ['a wrong hash', 'hash_mismatch', (phone) => (phone.latestFile.meta.sha256 = '0'.repeat(64))],
  [
    'a cut download',
    'hash_mismatch',
    (phone) => (phone.latestFile.text = phone.latestFile.text.slice(0, 99)),
  ],
  [
    'a full disk',
    'download_failed',
    (phone) => (phone.datasetFiles.downloadFile = () => Promise.reject(new Error('ENOSPC'))),
  ],
  ['an unknown format', 'unknown_format', (phone) => setLatestDatasetText(phone, '{"format":2}')],
  [
    'a file that differs from its meta',
    'invalid_dataset',
    (phone) => setLatestDatasetText(phone, createVersion(4).text),
  ],
];
for (const [description, code, injectFault] of FAULTS) {
  test(`${description} keeps the old dataset, now and after a restart`, async () => {
    const { phone, app } = await createUpdatedPhone();
    injectFault(phone);
    await assert.rejects(app.dispatch(updateDataset()).unwrap(), { code });
    assert.deepEqual(getActiveVersions(app), [2, 2]);
    assert.deepEqual(getActiveVersions(await phone.launch()), [2, 2]);
  });
}

test('a stalled download is aborted', async (context) => {
  const { phone, app } = await createUpdatedPhone();
  phone.datasetFiles.downloadFile = (url, name, { signal }) =>
    once(signal, 'abort').then(() => signal.throwIfAborted());
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const update = app.dispatch(updateDataset()).unwrap();
  await flushPromises();
  context.mock.timers.tick(STALL_TIMEOUT_MS);
  await assert.rejects(update, { code: 'download_failed' });
});

for (const [method, expectedVersion] of [
  ['downloadFile', 2],
  ['readFile', 2],
  ['deleteFilesExcept', 3],
]) {
  test(`a kill at ${method} leaves version ${expectedVersion} whole`, async (context) => {
    const { phone, app } = await createUpdatedPhone();
    await new Promise((resolve) => {
      const hangForever = () => new Promise(() => resolve());
      context.mock.method(phone.datasetFiles, method, hangForever, { times: 1 });
      if (method === 'downloadFile') context.mock.timers.enable({ apis: ['setTimeout'] });
      app.dispatch(updateDataset());
    });
    assert.deepEqual(getActiveVersions(await phone.launch()), [expectedVersion, expectedVersion]);
  });
}

test('the next check is due a day after the last, across a restart', async () => {
  const { select } = await (await createUpdatedPhone()).phone.launch();
  const isDueAfterHours = (hours) =>
    select((state) => selectIsUpdateCheckDue(state, Date.now() + hours * 3_600_000));
  assert.deepEqual([isDueAfterHours(23), isDueAfterHours(24)], [false, true]);
});
