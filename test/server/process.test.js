import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spawnSync } from 'node:child_process';
import { createScratchDatabase } from '../support/scratchDatabase.js';
import { SERVER_ENTRY_PATH, startServerProcess } from '../support/serverProcess.js';

test('the server names each invalid setting and exits', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY_PATH], {
    env: { PORT: 'eighty', TRUST_PROXY: 'true' },
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  assert.match(stderr, /DATABASE_URL is required; PORT must be .*; TRUST_PROXY must be/);
});

test('the production entry point', async (context) => {
  const scratch = await createScratchDatabase();
  context.after(scratch.drop);
  const { url, stop } = await startServerProcess({ DATABASE_URL: scratch.url });

  await context.test('is healthy', async () =>
    assert.equal((await fetch(`${url}/health`)).status, 200),
  );
  await context.test('has no fallback upstream', async () =>
    assert.equal((await fetch(`${url}/weather?lat=40&lon=-100`)).status, 501),
  );
  await context.test('exits cleanly on SIGTERM', async () => assert.equal(await stop(), 0));
});
