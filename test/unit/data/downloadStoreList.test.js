import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { downloadStoreList } from '@nightlot/data/storeLists/downloadStoreList.js';
import { startLoopbackServer } from '../../support/loopbackServer.js';
import { createTemporaryDirectory } from '../../support/temporaryFiles.js';

const CONTENTS = 'id\n1\n';

async function prepareDownload(context, reply, existingFiles) {
  const server = await startLoopbackServer(() => reply);
  context.after(server.close);
  const directory = createTemporaryDirectory(existingFiles);
  const storeList = { fileName: 'list.csv', baseUrl: server.url, sha256: hash('sha256', CONTENTS) };
  return { server, directory, runDownload: () => downloadStoreList(storeList, directory) };
}

test('a download with the pinned hash replaces a damaged copy', async (context) => {
  const { directory, runDownload } = await prepareDownload(
    context,
    { body: CONTENTS },
    { 'list.csv': 'id' },
  );
  await runDownload();
  assert.equal(readFileSync(path.join(directory, 'list.csv'), 'utf8'), CONTENTS);
});

test('a download with another hash is not kept', async (context) => {
  const { directory, runDownload } = await prepareDownload(context, { body: 'changed' });
  await assert.rejects(runDownload, /list.csv: sha256 is \w+, expected/);
  assert.deepEqual(readdirSync(directory), []);
});

test('an HTTP error names the URL and the status', async (context) => {
  const { runDownload } = await prepareDownload(context, { status: 404, body: '' });
  await assert.rejects(runDownload, /list.csv failed: HTTP 404/);
});

test('a matching copy is not downloaded again', async (context) => {
  const { server, runDownload } = await prepareDownload(
    context,
    { body: CONTENTS },
    { 'list.csv': CONTENTS },
  );
  await runDownload();
  assert.equal(server.requests.length, 0);
});
