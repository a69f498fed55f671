import { ApiError } from './ApiError.js';
import { DatabaseUnavailableError } from './db/database.js';

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('database_unavailable', { cause: error });
  }
  if (error.statusCode === 413) return new ApiError('too_large');
  if (error.statusCode === 429) return new ApiError('rate_limited');
  if (error.statusCode < 500) return new ApiError('invalid_request');
  return new ApiError('internal_error', { cause: error });
}

/** Replies `{ code, message }`. Logs the route pattern, never the URL, which holds positions. */
export function handleError(error, request, reply) {
  const { statusCode, code, message, cause } = convertToApiError(error);
  if (statusCode >= 500) {
    const detail = code === 'internal_error' ? cause.stack : cause?.message;
    request.log.error({ route: request.routeOptions.url, code, detail }, 'request failed');
  }
  return reply.code(statusCode).send({ code, message });
}
