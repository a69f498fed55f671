import { ApiError } from '../ApiError.js';

// Leaves time for the reply to reach the app within its 8 s request timeout.
const UPSTREAM_TIMEOUT_MS = 6500;

export function createUpstreamDeadline() {
  return AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);
}

/** `detail` is logged, so it must quote neither the request nor the reply. */
function createUpstreamError(engineName, detail) {
  return new ApiError('upstream_failed', { cause: new Error(`${engineName}: ${detail}`) });
}

/** Returns `{ engineName, status, body }` for any HTTP status whose body is JSON. */
export async function fetchJson(engineName, url, options) {
  try {
    const response = await fetch(url, options);
    return { engineName, status: response.status, body: await response.json() };
  } catch (error) {
    throw createUpstreamError(engineName, error.cause?.code ?? error.name);
  }
}

/** Returns the body of a 200 reply that matches the zod `schema`. */
export function parseReply(schema, { engineName, status, body }) {
  if (status !== 200) throw createUpstreamError(engineName, `HTTP ${status}`);
  const { data, error } = schema.safeParse(body);
  if (error) {
    throw createUpstreamError(
      engineName,
      `unexpected value at "${error.issues[0].path.join('.')}"`,
    );
  }
  return data;
}
