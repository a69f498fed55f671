import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hash } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import { createDatasetFile } from '../support/fictionalData.js';
import { startServerForTest } from '../support/testServer.js';

test('the dataset endpoints', async (context) => {
  const datasetFile = createDatasetFile();
  const server = await startServerForTest(context, { datasetFile });
  const { url, byteCount, ...meta } = (await server.inject('/dataset/latest')).json();

  await context.test('the imported directory is offered as the app bundles it', () =>
    assert.deepEqual(meta, datasetFile.meta),
  );

  await context.test('the file has the announced hash and size', async () => {
    const { rawPayload } = await server.inject(url);
    assert.deepEqual([hash('sha256', rawPayload), rawPayload.length], [meta.sha256, byteCount]);
  });

  await context.test('the file is compressed for a client that accepts gzip', async () => {
    const { rawPayload } = await server.inject({ url, headers: { 'accept-encoding': 'br, gzip' } });
    assert.equal(gunzipSync(rawPayload).toString(), datasetFile.text);
  });

  await context.test('the file is cacheable for ever', async () => {
    assert.match((await server.inject(url)).headers['cache-control'], /public.*immutable/);
  });

  await context.test('an unknown file is a 404 that is not cached', async () => {
    const { statusCode, headers } = await server.inject(`/dataset/${'0'.repeat(64)}.json`);
    assert.deepEqual([statusCode, headers['cache-control']], [404, undefined]);
  });
});
