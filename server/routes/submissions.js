import DataLoader from 'dataloader';
import { submissionSchema } from '@nightlot/domain/submission.js';
import { ApiError, parseInput } from '../ApiError.js';
import { insertSubmissions } from '../db/submissions.js';

const MAX_CLOCK_SKEW_MS = 60 * 60 * 1000;

/** A report dated in the future would outrank every later one. */
function clampToPresent(createdAt) {
  const isFuture = Date.parse(createdAt) > Date.now() + MAX_CLOCK_SKEW_MS;
  return isFuture ? new Date().toISOString() : createdAt;
}

export async function registerSubmissionsRoute(server, { database }) {
  // Requests that arrive in one turn of the event loop share one INSERT and one commit.
  const insertBatcher = new DataLoader((submissions) => insertSubmissions(database, submissions), {
    cache: false,
    maxBatchSize: 200,
    batchScheduleFn: setImmediate,
  });

  server.post('/submissions', async (request, reply) => {
    const submission = parseInput(submissionSchema, request.body, 'invalid_submission');
    const createdAt = clampToPresent(submission.createdAt);
    const outcome = await insertBatcher.load({ ...submission, createdAt });
    if (outcome === 'unknown_location') throw new ApiError('unknown_location');
    reply.code(outcome === 'stored' ? 201 : 200);
    return { id: submission.id };
  });
}
