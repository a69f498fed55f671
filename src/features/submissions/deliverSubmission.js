import { waitMilliseconds } from '../../utils/scheduling.js';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

/**
 * Calls `post` until it succeeds, is refused or has been retried three times.
 * Returns the fields to save, or null if the submission stays queued: the server was
 * unreachable, or `shouldContinue` returned false.
 */
export async function deliverSubmission(post, shouldContinue) {
  for (let retryCount = 0; shouldContinue(); retryCount++) {
    try {
      await post();
      return { state: 'sent' };
    } catch ({ code, message }) {
      const failure = { state: 'failed', error: message, isRefused: code === 'refused' };
      if (code === 'refused' || code === 'rate_limited') return failure;
      if (!shouldContinue()) return null;
      if (retryCount === RETRY_DELAYS_MS.length) return code === 'unreachable' ? null : failure;
      await waitMilliseconds(RETRY_DELAYS_MS[retryCount]);
    }
  }
  return null;
}
