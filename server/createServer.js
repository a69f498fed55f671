import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { ApiError } from './ApiError.js';
import { handleError } from './handleError.js';
import { registerDatasetRoutes } from './routes/dataset.js';
import { registerDirectionsRoute } from './routes/directions.js';
import { registerHealthRoute } from './routes/health.js';
import { registerSubmissionsRoute } from './routes/submissions.js';
import { registerWeatherRoute } from './routes/weather.js';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
// Enough for 50 queued reports that are each retried three times.
const DEFAULT_RATE_LIMIT_PER_MINUTE = 240;

/** Returns the Fastify instance, not yet listening. An upstream that is not configured is absent. */
export async function createServer({
  database,
  gazetteer,
  upstreams,
  trustedProxies = false,
  rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  logger = true,
}) {
  const server = Fastify({
    logger,
    // Fastify's request log holds the URL and the client's IP address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });
  await server.register(rateLimit, { max: rateLimitPerMinute, timeWindow: 60_000 });

  server.register(registerHealthRoute, { database });
  server.register(registerDatasetRoutes, { database });
  server.register(registerSubmissionsRoute, { database });
  server.register(registerDirectionsRoute, { gazetteer, upstreams });
  server.register(registerWeatherRoute, { upstreams });
  return server;
}
