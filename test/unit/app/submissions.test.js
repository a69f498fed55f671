import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { findLocation, getComments } from '../../../src/features/directory/directory.js';
import { connectionChanged } from '../../../src/features/connection/connectionSlice.js';
import {
  selectDirectory,
  selectStatusCounts,
} from '../../../src/features/directory/directorySelectors.js';
import {
  deleteSubmission,
  selectSubmissions,
} from '../../../src/features/submissions/submissionsSlice.js';
import {
  flushSubmissions,
  queueSubmission,
} from '../../../src/features/submissions/submissionsThunks.js';
import { UserFacingError } from '../../../src/utils/UserFacingError.js';
import { createComment, createDatasetFile, createSubmission } from '../../support/fictionalData.js';
import { launchStore } from '../../support/testStore.js';

/** Queues one submission. Attempt `n` fails with `errorCodes[n]`, or succeeds if there is none. */
async function queueWithErrors(context, errorCodes) {
  context.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  const attemptTimes = [];
  async function postSubmission() {
    const code = errorCodes[attemptTimes.length];
    attemptTimes.push(Date.now());
    if (code) throw new UserFacingError(code, `Reason: ${code}`);
  }
  const app = await launchStore({ api: { postSubmission } });
  const { id } = await app.dispatch(queueSubmission(createSubmission())).unwrap();
  async function advanceSeconds(seconds) {
    for (let second = 0; second < seconds; second++) {
      await flushPromises();
      context.mock.timers.tick(1000);
    }
  }
  app.dispatch(flushSubmissions());
  await flushPromises();
  return {
    ...app,
    id,
    attemptTimes,
    advanceSeconds,
    getSubmission: () => app.select(selectSubmissions)[0],
  };
}

test('a refusal fails the submission at once, with the reason', async (context) => {
  const { state, error } = (await queueWithErrors(context, ['refused'])).getSubmission();
  assert.deepEqual({ state, error }, { state: 'failed', error: 'Reason: refused' });
});

for (const code of ['server_error', 'timeout']) {
  test(`a ${code} is retried three times with backoff, and then fails`, async (context) => {
    const app = await queueWithErrors(context, Array(9).fill(code));
    await app.advanceSeconds(30);
    assert.deepEqual(app.attemptTimes, [0, 1000, 3000, 7000]);
    assert.equal(app.getSubmission().state, 'failed');
  });
}

test('a retry that succeeds marks the submission sent', async (context) => {
  const app = await queueWithErrors(context, ['server_error', 'timeout']);
  await app.advanceSeconds(5);
  assert.equal(app.getSubmission().state, 'sent');
});

test('an unreachable server leaves the submission queued', async (context) => {
  const app = await queueWithErrors(context, Array(9).fill('unreachable'));
  await app.advanceSeconds(30);
  assert.equal(app.getSubmission().state, 'queued');
});

test('losing the connection stops the retries and leaves the submission queued', async (context) => {
  const app = await queueWithErrors(context, ['timeout']);
  app.dispatch(connectionChanged(false));
  await app.advanceSeconds(30);
  assert.deepEqual([app.attemptTimes.length, app.getSubmission().state], [1, 'queued']);
});

test('a restart during sending finds the submission queued', async (context) => {
  const { storage } = await queueWithErrors(context, ['timeout']);
  assert.equal((await launchStore({ storage })).select(selectSubmissions)[0].state, 'queued');
});

test('a second flush does not start while one is running', async (context) => {
  const app = await queueWithErrors(context, ['timeout']);
  await app.dispatch(flushSubmissions());
  assert.equal(app.attemptTimes.length, 1);
});

test('a submission deleted between retries is neither sent nor restored', async (context) => {
  const app = await queueWithErrors(context, ['timeout']);
  await app.dispatch(deleteSubmission(app.id));
  await app.advanceSeconds(30);
  assert.deepEqual([app.attemptTimes.length, app.getSubmission()], [1, undefined]);
});

test('an own report counts while it is unsent', async (context) => {
  const app = await queueWithErrors(context, Array(9).fill('server_error'));
  await app.advanceSeconds(30);
  assert.equal(app.select(selectStatusCounts).allowed, 1);
});

test('an own report stops counting when it is refused', async (context) => {
  const app = await queueWithErrors(context, ['refused']);
  assert.equal(app.select(selectStatusCounts).allowed, 0);
});

test('the later of two own reports in one month decides', async () => {
  const { dispatch, select } = await launchStore();
  await dispatch(
    queueSubmission(createSubmission({ status: 'not_allowed', createdAt: '2026-07-01T10:00:00Z' })),
  );
  await dispatch(
    queueSubmission(createSubmission({ status: 'allowed', createdAt: '2026-07-02T10:00:00Z' })),
  );
  assert.equal(findLocation(select(selectDirectory), 'example-us-1').status, 'allowed');
});

test('repeating an own report within a month adds no evidence', async () => {
  const { dispatch, select } = await launchStore();
  await dispatch(queueSubmission(createSubmission({ comment: 'First.' })));
  await dispatch(queueSubmission(createSubmission({ comment: 'Second.' })));
  assert.equal(findLocation(select(selectDirectory), 'example-us-1').allowedCount, 1);
});

test('an own report stops counting when the dataset lists it as refused', async () => {
  const submission = createSubmission();
  const { dispatch, select } = await launchStore({
    datasetFile: createDatasetFile({ refusedIds: [submission.id] }),
  });
  await dispatch(queueSubmission(submission));
  assert.equal(select(selectStatusCounts).allowed, 0);
});

test('a published own report is listed once', async () => {
  const submission = createSubmission();
  const published = createComment({ id: submission.id });
  const { dispatch, select } = await launchStore({
    datasetFile: createDatasetFile({ comments: [published] }),
  });
  await dispatch(queueSubmission(submission));
  assert.deepEqual(getComments(select(selectDirectory), 0), [published]);
});

test('an own report stays superseded once its replacement is published', async () => {
  const mistake = createSubmission({ status: 'allowed', createdAt: '2026-07-01T10:00:00Z' });
  const replacement = createSubmission({
    status: 'not_allowed',
    createdAt: '2026-07-02T10:00:00Z',
  });
  const published = createComment({ id: replacement.id, status: 'not_allowed', month: '2026-07' });
  const { dispatch, select } = await launchStore({
    datasetFile: createDatasetFile({ comments: [published] }),
  });
  await dispatch(queueSubmission(mistake));
  await dispatch(queueSubmission(replacement));
  assert.equal(findLocation(select(selectDirectory), 'example-us-1').status, 'not_allowed');
});
