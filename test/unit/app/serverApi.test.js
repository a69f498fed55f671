import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServerApi } from '../../../src/api/serverApi.js';
import { createSubmission } from '../../support/fictionalData.js';
import { startLoopbackServer } from '../../support/loopbackServer.js';

const FAILURES = [
  [
    'a 422',
    { status: 422, body: { message: 'Too short.' } },
    { code: 'refused', message: 'Too short.' },
  ],
  ['a 429', { status: 429, body: {} }, { code: 'rate_limited' }],
  [
    'a proxy’s 502 page',
    { status: 502, body: '<html>' },
    { code: 'server_error', message: /error 502/ },
  ],
  ['a Wi-Fi sign-in page', { status: 200, body: '<html>Sign in</html>' }, { code: 'unreachable' }],
];
for (const [description, reply, expectedError] of FAILURES) {
  test(`${description} rejects as ${expectedError.code}`, async (context) => {
    const server = await startLoopbackServer(() => reply);
    context.after(server.close);
    await assert.rejects(
      createServerApi(server.url).postSubmission(createSubmission()),
      expectedError,
    );
  });
}

test('a build with no server URL rejects as unreachable', async () => {
  await assert.rejects(createServerApi(undefined).fetchLatestDataset(), { code: 'unreachable' });
});

test('a download path keeps the server’s path prefix', () => {
  assert.equal(
    createServerApi('https://server.example/api/').resolveUrl('/dataset/a.json'),
    'https://server.example/api/dataset/a.json',
  );
});
