import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runMaintenanceStatement } from '../../dev/server/localDatabase.js';
import { createSubmission } from '../support/fictionalData.js';
import { startServerForTest } from '../support/testServer.js';

const JSON_HEADERS = { 'content-type': 'application/json' };

const readRows = async ({ database }) => (await database.query('SELECT * FROM submissions')).rows;

test('a submission is stored with its text unchanged', async (context) => {
  const server = await startServerForTest(context);
  const comment = `'); DROP TABLE submissions; -- <b>🚐</b> $1 \\`;
  assert.equal((await server.postSubmission(createSubmission({ comment }))).statusCode, 201);
  assert.deepEqual(
    (await readRows(server)).map((row) => row.comment),
    [comment],
  );
});

test('concurrent repeats of one id all succeed and store one row', async (context) => {
  const server = await startServerForTest(context);
  const submission = createSubmission();
  const replies = await Promise.all([1, 2, 3].map(() => server.postSubmission(submission)));
  assert.deepEqual(replies.map(({ statusCode }) => statusCode).sort(), [200, 200, 201]);
  assert.equal((await readRows(server)).length, 1);
});

test('a date in the future is replaced by the present', async (context) => {
  const server = await startServerForTest(context);
  await server.postSubmission(createSubmission({ createdAt: '2999-01-01T00:00:00Z' }));
  assert.ok(Date.parse((await readRows(server))[0].created_at) <= Date.now());
});

test('bad input gets a 4xx with a readable reason', async (context) => {
  const server = await startServerForTest(context);
  const cases = [
    ['bad JSON', '{"id":', 400, /could not be read/],
    ['JSON that is no object', 'null', 422, /could not be read/],
    ['a NUL', createSubmission({ comment: 'a\0' }), 422, /character that can’t be saved/],
    ['a short name', createSubmission({ name: 'A' }), 422, /2 to 80 characters/],
    ['an unknown location', createSubmission({ locationId: 'none' }), 422, /not in the directory/],
    ['an oversized body', createSubmission({ comment: 'a'.repeat(20_000) }), 413, /too long/],
  ];
  for (const [description, payload, statusCode, message] of cases) {
    await context.test(description, async () => {
      const reply = await server.postSubmission(payload, JSON_HEADERS);
      assert.equal(reply.statusCode, statusCode);
      assert.match(reply.json().message, message);
    });
  }
});

test('one unknown location does not fail the submissions that arrive with it', async (context) => {
  const server = await startServerForTest(context);
  const locationIds = ['example-us-1', 'example-us-1', 'none', 'example-us-1'];
  const replies = await Promise.all(
    locationIds.map((locationId) => server.postSubmission(createSubmission({ locationId }))),
  );
  assert.deepEqual(
    replies.map(({ statusCode }) => statusCode),
    [201, 201, 422, 201],
  );
});

test('a database outage gets a 503, and the server recovers', async (context) => {
  const server = await startServerForTest(context);
  const runStatement = (createStatement) =>
    runMaintenanceStatement(server.databaseUrl, createStatement);
  await runStatement((name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runStatement(
    (name) =>
      `SELECT pg_terminate_backend(pid, 1000) FROM pg_stat_activity WHERE '"' || datname || '"' = '${name}'`,
  );
  assert.equal((await server.postSubmission(createSubmission())).statusCode, 503);
  assert.equal((await server.inject('/health')).statusCode, 503);

  await runStatement((name) => `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  assert.equal((await server.postSubmission(createSubmission())).statusCode, 201);
});

test('the default rate limit lets a phone flush 50 reports', async (context) => {
  const server = await startServerForTest(context);
  for (let count = 0; count < 50; count++) await server.postSubmission(createSubmission());
  assert.equal((await readRows(server)).length, 50);
});

async function postForwardedFor(server, addresses) {
  const statusCodes = [];
  for (const address of addresses) {
    statusCodes.push(
      (await server.postSubmission(createSubmission(), { 'x-forwarded-for': address })).statusCode,
    );
  }
  return statusCodes;
}

test('behind a trusted proxy each client has its own limit', async (context) => {
  const server = await startServerForTest(context, {
    rateLimitPerMinute: 1,
    trustedProxies: ['127.0.0.1'],
  });
  assert.deepEqual(
    await postForwardedFor(server, ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1']),
    [201, 201, 429],
  );
});

test('without a trusted proxy a forwarding header does not evade the limit', async (context) => {
  const server = await startServerForTest(context, { rateLimitPerMinute: 1 });
  assert.deepEqual(await postForwardedFor(server, ['192.0.2.1', '192.0.2.2']), [201, 429]);
});
